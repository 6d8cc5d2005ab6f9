import { fold } from '@furasira/contract/rules/text';
import { anyOf, either, optional, sequence, UNSEEN, type Pattern } from '../search/pattern';

export const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
export const DIGITS = '0123456789';

/** What the recogniser may take a character for, and at what cost. It knows no French and few hands. */
const MISTAKEN_FOR: Record<string, Record<string, number>> = {
  '0': { o: 0.2, dc: 3 },
  '1': { 'il/': 0.7 },
  '2': { z: 1 },
  '4': { yh: 3 },
  '5': { s: 0.7 },
  '6': { b: 1, g: 3 },
  '7': { tf: 3 },
  '8': { b: 3 },
  '9': { qg: 1.5 },
  '/': { l1i: 1.5 },
  '%': { '7/': 3 },
  a: { o: 4 },
  b: { '6': 1.5, lh: 3 },
  c: { e: 3 },
  e: { c: 3, i: 4 },
  f: { bgt: 2.5, h: 3 },
  g: { '9q': 1.5, y: 3 },
  i: { '1l': 2 },
  j: { gyi: 2 },
  l: { '1i': 1.5, e: 2.5 },
  m: { n: 2.5 },
  n: { mr: 3.5 },
  o: { '0': 0.5, ace: 4 },
  q: { g9: 1.5 },
  r: { n: 3 },
  s: { '5': 1.5, a: 3 },
  t: { '+': 1, lf: 3 },
  u: { vw: 3 },
  v: { uw: 2.5 },
  z: { '23g': 2.5 },
};

/** `wariness` multiplies the cost of accepting a look-alike. */
export const character = (written: string, wariness = 1): Pattern =>
  either(
    anyOf(written),
    ...Object.entries(MISTAKEN_FOR[written] ?? {}).map(([letters, cost]) =>
      anyOf(letters, wariness * cost, true),
    ),
  );

export const space = optional(anyOf(' '));
const BETWEEN_WORDS = sequence(space, optional(sequence(anyOf("-/+.,'"), space)));

const LETTER_PATTERNS = new Map(
  Array.from(LETTERS + DIGITS, (written) => [written, either(character(written), anyOf(UNSEEN))]),
);

export function spellingOf(text: string): string {
  return fold(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Any one of these spellings, then the pattern given with it. Common beginnings are shared. */
export function spelled(entries: [spelling: string, then: Pattern][], depth = 0): Pattern {
  const branches = new Map<string, typeof entries>();
  for (const entry of entries) {
    const next = entry[0].charAt(depth);
    if (!branches.has(next)) branches.set(next, []);
    branches.get(next)?.push(entry);
  }
  return either(
    ...Array.from(branches, ([next, group]): Pattern => {
      if (next === '') return either(...group.map(([, then]) => then));
      return sequence(
        LETTER_PATTERNS.get(next) ?? BETWEEN_WORDS,
        either((rest) => spelled(group, depth + 1)(rest)),
      );
    }),
  );
}

/** Any one of a comma-separated list of words. */
export function words(list: string, then: (word: string) => Pattern = () => sequence()): Pattern {
  return spelled(list.split(',').map((word) => [spellingOf(word), then(word.trim())]));
}
