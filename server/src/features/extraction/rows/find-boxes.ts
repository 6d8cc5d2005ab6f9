import { boxAround, grow, pointIn, type Box, type Point } from './box';
import type { Models } from './models';
import { cut, type Picture } from './picture';

const SIZE_STEP = 32;
const WRITING = 0.25;
const FEWEST_PIXELS = 12;
/** The detector marks only the core of a word: this is PaddleOCR's ratio for growing it back. */
const UNCLIP_RATIO = 1.6;

/** Groups of touching pixels that the detector takes for writing. Clears `chances` as it goes. */
function* blobsOf(chances: Float32Array, width: number): Generator<Point[]> {
  for (let start = 0; start < chances.length; start++) {
    if ((chances[start] ?? 0) < WRITING) continue;
    const blob: Point[] = [];
    const waiting = [start];
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      if ((chances[at] ?? 0) < WRITING) continue;
      chances[at] = 0;
      const x = at % width;
      blob.push([x + 0.5, Math.floor(at / width) + 0.5]);
      waiting.push(at - width, at + width);
      if (x > 0) waiting.push(at - 1);
      if (x < width - 1) waiting.push(at + 1);
    }
    if (blob.length >= FEWEST_PIXELS) yield blob;
  }
}

/** The direction of a blob's long axis, or level if it has none to speak of. */
function directionOf(blob: Point[]): number {
  const mean = (value: (point: Point) => number): number =>
    blob.reduce((sum, point) => sum + value(point), 0) / blob.length;
  const [centreX, centreY] = [mean(([x]) => x), mean(([, y]) => y)];
  const xx = mean(([x]) => (x - centreX) ** 2);
  const yy = mean(([, y]) => (y - centreY) ** 2);
  const xy = mean(([x, y]) => (x - centreX) * (y - centreY));
  const elongation = Math.hypot(xx - yy, 2 * xy) / (xx + yy);
  return elongation > 0.85 ? Math.atan2(2 * xy, xx - yy) / 2 : 0;
}

/** The pieces of writing within `view`, which the detector sees as about `pixelCount` pixels. */
export async function findBoxes(
  models: Models,
  picture: Picture,
  view: Box,
  pixelCount: number,
): Promise<Box[]> {
  const scale = Math.max(0.7, Math.sqrt((view.width * view.height) / pixelCount));
  const fitted = (length: number): number => Math.ceil(length / scale / SIZE_STEP) * SIZE_STEP;
  const [width, height] = [fitted(view.width), fitted(view.height)];
  const { values } = await models.detector(
    cut(picture, { ...view, width: width * scale, height: height * scale }, width, height),
  );
  return Array.from(blobsOf(values, width), (blob) => {
    const points = blob.map(([x, y]) => pointIn(view, [(x - width / 2) * scale, (y - height / 2) * scale]));
    const core = grow(boxAround(points, view.angle + directionOf(blob)), scale / 2);
    return grow(core, (UNCLIP_RATIO * core.width * core.height) / (2 * (core.width + core.height)));
  });
}
