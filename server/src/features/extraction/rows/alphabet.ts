import { fold } from '@furasira/contract/rules/text';
import { NO_LETTER } from '../frames';

export interface Character {
  /** Its place among the recogniser's outputs. */
  index: number;
  written: string;
  letter: string;
}

const LOOK_ALIKES: Record<string, string> = {
  '×': 'x',
  '—': '-',
  一: '-',
  _: '-',
  '~': '-',
  '→': '-',
  '…': '.',
  '·': '.',
  '。': '.',
  '•': '.',
  '●': '.',
  '、': ',',
  '’': "'",
  '|': 'I',
  μ: 'u',
  α: 'a',
  Ⅱ: '2',
  Ⅲ: '3',
  Ⅳ: '4',
};

/** The recogniser knows some 6,600 characters, nearly all Chinese: these are the ones worth decoding. */
export function latinCharacters(dictionary: string): Character[] {
  return [NO_LETTER, ...dictionary.replace(/\n$/, '').split('\n'), ' '].flatMap((character, index) => {
    if (character === NO_LETTER || character === ' ') return { index, written: character, letter: character };
    const written = LOOK_ALIKES[character] ?? character.normalize('NFKC');
    const letter = fold(written);
    return /^[a-z0-9.,:;/%+*=()'°#>-]$/.test(letter) ? { index, written, letter } : [];
  });
}
