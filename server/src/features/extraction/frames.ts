/** What the recogniser makes of one narrow slice of a row of writing. */
export interface Frame {
  /** The likeliest character, with its case and accent. Empty between two characters. */
  seen: string;
  /**
   * Every folded letter that the slice may show, likeliest first, with its cost: the natural
   * logarithm of how many times less likely it is than the first.
   */
  options: [letter: string, cost: number][];
}

export const NO_LETTER = '';

/**
 * A row of the page, read on demand. Each look, counted from 0, frames it differently and so makes
 * other mistakes. It gives no frames when no look is left.
 */
export type Row = (look: number) => Promise<Frame[]>;

export function textOf(frames: Frame[]): string {
  return frames
    .filter((frame, index) => frame.options[0]?.[0] !== frames[index - 1]?.options[0]?.[0])
    .map((frame) => frame.seen)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

const MOST_TRUST = 1.3;
const LEAST_TRUST = 0.6;
const TRUST_LOST_TO_HESITATION = 5;

/** How much the frames' costs should weigh: a recogniser that hesitates over some letters is too sure of the rest. */
export function trustIn(frames: Frame[]): number {
  const hesitations = frames
    .filter(({ seen }) => /\w/.test(seen))
    .map(({ options }) => Math.exp(-(options[1]?.[1] ?? Infinity)));
  const hesitation = hesitations.reduce((sum, one) => sum + one / hesitations.length, 0);
  return Math.max(LEAST_TRUST, MOST_TRUST - TRUST_LOST_TO_HESITATION * hesitation);
}
