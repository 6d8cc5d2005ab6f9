import { randomInt } from 'node:crypto';

export function randomDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}
