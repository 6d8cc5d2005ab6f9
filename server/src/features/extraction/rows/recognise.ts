import { NO_LETTER, type Frame } from '../frames';
import type { Character } from './alphabet';
import type { Box } from './box';
import type { Models } from './models';
import { cut, stretchContrast, type Picture } from './picture';

/** How a box is shown to the recogniser. */
export interface Framing {
  /** The strip's height, in box heights. */
  height: number;
  stretch: number;
  slant: number;
}

export const PLAIN: Framing = { height: 1, stretch: 1, slant: 0 };

const STRIP_HEIGHT = 48;
const WIDEST_STRIP = 1600;
const FAINTEST_CHANCE = 2e-5;
const HIGHEST_COST = 10;
const MOST_OPTIONS = 10;
const GLANCE_LENGTH = 8;

function toFrame(chances: Float32Array, characters: Character[]): Frame & { chance: number } {
  const likely = characters
    .filter(({ index }) => (chances[index] ?? 0) > FAINTEST_CHANCE)
    .map((character) => ({ character, chance: chances[character.index] ?? 0 }))
    .sort((a, b) => b.chance - a.chance);
  const byLetter = new Map<string, number>();
  for (const { character, chance } of likely) {
    byLetter.set(character.letter, (byLetter.get(character.letter) ?? 0) + chance);
  }
  const ranked = [...byLetter].sort((a, b) => b[1] - a[1]);
  const [first, chance] = ranked[0] ?? [NO_LETTER, 0];
  const others = ranked
    .slice(1, MOST_OPTIONS)
    .map(([letter, other]): [string, number] => [letter, Math.log(chance / other)]);
  return {
    seen: likely.find(({ character }) => character.letter === first)?.character.written ?? NO_LETTER,
    options: [[first, 0], ...others.filter(([, cost]) => cost < HIGHEST_COST)],
    chance,
  };
}

/** Reads one box. `legibility` is about the number of letters and digits that were plain to see. */
export async function recognise(
  models: Models,
  picture: Picture,
  box: Box,
  framing = PLAIN,
): Promise<{ frames: Frame[]; legibility: number }> {
  const framed = { ...box, width: box.width + box.height / 3, height: box.height * framing.height };
  const width = Math.round((STRIP_HEIGHT * framing.stretch * framed.width) / framed.height);
  const strip = cut(
    picture,
    framed,
    Math.min(WIDEST_STRIP, Math.max(16, width)),
    STRIP_HEIGHT,
    framing.slant,
  );
  const { values, shape } = await models.recogniser(stretchContrast(strip));
  const [, length = 0, classes = 0] = shape;
  const frames = Array.from({ length }, (_, index) =>
    toFrame(values.subarray(index * classes, (index + 1) * classes), models.characters),
  );
  const legibility = frames.reduce((sum, { seen, chance }) => sum + (/\w/.test(seen) ? chance ** 4 : 0), 0);
  return { frames, legibility };
}

/** Reads only the middle of a long box. */
export function glanceAt(models: Models, picture: Picture, box: Box): ReturnType<typeof recognise> {
  return recognise(models, picture, { ...box, width: Math.min(box.width, GLANCE_LENGTH * box.height) });
}
