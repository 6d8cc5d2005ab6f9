import { speak, stop } from 'expo-speech';
import type { Speech } from '../speech';

export const speech: Speech = {
  say: (text, language) => void stop().then(() => speak(text, { language })),
  hush: () => void stop(),
};
