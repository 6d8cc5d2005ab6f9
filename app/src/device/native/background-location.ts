import type { BackgroundLocation } from '../background-location';

export const backgroundLocation: BackgroundLocation = { stop: () => Promise.resolve() };
