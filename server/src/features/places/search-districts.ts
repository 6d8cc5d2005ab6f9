import type { District } from '@furasira/contract/routes/places';
import { fold } from '@furasira/contract/rules/text';
import { SUGGESTED_DISTRICTS } from '../../../data/districts';
import { endpoint } from '../../platform/http/endpoint';
import { DISTRICTS } from './districts';

const SHOWN = 6;
const LEAST_LIKENESS = 0.55;

/** French and Bambara spell one sound in several ways: Djélibougou, Dielibougou and Jelibugu are one place. */
const SAME_SOUNDS: [RegExp, string][] = [
  [/ɛ/g, 'e'],
  [/ɔ/g, 'o'],
  [/ɲ|gn|ny/g, 'ni'],
  [/ŋ|m(?=[bp])/g, 'n'],
  [/gu(?=[ei])/g, 'g'],
  [/c(?=[ei])|z/g, 's'],
  [/qu?|c/g, 'k'],
  [/ou|w/g, 'u'],
  [/y/g, 'i'],
  [/dj|di(?=[aeou])/g, 'j'],
  [/[^a-z\d]|h/g, ''],
  [/([a-z])\1+/g, '$1'],
];

function soundOf(name: string): string {
  return SAME_SOUNDS.reduce((text, [spelling, sound]) => text.replace(spelling, sound), fold(name));
}

function letterPairs(sound: string): Set<string> {
  return new Set(Array.from(sound, (letter, index) => `${sound[index - 1] ?? ' '}${letter}`));
}

/** Above 1 when one holds the other; otherwise the share of letter pairs that they have in common. */
function likeness(typed: string, known: string): number {
  const [typedPairs, knownPairs] = [letterPairs(typed), letterPairs(known)];
  const shared = [...typedPairs].filter((pair) => knownPairs.has(pair)).length;
  const overlap = (2 * shared) / (typedPairs.size + knownPairs.size);
  if (known.startsWith(typed)) return 2 + overlap;
  // Short names such as Koro and San are also syllables of many others.
  const namedInPassing = known.length > 5 && typed.includes(known);
  return known.includes(typed) || namedInPassing ? 1 + overlap : overlap;
}

const index = DISTRICTS.map((district) => ({
  district,
  sounds: [district.name, ...district.otherNames].map(soundOf),
}));

function findDistricts(text: string): District[] {
  const typed = soundOf(text);
  if (!typed) return DISTRICTS.filter(({ name }) => SUGGESTED_DISTRICTS.includes(name));
  return index
    .map(({ district, sounds }) => ({
      district,
      score: Math.max(...sounds.map((known) => likeness(typed, known))),
    }))
    .filter(({ score }) => score >= LEAST_LIKENESS)
    .sort((a, b) => b.score - a.score)
    .slice(0, SHOWN)
    .map(({ district }) => district);
}

export const searchDistricts = endpoint('GET /districts', (_services, { query }) => ({
  items: findDistricts(query.q),
}));
