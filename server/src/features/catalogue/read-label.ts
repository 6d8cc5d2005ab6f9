import {
  FORMS,
  readStrength,
  strengthFits,
  withoutStrength,
  type Form,
  type Strength,
} from '@furasira/contract/rules/medicines';
import { fold } from '@furasira/contract/rules/text';
import { formNamed, isFormWord } from './forms';

/** The parts of a text such as "DOLIPRANE 500MG CPR B/16". */
export interface Label {
  /** Those that name the product. */
  words: string[];
  strength: Strength;
  form: Form | undefined;
  packFigures: number[];
}

const CONTAINERS = 'boites?|btes?|bt|flacons?|fl|tubes?|plaquettes?|plaq|ampoules?|amp|pot|poche|box';
const COUNTED = 'comprimes?|cpr?s?|gelules?|sachets?|suppositoires?|ovules?|ampoules?|doses?';
const SIZE = String.raw`\d+(?:[.,]\d+)?(?: ?x ?\d+)?(?: ?(?:ml|g))?(?![a-z\d]|[.,/]\d| ?(?:mg|ui|%))`;
const PACK = new RegExp(
  [
    String.raw`\b(?:(?:${CONTAINERS})(?: de | ?/ ?| ?)|[bft] ?/ ?|x ?)${SIZE}`,
    // "500 mg 16 cp" counts tablets, where "500 cp" gives their strength.
    String.raw`(?<=\d ?(?:mg|g|ui|%)[ ,(-]+)\d+(?= ?(?:${COUNTED})\b)`,
    String.raw`(?<!/ ?|[\d.,])\d+(?:[.,]\d+)? ?ml\b`,
  ].join('|'),
  'g',
);
const FILLER = new RegExp(
  `^(?:${CONTAINERS}|de|du|et|en|pour|and|mg|ml|sol|solution|poudre|pdre|orale?|secables?|pellicules?|enrobes?)$`,
);

export function readLabel(text: string): Label {
  const spaced = fold(text)
    .replace(/\b[dl]['’]/g, '')
    .replace(/([a-z]{3})(\d)/g, '$1 $2');
  const unpacked = spaced.replace(PACK, ' ');
  const words = withoutStrength(unpacked).match(/[\p{L}\d]+/gu) ?? [];
  return {
    words: words.filter((word) => !isFormWord(word) && !isFiller(word)),
    strength: readStrength(unpacked),
    form: formNamed(words),
    packFigures: figuresIn(spaced.match(PACK)?.join(' ') ?? ''),
  };
}

/** The form that a form column states, or else that the rest of the row tells. */
export function readForm(column: string = '', ...rest: string[]): Form | undefined {
  const stated = FORMS.find((form) => form === column) ?? formNamed(wordsIn(column));
  // A file's "Comprimé" covers slow-release and vaginal tablets too, which are no equivalents of plain ones.
  if (stated && stated !== 'tablet' && stated !== 'capsule') return stated;
  return formNamed(wordsIn([column, ...rest].join(' ')));
}

/** The quantities of a name that its dose does not repeat. */
export function unexplainedBy(dose: Strength, inName: Strength): Strength {
  return inName.filter((one) => !dose.some((other) => strengthFits([one], [other])));
}

export function figuresIn(text: string): number[] {
  return (text.match(/\d+(?:[.,]\d+)?/g) ?? []).map((figure) => Number(figure.replace(',', '.')));
}

const SALT =
  /^(?:(?:di)?chlorhydrate|hydrochloride|hcl|sodique|(?:mono|di|tri)hydratee?|bes[iy]late|maleate)$/;

/** The same for the usual spellings of one name: "Amoxicilline trihydratée", "amoxycillin". */
export function nameKey(words: readonly string[]): string {
  return words
    .filter((word) => !SALT.test(word))
    .map((word) =>
      word
        .replace(/(?<=.{4})e$/, '')
        .replaceAll('y', 'i')
        .replace(/([a-z])\1/g, '$1'),
    )
    .join('');
}

/** Every word and figure of a text, folded: "Vitamine B12 0,5mg" gives vitamine, b, 12, 0.5 and mg. */
export function wordsIn(text: string): string[] {
  return (
    fold(text)
      .replace(/(?<=\d),(?=\d)/g, '.')
      .match(/\p{L}+|\d+(?:\.\d+)?/gu) ?? []
  );
}

export function isFiller(word: string): boolean {
  return FILLER.test(word);
}
