import type { Point } from './box';

const FEWEST_PIXELS = 12;

/** The groups of touching pixels that are marked, in a picture of `length` pixels. */
export function findBlobs(width: number, length: number, isMarked: (at: number) => boolean): Point[][] {
  const visited = new Uint8Array(length);
  const blobs: Point[][] = [];
  for (let start = 0; start < length; start++) {
    if (visited[start] !== 0 || !isMarked(start)) continue;
    const blob: Point[] = [];
    const waiting = [start];
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      if (visited[at] !== 0 || !isMarked(at)) continue;
      visited[at] = 1;
      const x = at % width;
      blob.push([x + 0.5, Math.floor(at / width) + 0.5]);
      waiting.push(at - width, at + width);
      if (x > 0) waiting.push(at - 1);
      if (x < width - 1) waiting.push(at + 1);
    }
    if (blob.length >= FEWEST_PIXELS) blobs.push(blob);
  }
  return blobs;
}

/** The direction of a blob's long axis, or level if it has none to speak of. */
export function directionOf(blob: Point[]): number {
  const mean = (value: (point: Point) => number): number =>
    blob.reduce((sum, point) => sum + value(point), 0) / blob.length;
  const [centreX, centreY] = [mean(([x]) => x), mean(([, y]) => y)];
  const xx = mean(([x]) => (x - centreX) ** 2);
  const yy = mean(([, y]) => (y - centreY) ** 2);
  const xy = mean(([x, y]) => (x - centreX) * (y - centreY));
  const elongation = Math.hypot(xx - yy, 2 * xy) / (xx + yy);
  return elongation > 0.93 ? Math.atan2(2 * xy, xx - yy) / 2 : 0;
}
