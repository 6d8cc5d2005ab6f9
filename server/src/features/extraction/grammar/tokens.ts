import {
  anyOf,
  costing,
  either,
  noting,
  optional,
  repeated,
  sequence,
  type Field,
  type Pattern,
} from '../search/pattern';
import { character, DIGITS, LETTERS } from './spelling';

export const separator = either(anyOf(' .'), anyOf("-,:;*='()°>", 0.3));
export const gap = optional(sequence(separator, repeated(separator)), 0.5);
/** For where a dropped space would change the meaning: two numbers that touch are most likely one. */
export const clearGap = optional(sequence(separator, repeated(separator)), 4);

export const digit = (choices: string, field?: Field): Pattern =>
  either(
    ...Array.from(choices, (one) => {
      // A count is a lone digit, so the last letter of any word could pass for one.
      const shape = character(one, field === 'qty' ? 3 : 1);
      return field ? sequence(noting(field, one), shape) : shape;
    }),
  );
export const smallNumber = sequence(digit(DIGITS), optional(digit(DIGITS)));

const strayCharacter = either(anyOf(`${LETTERS}/%+#`, 2.5), anyOf(DIGITS, 4.5));
export const stray = sequence(noting('stray'), costing(1), strayCharacter, repeated(strayCharacter), gap);
