import type { Frame, Row } from '../frames';
import type { Box } from './box';
import { findBoxes } from './find-boxes';
import { findPage } from './find-page';
import { groupRows } from './group-rows';
import type { Models } from './models';
import { evenlyLit } from './picture';
import { PLAIN, recognise, type Framing } from './recognise';

const CLOSE_LOOK_PIXELS = 750_000;
const SPACE: Frame = { seen: ' ', options: [[' ', 0]] };
const OTHER_FRAMINGS: Framing[] = [
  { height: 1.2, stretch: 1.5, slant: 0 },
  { height: 0.9, stretch: 1.2, slant: 0.25 },
];

async function inTurn<Item, Result>(items: Item[], work: (item: Item) => Promise<Result>): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(await work(item));
  return results;
}

/** The photo's rows of writing, from the top of the page, whichever way up it was taken. */
export async function readRows(models: Models, photo: Buffer): Promise<Row[]> {
  const picture = await evenlyLit(photo);
  const page = await findPage(models, picture);
  if (!page) return [];

  async function read(boxes: Box[], framing: Framing): Promise<Frame[]> {
    const pieces = await inTurn(boxes, (box) => recognise(models, picture, box, framing));
    return pieces.flatMap(({ frames }) => [...frames, SPACE]);
  }

  const rows = groupRows(await findBoxes(models, picture, page, CLOSE_LOOK_PIXELS), page.angle);
  return inTurn(rows, async (boxes) => ({
    frames: await read(boxes, PLAIN),
    readAgain: () => inTurn(OTHER_FRAMINGS, (framing) => read(boxes, framing)),
  }));
}
