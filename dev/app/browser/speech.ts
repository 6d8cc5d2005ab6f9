import { voice } from '@furasira/app/src/device/native/voice';
import type { Speech } from '@furasira/app/src/device/speech';

/** The browser's own voice. Its recogniser would send sound to a vendor, so the sentence is typed instead. */
export const speech: Speech = {
  ...voice,
  canListen: async () => (await navigator.permissions.query({ name: 'microphone' })).state !== 'denied',
  listen: () => Promise.resolve(prompt('Stand-in for the microphone: type what you would say') ?? undefined),
};
