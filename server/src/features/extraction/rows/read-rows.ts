import { textOf, type Frame, type Row } from '../frames';
import type { Box } from './box';
import { findBoxes } from './find-boxes';
import { findPage } from './find-page';
import { groupRows } from './group-rows';
import { evenlyLit, onSameSheet } from './lighting';
import { withMissedInk } from './missed-ink';
import type { Models } from './models';
import { PLAIN, recognise, type Framing } from './recognise';
import { viewOf } from './view';

const CLOSE_LOOK_PIXELS = 750_000;
/** The recogniser's time grows with the frames it gives. Past this many, no row is read again. */
const FRAME_BUDGET = 2000;
const SPACE: Frame = { seen: ' ', options: [[' ', 0]] };
/** The rings, stripes and zigzags of a cloth read as the letters left out here. */
const UNLIKE_CLOTH = /[abe-hjknp-uyz]/i;
const OTHER_FRAMINGS: Framing[] = [
  { height: 0.8, stretch: 1.4, slant: 0 },
  { height: 0.68, stretch: 1, slant: 0.15 },
  { height: 1, stretch: 1.55, slant: 0 },
];

/** The photo's rows of writing, from the top of the page, whichever way up it was taken. */
export async function readRows(models: Models, photo: Buffer): Promise<Row[]> {
  const picture = await evenlyLit(photo);
  const page = await findPage(models, picture);
  if (!page) return [];
  let framesRead = 0;

  async function read(boxes: Box[], framing: Framing): Promise<Frame[]> {
    const frames: Frame[] = [];
    for (const box of boxes)
      frames.push(...(await recognise(models, picture, box, framing)).frames, SPACE, SPACE);
    framesRead += frames.length;
    return frames;
  }

  const pieces: (Box & { frames: Frame[] })[] = [];
  const view = viewOf(picture, page, CLOSE_LOOK_PIXELS);
  const level = (await findBoxes(models, view)).filter(({ angle }) => Math.abs(angle) < Math.PI / 4);
  const isOnSheet = (box: Box): boolean => onSameSheet(picture, page, view.toPhoto(box));
  for (const found of withMissedInk(view, level, isOnSheet)) {
    const box = view.toPhoto(found);
    const frames = await read([box], PLAIN);
    if ((isOnSheet(found) ? /\w/ : UNLIKE_CLOTH).test(textOf(frames))) pieces.push({ ...box, frames });
  }

  return groupRows(pieces, page.angle).map((row) => {
    const framings = [...OTHER_FRAMINGS];
    return {
      frames: row.flatMap(({ frames }) => frames),
      async readAgain() {
        const framing = framings.shift();
        return framing && framesRead < FRAME_BUDGET ? read(row, framing) : undefined;
      },
    };
  });
}
