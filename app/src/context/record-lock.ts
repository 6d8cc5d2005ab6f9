import { MINUTE } from '@furasira/contract/rules/time';
import { AppState } from 'react-native';
import { create } from 'zustand';

const RELOCK_AFTER = MINUTE;

/** `choosing` replaces the PIN. The old one holds until the new one is saved. */
export const useLockStage = create<'locked' | 'choosing' | 'open'>(() => 'locked');

export const lockRecord = (): void => useLockStage.setState('locked', true);
export const unlockRecord = (): void => useLockStage.setState('open', true);
export const askForNewPin = (): void => useLockStage.setState('choosing', true);

/** Relocks after a minute in the background, and when the returned function ends the watch. */
export function watchRecordLock(): () => void {
  let leftAt: number | undefined;
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAt ??= Date.now();
    if (state !== 'active' || leftAt === undefined) return;
    // Turning the phone's clock back does not keep it open.
    if (Math.abs(Date.now() - leftAt) >= RELOCK_AFTER) lockRecord();
    leftAt = undefined;
  });
  return () => {
    appState.remove();
    lockRecord();
  };
}
