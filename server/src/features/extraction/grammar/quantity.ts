import { anyOf, costing, either, noting, optional, sequence, type Pattern } from '../search/pattern';
import { character, DIGITS, space, words } from './spelling';
import { clearGap, digit, gap } from './tokens';
import { PACKS, PIECES } from './vocabulary';

const ROMAN_FROM_TWO = ['ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];
const FRENCH_FROM_TWO = ['deux', 'trois', 'quatre', 'cinq', 'six'];
const RUN_TOGETHER = { i: '2', ii: '3', n: '4', w: '4', m: '6' };

const roman = (numeral: string): Pattern =>
  sequence(
    ...Array.from(numeral, (one) => (one === 'i' ? either(anyOf('il'), anyOf('1/j', 1.5)) : anyOf(one))),
  );

const leadingZero = optional(character('0'));
const one = either(
  sequence(leadingZero, digit('1', 'qty')),
  sequence(costing(1), noting('qty', '1'), roman('i')),
  sequence(costing(1), noting('qty', '1'), words('un, une')),
);
const several = either(
  sequence(leadingZero, digit(DIGITS.slice(2), 'qty')),
  sequence(costing(0.5), noting('qty', '10'), character('1'), character('0')),
  sequence(costing(2), digit('23', 'qty'), digit('0', 'qty')),
  sequence(costing(3), digit('1', 'qty'), digit('245', 'qty')),
  sequence(costing(5), digit(DIGITS.slice(1), 'qty'), digit(DIGITS, 'qty')),
  ...ROMAN_FROM_TWO.map((numeral, index) =>
    sequence(costing(1), noting('qty', `${index + 2}`), roman(numeral)),
  ),
  ...FRENCH_FROM_TWO.map((word, index) => sequence(costing(1), noting('qty', `${index + 2}`), words(word))),
  // The recogniser runs the strokes of a roman numeral together.
  ...Object.entries(RUN_TOGETHER).map(([seen, qty]) =>
    sequence(costing(3.5), noting('qty', qty), roman(seen)),
  ),
);
const count = either(one, several);
const countedBy = (number: Pattern, units: string, pluralCost: number, singularCost: number): Pattern =>
  sequence(
    number,
    gap,
    noting('pack'),
    words(units),
    optional(sequence(costing(pluralCost), character('s')), singularCost),
    gap,
  );
export const counted = (units: string): Pattern =>
  either(countedBy(one, units, 3, 0), countedBy(several, units, 0, 1));
const label = sequence(noting('pack'), words('qté, qt, quantité, nbre'), gap);
export const labelled = sequence(label, either(counted(`${PACKS}, ${PIECES}`), sequence(count, clearGap)));

/** `02 btes`, `III fl`, `x 2`, `Qté : 2`, or a bare `2` as in a table. */
export const quantity = either(
  sequence(optional(sequence(anyOf('x#n', 0.5), gap)), counted(`${PACKS}, ${PIECES}`)),
  sequence(costing(2), anyOf('x#n'), gap, count, clearGap),
  sequence(costing(1.5), count, optional(sequence(space, anyOf('b'))), clearGap),
  labelled,
);
