import { MINUTE } from '@furasira/contract/rules/time';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { useDevice } from '../device';
import type { SecureStore } from '../device/secure-store';
import { i18n } from '../i18n';
import { showToast } from '../utils/toast';
import { serverNow } from './server-clock';

export const PIN_LENGTH = 4;
const TRIES = 5;
const PAUSE = 15 * MINUTE;
const PIN_KEY = ['pin'];

/** It lives in the secure store, so it works offline, outlasts a restart and goes at sign-out. */
export interface SavedPin {
  salt: string;
  digest: string;
  biometrics: boolean;
  triesLeft: number;
  pausedUntil: number;
}

function digestOf(salt: string, pin: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);
}

async function readPin(store: SecureStore): Promise<SavedPin | null> {
  return JSON.parse((await store.read('recordLock')) ?? 'null') as SavedPin | null;
}

function writePin(store: SecureStore, saved: SavedPin): Promise<void> {
  return store.write('recordLock', JSON.stringify(saved));
}

interface PinChoice {
  pin: string;
  biometrics: boolean;
}

async function choosePin(store: SecureStore, { pin, biometrics }: PinChoice): Promise<void> {
  const salt = randomUUID();
  await writePin(store, {
    salt,
    digest: await digestOf(salt, pin),
    biometrics,
    triesLeft: TRIES,
    pausedUntil: 0,
  });
}

async function tryPin(store: SecureStore, pin: string): Promise<boolean> {
  const saved = await readPin(store);
  const now = serverNow().getTime();
  if (!saved || saved.pausedUntil > now) return false;

  const right = (await digestOf(saved.salt, pin)) === saved.digest;
  const triesLeft = right ? TRIES : saved.triesLeft - 1;
  await writePin(
    store,
    triesLeft > 0 ? { ...saved, triesLeft } : { ...saved, triesLeft: TRIES, pausedUntil: now + PAUSE },
  );
  return right;
}

function usePinChange<Input, Result>(
  change: (store: SecureStore, input: Input) => Promise<Result>,
  onDone: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const { secureStore } = useDevice();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => change(secureStore, input),
    onSuccess: (result) => onDone(result),
    onError: () => showToast(i18n.t('records.pinNotSaved'), 'bad'),
    onSettled: () => cache.invalidateQueries({ queryKey: PIN_KEY, refetchType: 'all' }),
    // One at a time, so that quick guesses are each counted.
    scope: { id: 'pin' },
    gcTime: 0,
  });
}

export const useChoosePin = (onChosen: () => void): UseMutationResult<void, Error, PinChoice> =>
  usePinChange(choosePin, onChosen);

export const useTryPin = (onRight: () => void): UseMutationResult<boolean, Error, string> =>
  usePinChange(tryPin, (right) => right && onRight());

export function useSavedPin(): UseQueryResult<SavedPin | null> {
  const { secureStore } = useDevice();
  return useQuery({ queryKey: PIN_KEY, queryFn: () => readPin(secureStore), networkMode: 'always' });
}

export function useHasBiometrics(): boolean {
  const { biometrics } = useDevice();
  return (
    useQuery({ queryKey: ['biometrics'], queryFn: biometrics.isAvailable, networkMode: 'always' }).data ??
    false
  );
}
