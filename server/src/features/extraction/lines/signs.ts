import { spellingOf } from '../grammar/spelling';
import { INTAKES, PROSE } from '../grammar/vocabulary';
import type { ParsedRow } from './parse-line';

export const SIGNS_TO_LOOK_AGAIN = 2;
export const SIGNS_OF_A_LINE = 3;

const NAME_SIGNS = { sure: 2, likely: 1, faint: 0.5, none: 0 };
const SENTENCE_OPENERS = [INTAKES, PROSE].flatMap((list) => list.split(',').map(spellingOf));
/** A word this long is recognisable even when the space after it was dropped. */
const LONG_WORD = 6;

/** Free wording such as `1 sachet dans un litre d'eau` fits the grammar as an unlisted name. */
export function isSentence({ match, line }: ParsedRow): boolean {
  if (NAME_SIGNS[match] >= NAME_SIGNS.likely) return false;
  const text = `${spellingOf(line.name)} `;
  return SENTENCE_OPENERS.some((word) => text.startsWith(word.length < LONG_WORD ? `${word} ` : word));
}

export const isDirections = (row: ParsedRow): boolean =>
  isSentence(row) || (row.has('directions') && !row.has('name'));

const hasUnit = ({ line }: ParsedRow): boolean => /[a-z%]/i.test(line.dose);

/** How many things about a row say that it prescribes something. */
export function signsIn(row: ParsedRow, next: ParsedRow | undefined): number {
  const { match, has, crisp } = row;
  const signs = [
    hasUnit(row),
    has('pack'),
    // In a scribble, either of those may be imagined.
    crisp && (hasUnit(row) || has('pack')),
    has('form'),
    has('marker'),
    has('directions') || (next && isDirections(next)),
    !has('stray'),
  ];
  return NAME_SIGNS[match] + signs.filter(Boolean).length;
}

/** Whether the lower row gives the strength or the quantity that the upper lacks. */
export function completes(upper: ParsedRow, lower: ParsedRow): boolean {
  if (lower.has('name') && !isSentence(lower)) return false;
  if (!hasUnit(lower)) return lower.has('pack') && !upper.has('pack');
  // A strength beside something illegible is more likely the next medicine.
  return !lower.has('stray') && !lower.has('directions') && !upper.has('dose') && !upper.has('qty');
}
