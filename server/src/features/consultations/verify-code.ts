import { randomInt } from 'node:crypto';
import { randomDigits } from '../../platform/random-codes';

// No vowel, so that no word is spelt, and no letter that passes for a digit.
const LETTERS = 'CDFGHJKMNPQRTVWXZ';

/** Four letters and four digits, so never mistaken for a pick-up code. */
export function newVerifyCode(): string {
  return (
    Array.from({ length: 4 }, () => LETTERS.charAt(randomInt(LETTERS.length))).join('') + randomDigits(4)
  );
}
