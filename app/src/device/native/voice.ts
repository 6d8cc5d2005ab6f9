import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import type { Speech } from '../speech';

// On an iPhone the app's own audio session obeys the silent switch, and is left faint by spoken search.
const DELIVERY = { rate: 0.92, useApplicationAudioSession: false };

let languages: string[] = [];
// Some engines never answer, so speaking does not wait for this.
getAvailableVoicesAsync().then(
  (voices) => (languages = voices.map(({ language }) => language)),
  () => undefined,
);

export const voice: Pick<Speech, 'voices' | 'say' | 'hush'> = {
  voices: () => languages,
  say: ({ text, voice: language }) => void stop().then(() => speak(text, { language, ...DELIVERY })),
  hush: () => void stop(),
};
