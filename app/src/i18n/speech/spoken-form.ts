import type { Language } from '@furasira/contract/rules/accounts';
import { bambaraNumber, bambaraPrice } from './bambara-numbers';
import { respellForFrenchVoice } from './respell';

const AMOUNT = /(\d+(?:[\u00a0\u202f]\d{3})*)\sF(?:\s?CFA)?\b/g;

const figureOf = (digits: string): number => Number(digits.replace(/\D/g, ''));

function inBambara(text: string): string {
  return text
    .replace(AMOUNT, (_, digits: string) => bambaraPrice(figureOf(digits)))
    .replace(/\b0,(\d)\skm\b/g, (_, tenths: string) => `mɛtɛrɛ ${Number(tenths) * 100}`)
    .replace(
      /(\d+)(?:,(\d))?\skm\b/g,
      (_, whole: string, tenths: string = '0') => `kilomɛtɛrɛ ${Math.round(Number(`${whole}.${tenths}`))}`,
    )
    .replace(/\b(\d\d):00\b/g, 'nɛgɛ kanɲɛ $1')
    .replace(/\b(\d\d):(\d\d)\b/g, 'nɛgɛ kanɲɛ $1 ani miniti $2')
    .replace(/\d+/g, (digits) => bambaraNumber(Number(digits)));
}

export interface Utterance {
  text: string;
  /** A language tag, such as fr-FR. */
  voice: string;
}

/** A text as it is shown, made ready for one of the phone's `voices`. */
export function spokenForm(shown: string, language: Language, voices: readonly string[]): Utterance {
  const text = shown.replace(/\s[·×]\s/g, ', ');
  if (language !== 'bm') {
    return {
      text: text.replace(AMOUNT, (_, digits: string) => `${figureOf(digits)} francs`),
      voice: { fr: 'fr-FR', en: 'en-GB' }[language],
    };
  }
  const voice = voices.find((tag) => /^(bm|bam)([-_]|$)/i.test(tag));
  return voice
    ? { text: inBambara(text), voice }
    : { text: respellForFrenchVoice(inBambara(text)), voice: 'fr-FR' };
}
