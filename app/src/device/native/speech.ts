import { PermissionStatus } from 'expo';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import type { Speech } from '../speech';
import { voice } from './voice';

export const speech: Speech = {
  ...voice,

  canListen: async () =>
    recogniser.isRecognitionAvailable() &&
    (await recogniser.getPermissionsAsync()).status !== PermissionStatus.DENIED,

  async listen(lang, signal) {
    if (!(await recogniser.requestPermissionsAsync()).granted || signal.aborted) return undefined;
    return new Promise((resolve) => {
      let heard: string | undefined;
      const subscriptions = [
        recogniser.addListener('result', ({ results }) => (heard = results[0]?.transcript || heard)),
        // Sent last in every case, after an error too.
        recogniser.addListener('end', () => {
          for (const subscription of subscriptions) subscription.remove();
          resolve(heard);
        }),
      ];
      signal.addEventListener('abort', () => recogniser.abort());
      recogniser.start({ lang, interimResults: false });
    });
  },
};
