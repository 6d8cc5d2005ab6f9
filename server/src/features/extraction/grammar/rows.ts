import {
  anyOf,
  costing,
  either,
  noting,
  optional,
  repeated,
  sequence,
  type Pattern,
} from '../search/pattern';
import { directions } from './directions';
import { counted, labelled, quantity } from './quantity';
import { DIGITS, LETTERS, space, words } from './spelling';
import { strength } from './strength';
import { clearGap, digit, gap, separator, smallNumber, stray } from './tokens';
import { FORMS, PACKS, PIECES } from './vocabulary';

/** How much worse than the plain reading a listed name may fit before the name counts as unlisted. */
const UNLISTED_COST = 6;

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
  anyOf(DIGITS),
  optional(smallNumber),
  space,
  optional(words('ml, g')),
  gap,
);
const asides = repeated(either(form, packSize, stray));
const volume = sequence(costing(2), anyOf(DIGITS), smallNumber, space, words('ml, cc'), gap);
/** `30 cp` is no number of packs, and leaves that number in doubt. */
const tabletCount = sequence(
  costing(1),
  noting('stray'),
  anyOf(DIGITS),
  anyOf(DIGITS),
  space,
  words('cp, cps, cpr, comp, comprimés, gél, gélules'),
  gap,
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
    sequence(costing(1), words('a, b, c, d, e, r, ii, iii, iv, v'), anyOf(')/')),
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

/** `LP`, `codéine` or `Co-` beside a listed name makes it another medicine. */
const extraWord = sequence(
  noting('extraWord'),
  noting('stray'),
  anyOf(LETTERS, 3),
  repeated(anyOf(LETTERS, 2.3)),
);

const details = (packs: Pattern): Pattern =>
  sequence(
    asides,
    optional(sequence(strength, repeated(either(form, packSize, volume, tabletCount, stray)))),
    either(
      sequence(packs, asides, optional(directions)),
      sequence(directions, packs, asides),
      optional(directions),
    ),
  );

/** A row that names a medicine, as in `2) Amoxicilline gél 500 mg ..... 02 btes`. */
export function medicineRow(listedName: Pattern): Pattern {
  const qualified = sequence(
    optional(sequence(costing(1), extraWord, anyOf(' -'))),
    listedName,
    optional(sequence(anyOf(' -+'), repeated(anyOf(' -+')), extraWord, optional(anyOf(' '), 4))),
  );
  const name = sequence(noting('nameStart'), either(qualified, unlistedName), noting('nameEnd'), gap);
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
