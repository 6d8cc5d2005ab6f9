import type { Notifier } from '../notifier';

export const notifier: Notifier = { clear: () => Promise.resolve() };
