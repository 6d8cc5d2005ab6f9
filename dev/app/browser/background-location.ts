import type { BackgroundLocation } from '@furasira/app/src/device/background-location';

export const backgroundLocation: BackgroundLocation = { stop: () => Promise.resolve() };
