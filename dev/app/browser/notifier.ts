import type { Notifier } from '@furasira/app/src/device/notifier';

/** What a phone's tray would have been asked to do, for tests and the browser's console. */
const trayLog: { act: 'show' | 'schedule' | 'withdraw'; id: string; kind?: string }[] = [];
Object.assign(globalThis, { trayLog });

export const notifier: Notifier = {
  allow: () => Promise.resolve(true),
  show: ({ id, kind }, _words, phoneTime) =>
    Promise.resolve(void trayLog.push({ act: phoneTime ? 'schedule' : 'show', id, kind })),
  withdraw: (id) => Promise.resolve(void trayLog.push({ act: 'withdraw', id })),
  onOpen: () => () => undefined,
  clear: () => Promise.resolve(void trayLog.splice(0)),
};
