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
import { character, DIGITS, space, spelled, spellingOf, words } from './spelling';
import { clearGap, digit, gap } from './tokens';
import { UNITS } from './vocabulary';

const doseDigit = digit(DIGITS, 'dose');
const decimals = sequence(noting('dose', ','), anyOf(',.'), doseDigit, repeated(doseDigit));
const thousands = sequence(anyOf(' '), noting('dose', '000'), character('0'), character('0'), character('0'));
const amount = either(
  sequence(digit(DIGITS.slice(1), 'dose'), repeated(doseDigit), either(decimals, repeated(thousands))),
  sequence(digit('0', 'dose'), decimals),
);
const unit = (lead: string): Pattern =>
  either(
    spelled(UNITS.map((one) => [spellingOf(one.replace('µ', 'u')), noting('dose', lead + one)])),
    sequence(words('gr'), noting('dose', `${lead}g`)),
    sequence(noting('dose', '%'), character('%')),
  );
const measure = sequence(amount, space, unit(' '));
const per = sequence(space, noting('dose', '/'), either(anyOf('/'), anyOf('+', 1), anyOf('l1i', 3)), space);

/** `500 mg`, `250mg/5ml`, `80/480`, `2%`, `100 000 UI`, or a bare `500`. */
export const strength = either(
  sequence(repeated(sequence(either(measure, amount), per)), measure, optional(sequence(per, unit(''))), gap),
  sequence(amount, per, amount, costing(1), clearGap),
  sequence(amount, costing(3), clearGap),
);
