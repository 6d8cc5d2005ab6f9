import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { request } from './http';
import { sendRevocations } from './revocations';

const PROBE_EVERY_MS = 4000;

export function probe(): Promise<unknown> {
  return request('GET /health', {}, { timeout: 2 * PROBE_EVERY_MS }).catch(() => undefined);
}

/** "Online" means that our API answers. The phone's own opinion is wrong on a network with no credit left. */
export function watchConnection(): () => void {
  onlineManager.setEventListener(() => undefined);
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void probe();
  }, PROBE_EVERY_MS);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stopRevoking = onlineManager.subscribe((online) => online && sendRevocations());
  return () => {
    stopRevoking();
    clearInterval(timer);
    appState.remove();
  };
}

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
