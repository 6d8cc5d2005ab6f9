import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Device } from '../device';
import { forgetAccount } from '../device/forget-account';
import { connection, request } from '../services/http';
import { createQueryCache, keepOffline } from '../services/query-cache';
import { useClockOffset } from '../services/server-clock';
import { openSocket, type AppSocket } from '../services/socket';
import { openVault } from '../services/vault';
import { usePreferences } from './preferences';
import { loadStoredValues, storedValue } from './stored-values';

type Session = { cache: QueryClient } & (
  | { status: 'starting' }
  | { status: 'signedOut'; tokenRefused: boolean }
  | { status: 'signedIn'; socket: AppSocket; end: () => Promise<void> }
);

export const useSession = create<Session>(() => ({ status: 'starting', cache: createQueryCache() }));

const lastClockOffset = storedValue('clockOffset', 0);

function showSignIn(tokenRefused: boolean): void {
  useSession.setState({ status: 'signedOut', tokenRefused, cache: createQueryCache() }, true);
  usePreferences.setState({ role: 'patient', pictureMode: false });
}

export async function beginSession(device: Device, token: string): Promise<void> {
  await device.secureStore.write('token', token);
  const cache = createQueryCache();
  const vault = await openVault(device.secureStore);
  const [stopSaving] = await Promise.all([keepOffline(cache, vault), loadStoredValues(vault)]);

  useClockOffset.setState(useClockOffset.getState() || lastClockOffset.get(), true);
  void lastClockOffset.set(useClockOffset.getState());
  const stopSavingClock = useClockOffset.subscribe((offset) => void lastClockOffset.set(offset));

  async function end(tokenRefused: boolean): Promise<void> {
    if (connection.getState().token !== token) return;
    connection.setState({ token: undefined, onTokenRefused: undefined });
    useSession.setState({ status: 'starting', cache: createQueryCache() }, true);
    for (const stop of [close, stopSaving, stopSavingClock]) stop();
    await Promise.all([vault.destroy(), forgetAccount(device), loadStoredValues(undefined)]);
    showSignIn(tokenRefused);
  }

  connection.setState({ token, onTokenRefused: () => void end(true) });
  const { socket, close } = openSocket(cache);
  useSession.setState({ status: 'signedIn', cache, socket, end: () => end(false) }, true);
}

/** At launch. It needs no network: a stored token is trusted until the server refuses it. */
export async function resumeSession(device: Device, apiUrl: string): Promise<void> {
  connection.setState({ apiUrl });
  const [token] = await Promise.all([device.secureStore.read('token'), usePreferences.persist.rehydrate()]);
  if (token) await beginSession(device, token);
  else showSignIn(false);
}

/** Leaves nothing of the account on the phone, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const session = useSession.getState();
  if (session.status !== 'signedIn') return;
  request('POST /auth/sign-out', {}).catch(() => undefined);
  await session.end();
}

export function useSocket(): AppSocket | undefined {
  return useSession((session) => (session.status === 'signedIn' ? session.socket : undefined));
}
