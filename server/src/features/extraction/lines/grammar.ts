import { anyOf, costing, either, END, noting, optional, repeated, sequence } from './pattern';
import type { Field, Pattern, State } from './pattern';
import { character, spelled, spellingOf, words } from './spelling';
import { DURATIONS, FORMS, INTAKES, MOMENTS, PACKS, PIECES, UNITS } from './vocabulary';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const DIGITS = '0123456789';
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

/** How much worse than the plain reading a listed name may fit before the name counts as unlisted. */
const UNLISTED_COST = 8;

const space = optional(anyOf(' '));
const separator = either(anyOf(' .'), anyOf("-,:;*='()°>", 0.3));
const gap = optional(sequence(separator, repeated(separator)), 0.5);
/** Two numbers that touch are far more likely to be one. */
const gapAfterNumber = optional(sequence(separator, repeated(separator)), 4);

const digit = (choices: string, field?: Field): Pattern =>
  either(
    ...Array.from(choices, (one) => (field ? sequence(noting(field, one), character(one)) : character(one))),
  );
const smallNumber = sequence(digit(DIGITS), optional(digit(DIGITS)));
const roman = (numeral: string): Pattern =>
  sequence(
    ...Array.from(numeral, (one) => (one === 'i' ? either(anyOf('il'), anyOf('1/', 1.5)) : anyOf(one))),
  );

const strayCharacter = either(anyOf(`${LETTERS}/%+#`, 2.5), anyOf(DIGITS, 4));
const stray = sequence(noting('stray'), costing(1), strayCharacter, repeated(strayCharacter), gap);
const form = sequence(noting('form'), costing(0.3), words(FORMS), gap);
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
    sequence(noting('dose', '%'), anyOf('%')),
  );
const measure = sequence(amount, space, unit(' '));
const per = sequence(space, noting('dose', '/'), either(anyOf('/'), anyOf('+', 1), anyOf('l1i', 3)), space);
const strength = either(
  sequence(repeated(sequence(either(measure, amount), per)), measure, optional(sequence(per, unit(''))), gap),
  sequence(amount, per, amount, costing(1), gapAfterNumber),
  sequence(amount, costing(3), gapAfterNumber),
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
  smallNumber,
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
      optional(sequence(anyOf('x'), space, digit('123456'), gapAfterNumber)),
    ),
    sequence(intake, words(PIECES), gap, schedule),
    sequence(costing(2), schedule),
  ),
  repeated(either(schedule, sequence(costing(1), intake, words(INTAKES), gap), stray)),
);

const count = either(
  sequence(optional(character('0')), digit(DIGITS.slice(1), 'qty')),
  sequence(costing(2.5), digit('123', 'qty'), digit(DIGITS, 'qty')),
  sequence(costing(6), digit('456789', 'qty'), digit(DIGITS, 'qty')),
  ...ROMAN_NUMERALS.map((numeral, index) =>
    sequence(costing(1), noting('qty', `${index + 1}`), roman(numeral)),
  ),
);
const counted = (units: string): Pattern => sequence(count, gap, noting('pack'), words(units), gap);
const label = sequence(noting('pack'), words('qté, qt, quantité, nbre'), gap);
const labelled = sequence(label, either(counted(`${PACKS}, ${PIECES}`), sequence(count, gapAfterNumber)));
const quantity = either(
  sequence(optional(sequence(anyOf('x#n', 0.5), gap)), counted(`${PACKS}, ${PIECES}`)),
  sequence(costing(2), anyOf('x#n'), gap, count, gapAfterNumber),
  sequence(costing(2.5), count, optional(sequence(space, anyOf('b'))), gapAfterNumber),
  labelled,
);

const marker = sequence(
  noting('marker'),
  either(
    anyOf('-.*>+#'),
    sequence(optional(anyOf('01', 1)), digit(DIGITS), either(sequence(space, anyOf(').-/°,')), costing(1))),
    words('rp'),
  ),
);

const unlistedWord = sequence(anyOf(LETTERS, 0.6), repeated(either(anyOf(LETTERS, 0.6), anyOf(DIGITS, 3))));
const unlistedName = sequence(
  costing(UNLISTED_COST),
  anyOf(LETTERS),
  unlistedWord,
  repeated(sequence(anyOf(" -+/'", 2), repeated(anyOf(' -+')), unlistedWord)),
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
export function medicineRow(listedName: Pattern): State {
  const name = sequence(noting('nameStart'), either(listedName, unlistedName), gap);
  return sequence(
    repeated(separator),
    optional(stray),
    optional(sequence(marker, repeated(separator))),
    either(
      sequence(optional(sequence(costing(3), form)), name, details(quantity)),
      sequence(
        costing(2),
        counted(`${PACKS}, ${PIECES}`),
        optional(sequence(words('de, d'), gap)),
        name,
        details(either()),
      ),
    ),
  )(END);
}

/** A row that goes on from the one above. In `1 sachet x 2/j`, nothing is a quantity. */
export const FOLLOWING_ROW = sequence(
  repeated(separator),
  details(either(counted(PACKS), sequence(costing(2), counted(PIECES)), labelled)),
)(END);
