import { anyOf, costing, either, noting, optional, repeated, sequence } from '../search/pattern';
import { character, DIGITS, space, words } from './spelling';
import { clearGap, digit, gap, smallNumber, stray } from './tokens';
import { DURATIONS, INTAKES, MOMENTS, PIECES } from './vocabulary';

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

/** `1 cp x 3/j pdt 5 jrs`: understood only so that its numbers are taken for nothing else. */
export const directions = sequence(
  noting('directions'),
  either(
    sequence(
      intake,
      words(INTAKES),
      gap,
      optional(either(schedule, sequence(anyOf('x'), space, digit('123456'), clearGap)), 2.5),
    ),
    sequence(intake, words(PIECES), optional(character('s')), gap, schedule),
    sequence(costing(2), schedule),
    sequence(costing(2), anyOf('123'), space, anyOf('x'), space, anyOf('1234'), clearGap),
    sequence(words('appliquer, prendre, donner, mettre'), gap),
  ),
  repeated(either(schedule, sequence(costing(1), intake, words(INTAKES), gap), stray)),
);
