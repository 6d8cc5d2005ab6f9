import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Device } from '../device';
import { forgetAccount } from '../device/forget-account';
import { connection } from '../services/http';
import { createQueryCache, keepOffline } from '../services/query-cache';
import { awaitsRevocation, noteRevocation, sendRevocations } from '../services/revocations';
import { useClockOffset } from '../services/server-clock';
import { openSocket, type AppSocket } from '../services/socket';
import { openVault } from '../services/vault';
import { usePlaceQuestion } from './place';
import { usePreferences } from './preferences';
import { loadStoredValues, storedValue } from './stored-values';
import { useUpgrade } from './upgrade';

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
  useUpgrade.setState({ open: false, resume: undefined });
  usePlaceQuestion.getState()?.answer(undefined);
}

async function openSession(device: Device, token: string): Promise<void> {
  const requests = new AbortController();
  const cache = createQueryCache();
  const vault = await openVault(device.secureStore);
  const [stopSaving] = await Promise.all([keepOffline(cache, vault), loadStoredValues(vault)]);

  useClockOffset.setState(useClockOffset.getState() || lastClockOffset.get(), true);
  void lastClockOffset.set(useClockOffset.getState());
  const stopSavingClock = useClockOffset.subscribe((offset) => void lastClockOffset.set(offset));

  async function end(tokenRefused: boolean): Promise<void> {
    if (requests.signal.aborted) return;
    requests.abort();
    connection.setState({ token: undefined, signal: undefined, onTokenRefused: undefined });
    useSession.setState({ status: 'starting', cache: createQueryCache() }, true);
    for (const stop of [close, stopSaving, stopSavingClock]) stop();
    // Noted first, so that the sign-out holds even if what follows is cut short.
    if (!tokenRefused) await noteRevocation(token).catch(() => undefined);
    await Promise.allSettled([vault.destroy(), forgetAccount(device), loadStoredValues(undefined)]);
    showSignIn(tokenRefused);
    sendRevocations();
  }

  connection.setState({ token, signal: requests.signal, onTokenRefused: () => void end(true) });
  const { socket, close } = openSocket(cache);
  useSession.setState({ status: 'signedIn', cache, socket, end: () => end(false) }, true);
}

/** After a sign-in. If the token cannot be stored, the session lasts until the app closes. */
export async function beginSession(device: Device, token: string): Promise<void> {
  await forgetAccount(device);
  await device.secureStore.write('token', token).catch(() => undefined);
  await openSession(device, token);
}

async function readLiveToken(device: Device): Promise<string | null> {
  const token = await device.secureStore.read('token').catch(() => null);
  if (!token || !(await awaitsRevocation(token).catch(() => false))) return token;
  await forgetAccount(device);
  return null;
}

/** At launch. It needs no network: a stored token is trusted until the server refuses it. */
export async function resumeSession(device: Device, apiUrl: string): Promise<void> {
  connection.setState({ apiUrl });
  const [token] = await Promise.all([readLiveToken(device), usePreferences.persist.rehydrate()]);
  if (token) await openSession(device, token);
  else showSignIn(false);
  sendRevocations();
}

/** Leaves nothing of the account on the phone. The server is told as soon as it can be reached. */
export async function signOut(): Promise<void> {
  const session = useSession.getState();
  if (session.status === 'signedIn') await session.end();
}

export function useSocket(): AppSocket | undefined {
  return useSession((session) => (session.status === 'signedIn' ? session.socket : undefined));
}
