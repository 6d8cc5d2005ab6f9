import { boxAround, cornersOf, grow, isLong, offsetIn, pointIn, type Box } from './box';
import { findBoxes } from './find-boxes';
import type { Models } from './models';
import type { Picture } from './picture';
import { glanceAt } from './recognise';
import { viewOf } from './view';

const FIRST_LOOK_PIXELS = 400_000;
const SAME_DIRECTION = Math.sin(0.2);
const BOXES_READ_BOTH_WAYS = 6;
const CLEAR_LEAD = 10;
const MARGIN_SHARE = 0.05;

const totalWidth = (boxes: Box[]): number => boxes.reduce((sum, box) => sum + box.width, 0);

/** The largest set of long boxes that run the same way, all pointing to the same end. */
function parallelBoxes(boxes: Box[]): Box[] {
  const long = boxes.filter(isLong);
  const alongside = ({ angle }: Box): Box[] =>
    long
      .filter((box) => Math.abs(Math.sin(box.angle - angle)) < SAME_DIRECTION)
      .map((box) => ({ ...box, angle: angle + Math.atan(Math.tan(box.angle - angle)) }));
  return long.map(alongside).reduce((best, set) => (totalWidth(set) > totalWidth(best) ? set : best), []);
}

async function isUpsideDown(models: Models, picture: Picture, boxes: Box[]): Promise<boolean> {
  let lead = 0;
  for (const box of boxes.toSorted((a, b) => b.width - a.width).slice(0, BOXES_READ_BOTH_WAYS)) {
    const asFound = await glanceAt(models, picture, box);
    const turned = await glanceAt(models, picture, { ...box, angle: box.angle + Math.PI });
    lead += turned.legibility - asFound.legibility;
    if (Math.abs(lead) > CLEAR_LEAD) break;
  }
  return lead > 0;
}

/** The written part of the photo, turned the way it reads. Undefined when nothing is written. */
export async function findPage(models: Models, picture: Picture): Promise<Box | undefined> {
  const { width, height } = picture;
  const whole = { x: width / 2, y: height / 2, width, height, angle: 0 };
  const view = viewOf(picture, whole, FIRST_LOOK_PIXELS);
  const boxes = parallelBoxes(await findBoxes(models, view)).map(view.toPhoto);
  if (boxes.length === 0) return undefined;
  const angle = boxes.reduce((sum, box) => sum + box.angle * box.width, 0) / totalWidth(boxes);
  const halfTurn = (await isUpsideDown(models, picture, boxes)) ? Math.PI : 0;
  const written = boxAround(boxes.flatMap(cornersOf), angle + halfTurn);
  // Quantities are short and may stand far to the right of everything else, so the page keeps the photo's breadth.
  const breadth = Math.abs(width * Math.cos(angle)) > Math.abs(height * Math.sin(angle)) ? width : height;
  const [offCentre] = offsetIn(written, [whole.x, whole.y]);
  const rightEdge = pointIn(written, [offCentre + breadth / 2 - MARGIN_SHARE * breadth, 0]);
  return grow(boxAround([...cornersOf(written), rightEdge], written.angle), MARGIN_SHARE * breadth);
}
