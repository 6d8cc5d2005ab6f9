import type { BackgroundLocation, Fix } from '@furasira/app/src/device/background-location';
import { POSITION_EVERY_MS } from '@furasira/contract/rules/deliveries';

let report: ((fixes: Fix[]) => Promise<void>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

function takeFix(): Promise<boolean> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        void report?.([{ lat: coords.latitude, lng: coords.longitude, ageMs: 0 }]);
        resolve(true);
      },
      () => resolve(false),
      { timeout: POSITION_EVERY_MS },
    ),
  );
}

/** The browser's own location, for as long as its tab is open. */
export const backgroundLocation: BackgroundLocation = {
  define: (onFixes) => void (report = onFixes),
  start() {
    clearInterval(timer);
    timer = setInterval(() => void takeFix(), POSITION_EVERY_MS);
    return takeFix();
  },
  stop: () => Promise.resolve(clearInterval(timer)),
};
