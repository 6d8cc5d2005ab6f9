import type { Biometrics } from '@furasira/app/src/device/biometrics';

/** The browser's own question stands in for the sensor: OK is a known finger. */
export const biometrics: Biometrics = {
  isAvailable: () => Promise.resolve(true),
  confirm: ({ prompt }) => Promise.resolve(window.confirm(`Fingerprint sensor: ${prompt}`)),
};
