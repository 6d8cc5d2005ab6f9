import { textOf, type Frame, type Row } from '../frames';
import type { Box } from './box';
import { findBoxes } from './find-boxes';
import { findPage } from './find-page';
import { groupRows } from './group-rows';
import { evenlyLit, onSameSheet } from './lighting';
import { withMissedInk } from './missed-ink';
import type { Models } from './models';
import { glanceAt, PLAIN, recognise, type Framing } from './recognise';
import { viewOf } from './view';

const CLOSE_LOOK_PIXELS = 680_000;
/** Time grows with the frames read. Past this many, no row gets another look. */
const FRAME_BUDGET = 1500;
/** No prescription is this long. Failing is better than giving some of its lines as if they were all. */
const MOST_FRAMES = 4000;
const SPACE: Frame = { seen: ' ', options: [[' ', 0]] };
/** The rings, stripes and zigzags of a cloth read as the letters left out here. */
const UNLIKE_CLOTH = /[abe-hjknp-uyz]/i;
/** Handwriting reads better cropped closer and drawn wider than print does. */
const FRAMINGS: Framing[] = [
  PLAIN,
  { height: 0.8, stretch: 1.4, slant: 0 },
  { height: 0.68, stretch: 1, slant: 0.15 },
  { height: 1, stretch: 1.55, slant: 0 },
];

/** The photo's rows of writing, from the top of the page, whichever way up it was taken. */
export async function readRows(models: Models, photo: Buffer): Promise<Row[]> {
  const picture = await evenlyLit(photo);
  const page = await findPage(models, picture);
  if (!page) return [];

  const view = viewOf(picture, page, CLOSE_LOOK_PIXELS);
  const isOnSheet = (box: Box): boolean => onSameSheet(picture, page, view.toPhoto(box));
  const written: Box[] = [];
  let framesRead = 0;

  // A hard shadow looks like the sheet's edge, so what lies beyond one is judged by how it reads.
  async function readsAsWriting(box: Box): Promise<boolean> {
    const { frames } = await glanceAt(models, view, box);
    framesRead += frames.length;
    return UNLIKE_CLOTH.test(textOf(frames));
  }

  for (const box of await findBoxes(models, view)) {
    if (Math.abs(box.angle) < Math.PI / 4 && (isOnSheet(box) || (await readsAsWriting(box))))
      written.push(box);
  }

  return groupRows(withMissedInk(view, written, isOnSheet)).map((boxes) => async (look) => {
    const framing = FRAMINGS[look];
    if (!framing || (look > 0 && framesRead > FRAME_BUDGET)) return [];
    if (framesRead > MOST_FRAMES) throw new Error('Too much writing on the page');
    const frames: Frame[] = [];
    for (const box of boxes.map(view.toPhoto)) {
      frames.push(...(await recognise(models, picture, box, framing)).frames, SPACE, SPACE);
    }
    framesRead += frames.length;
    return frames;
  });
}
