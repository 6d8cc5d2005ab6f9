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

/** A row of the page. It can be read again with another framing, which makes other mistakes. */
export interface Row {
  frames: Frame[];
  readAgain: () => Promise<Frame[][]>;
}

export function textOf(frames: Frame[]): string {
  return frames
    .filter((frame, index) => frame.options[0]?.[0] !== frames[index - 1]?.options[0]?.[0])
    .map((frame) => frame.seen)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}
