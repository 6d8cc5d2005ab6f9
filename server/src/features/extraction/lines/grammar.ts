import { anyOf, costing, either, noting, optional, repeated, sequence } from './pattern';
import type { Field, Pattern } from './pattern';
import { character, spelled, spellingOf, words } from './spelling';
import { DURATIONS, FORMS, INTAKES, MOMENTS, PACKS, PIECES, UNITS } from './vocabulary';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const DIGITS = '0123456789';
const ROMAN_FROM_TWO = ['ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];
const RUN_TOGETHER = { i: '2', ii: '3', n: '4', w: '4', m: '6' };

/** How much worse than the plain reading a listed name may fit before the name counts as unlisted. */
const UNLISTED_COST = 6;

const space = optional(anyOf(' '));
const separator = either(anyOf(' .'), anyOf("-,:;*='()°>", 0.3));
const gap = optional(sequence(separator, repeated(separator)), 0.5);
/** For where a dropped space would change the meaning: two numbers that touch are most likely one. */
const clearGap = optional(sequence(separator, repeated(separator)), 4);

const digit = (choices: string, field?: Field): Pattern =>
  either(
    ...Array.from(choices, (one) => {
      // A count is a lone digit, so the last letter of any word could pass for one.
      const shape = character(one, field === 'qty' ? 3 : 1);
      return field ? sequence(noting(field, one), shape) : shape;
    }),
  );
const smallNumber = sequence(digit(DIGITS), optional(digit(DIGITS)));
const roman = (numeral: string): Pattern =>
  sequence(
    ...Array.from(numeral, (one) => (one === 'i' ? either(anyOf('il'), anyOf('1/j', 1.5)) : anyOf(one))),
  );

const strayCharacter = either(anyOf(`${LETTERS}/%+#`, 2.5), anyOf(DIGITS, 4.5));
const stray = sequence(noting('stray'), costing(1), strayCharacter, repeated(strayCharacter), gap);
const form = sequence(
  costing(0.3),
  words(FORMS, (word) => noting('form', ` ${word}`)),
  gap,
);
const packSize = sequence(
  costing(1),
  either(
    sequence(words('b, bte, fl, t'), space, anyOf('/')),
    words('de, bte de, boîte de, flacon de, tube de'),
  ),
  space,
  digit(DIGITS),
  optional(smallNumber),
  space,
  optional(words('ml, g')),
  gap,
);
const asides = repeated(either(form, packSize, stray));

const doseDigit = digit(DIGITS, 'dose');
const decimals = sequence(noting('dose', ','), anyOf(',.'), doseDigit, repeated(doseDigit));
const thousands = sequence(
  anyOf(' '),
  noting('dose', ' 000'),
  character('0'),
  character('0'),
  character('0'),
);
const amount = either(
  sequence(digit(DIGITS.slice(1), 'dose'), repeated(doseDigit), either(decimals, repeated(thousands))),
  sequence(digit('0', 'dose'), decimals),
);
const unit = (lead: string): Pattern =>
  either(
    spelled(UNITS.map((one) => [spellingOf(one.replace('µ', 'u')), noting('dose', lead + one)])),
    sequence(noting('dose', '%'), character('%')),
  );
const measure = sequence(amount, space, unit(' '));
const per = sequence(space, noting('dose', '/'), either(anyOf('/'), anyOf('+', 1), anyOf('l1i', 3)), space);
const strength = either(
  sequence(repeated(sequence(either(measure, amount), per)), measure, optional(sequence(per, unit(''))), gap),
  sequence(amount, per, amount, costing(1), clearGap),
  sequence(amount, costing(3), clearGap),
);

const duration = sequence(smallNumber, space, words(DURATIONS));
const daily = sequence(either(character('/'), words('par')), space, words(DURATIONS));
const schedule = sequence(
  costing(0.3),
  either(
    sequence(anyOf('x*'), space, digit('123456'), space, daily),
    sequence(digit('123456'), space, words('x, f, fois'), space, optional(daily, 2)),
    sequence(words('pdt, pendant, QSP, toutes les, tous les, pour, x'), space, duration),
    sequence(costing(2), duration),
    daily,
    words(MOMENTS),
  ),
  gap,
);
const intake = sequence(
  digit(DIGITS.slice(1)),
  optional(sequence(costing(2), digit(DIGITS))),
  optional(sequence(costing(1), space, anyOf('/a,-'), space, digit(DIGITS))),
  space,
);
const directions = sequence(
  noting('directions'),
  either(
    sequence(
      intake,
      words(INTAKES),
      gap,
      optional(either(schedule, sequence(anyOf('x'), space, digit('123456'), clearGap)), 2.5),
    ),
    sequence(intake, words(PIECES), gap, schedule),
    sequence(costing(2), schedule),
    sequence(words('appliquer, prendre, donner, mettre'), gap),
  ),
  repeated(either(schedule, sequence(costing(1), intake, words(INTAKES), gap), stray)),
);

const leadingZero = optional(character('0'));
const one = either(
  sequence(leadingZero, digit('1', 'qty')),
  sequence(costing(1), noting('qty', '1'), roman('i')),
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
const counted = (units: string): Pattern =>
  either(countedBy(one, units, 3, 0), countedBy(several, units, 0, 1));
const label = sequence(noting('pack'), words('qté, qt, quantité, nbre'), gap);
const labelled = sequence(label, either(counted(`${PACKS}, ${PIECES}`), sequence(count, clearGap)));
const quantity = either(
  sequence(optional(sequence(anyOf('x#n', 0.5), gap)), counted(`${PACKS}, ${PIECES}`)),
  sequence(costing(2), anyOf('x#n'), gap, count, clearGap),
  sequence(costing(1.5), count, optional(sequence(space, anyOf('b'))), clearGap),
  labelled,
);

/** A mark in the margin, or the cloth's pattern. */
const scribble = sequence(
  noting('stray'),
  anyOf(LETTERS + DIGITS, 4.5),
  repeated(anyOf(LETTERS + DIGITS, 2.5)),
  clearGap,
);

const marker = sequence(
  noting('marker'),
  either(
    anyOf('-.*>+#'),
    sequence(optional(anyOf('01', 1)), digit(DIGITS), either(sequence(space, anyOf(').-/°,')), costing(1))),
    words('rp'),
  ),
);

const unlistedWord = sequence(anyOf(LETTERS, 0.5), repeated(either(anyOf(LETTERS, 0.5), anyOf(DIGITS, 3))));
// Half of the cost comes last, so that the search keeps this path beside those of listed names.
const unlistedName = sequence(
  costing(UNLISTED_COST / 2),
  anyOf(LETTERS),
  unlistedWord,
  repeated(sequence(anyOf(" -+/'", 2), repeated(anyOf(' -+')), unlistedWord)),
  costing(UNLISTED_COST / 2),
  noting('name'),
);

const details = (packs: Pattern): Pattern =>
  sequence(
    asides,
    optional(sequence(strength, asides)),
    either(
      sequence(packs, asides, optional(directions)),
      sequence(directions, packs, asides),
      optional(directions),
    ),
  );

/** A row that names a medicine, as in `2) Amoxicilline gél 500 mg ..... 02 btes`. */
export function medicineRow(listedName: Pattern): Pattern {
  const name = sequence(noting('nameStart'), either(listedName, unlistedName), gap);
  return sequence(
    repeated(separator),
    optional(scribble),
    optional(sequence(marker, repeated(separator))),
    either(
      sequence(optional(sequence(costing(3), form)), name, details(quantity)),
      sequence(costing(2), counted(PACKS), optional(sequence(words('de, d'), gap)), name, details(either())),
    ),
  );
}

/** A row that goes on from the one above. In `1 sachet x 2/j`, nothing is a quantity. */
export const followingRow = sequence(
  repeated(separator),
  details(either(counted(PACKS), sequence(costing(2), counted(PIECES)), labelled)),
);
