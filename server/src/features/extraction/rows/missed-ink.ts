import { findBlobs } from './blobs';
import { boxAround, cornersOf, grow, offsetIn, pointIn, type Box } from './box';
import { liesOnPaper } from './lighting';
import { PAPER, type Picture } from './picture';

const LIGHTEST_INK = 0.8 * PAPER;
const MOST_WORDS = 12;

function letterShapes(view: Picture, rowHeight: number): Box[] {
  return findBlobs(view.width, view.pixels.length, (at) => (view.pixels[at] ?? 0) < LIGHTEST_INK)
    .filter((blob) => blob.length < 2 * rowHeight ** 2)
    .map((blob) => boxAround(blob, 0))
    .filter(
      ({ width, height }) => height > rowHeight / 5 && height < 1.4 * rowHeight && width < 4 * rowHeight,
    );
}

function isNear(box: Box, shape: Box, gap: number): boolean {
  const [along, across] = offsetIn(box, [shape.x, shape.y]);
  return (
    Math.abs(along) < (box.width + shape.width) / 2 + gap &&
    Math.abs(across) < 0.6 * Math.max(box.height, shape.height)
  );
}

function joinIntoWords(shapes: Box[], rowHeight: number): Box[] {
  const words: Box[] = [];
  for (const shape of shapes.toSorted((a, b) => a.x - b.x)) {
    const word = words.find((box) => isNear(grow(box, rowHeight / 4), shape, rowHeight / 2));
    if (word) Object.assign(word, boxAround([word, shape].flatMap(cornersOf), 0));
    else words.push(shape);
  }
  return words.map((word) => grow(word, word.height / 4));
}

function lengthen(box: Box, word: Box): Box {
  const [along] = offsetIn(box, [word.x, word.y]);
  const start = Math.min(-box.width / 2, along - word.width / 2);
  const end = Math.max(box.width / 2, along + word.width / 2);
  const [x, y] = pointIn(box, [(start + end) / 2, 0]);
  return { ...box, x, y, width: end - start };
}

/** Adds the ink that the detector passed over. It often does with a lone digit, or a word after a dotted line. */
export function withMissedInk(view: Picture, detected: Box[], isOnSheet: (box: Box) => boolean): Box[] {
  const rowHeight =
    detected.map((box) => box.height).sort((a, b) => a - b)[Math.floor(detected.length / 2)] ?? 0;
  const isSliver = ({ width, height }: Box): boolean => height < 0.45 * rowHeight && width < 2 * rowHeight;
  const boxes = detected.filter((box) => !isSliver(box)).map((box) => ({ ...box }));
  const missed = letterShapes(view, rowHeight).filter(
    (shape) => !boxes.some((box) => isNear(box, shape, -shape.width / 2)),
  );
  const apart: Box[] = [];
  for (const word of joinIntoWords(missed, rowHeight)) {
    if (!isOnSheet(word) || !liesOnPaper(view, word)) continue;
    const neighbour = boxes.find((box) => isNear(box, word, 0));
    if (neighbour) Object.assign(neighbour, lengthen(neighbour, word));
    else apart.push(word);
  }
  return [...boxes, ...apart.sort((a, b) => b.width - a.width).slice(0, MOST_WORDS)];
}
