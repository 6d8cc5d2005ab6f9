import type { Point } from '@furasira/contract/rules/geo';
import { isInMali } from '@furasira/contract/rules/places';
import { MINUTE } from '@furasira/contract/rules/time';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type LocateFailure = 'denied' | 'notFound' | 'abroad';

const PERMISSION_WAIT_MS = 15_000;
const FIX_WAIT_MS = 8000;
// Indoors a new fix often never comes.
const RECENT_FIX = { maxAge: 5 * MINUTE, requiredAccuracy: 200 };

function within<Result>(milliseconds: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Too slow')), milliseconds);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const mayLocate = (): Promise<boolean> =>
  getForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

/** Where in Mali the phone is, or why that cannot be told. It never keeps anyone waiting for long. */
export async function locate(): Promise<Point | LocateFailure> {
  try {
    const { granted } = await within(PERMISSION_WAIT_MS, requestForegroundPermissionsAsync());
    if (!granted) return 'denied';
    const fix = await within(FIX_WAIT_MS, getCurrentPositionAsync({ accuracy: Accuracy.High })).catch(() =>
      getLastKnownPositionAsync(RECENT_FIX),
    );
    if (!fix) return 'notFound';
    const point = { lat: fix.coords.latitude, lng: fix.coords.longitude };
    return isInMali(point) ? point : 'abroad';
  } catch {
    return 'notFound';
  }
}
