import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Gives the phone voices that never finish a sentence, so that one is heard until the app stops or replaces it. */
export async function giveVoices(phone: Phone, ...languages: string[]) {
  let saying = '';
  await phone.exposeFunction('onSpeech', (words: string) => (saying = words));
  await phone.addInitScript(`
    speechSynthesis.getVoices = () => ${JSON.stringify(languages.map((lang) => ({ lang })))};
    speechSynthesis.speak = ({ lang, text }) => onSpeech(lang + ': ' + text);
    speechSynthesis.cancel = () => onSpeech('');
  `);
  await phone.reload();
  return {
    hears: (words: string) => expect.poll(() => saying).toContain(words),
    hearsNothing: () => expect.poll(() => saying).toBe(''),
  };
}
