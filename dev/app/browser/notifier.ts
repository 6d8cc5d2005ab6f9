import type { Notifier } from '@furasira/app/src/device/notifier';

export const notifier: Notifier = { clear: () => Promise.resolve() };
