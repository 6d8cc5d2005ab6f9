import { isLong, type Box } from './box';

/** How far two boxes of one row may be out of line, in box heights. */
const OUT_OF_LINE = 0.6;
/** How far a hand strays from its row across a gap, as a share of the gap. */
const DRIFT = 0.04;
const STEEPEST_ROW = 0.2;
const FITTING_ROUNDS = 4;

/** Rows fan out in perspective and bend with the paper: this fits their angle as a plane over the page. */
function fitRowAngle(boxes: Box[]): (x: number, y: number) => number {
  const level = boxes.filter((box) => isLong(box) && Math.abs(box.angle) < STEEPEST_ROW);
  if (level.length === 0) return () => 0;
  const total = level.reduce((sum, box) => sum + box.width ** 2, 0);
  const mean = (value: (box: Box) => number): number =>
    level.reduce((sum, box) => sum + (value(box) * box.width ** 2) / total, 0);
  const centre = { x: mean((box) => box.x), y: mean((box) => box.y), angle: mean((box) => box.angle) };
  const rate = { x: 0, y: 0 };
  const angleAt = (x: number, y: number): number =>
    centre.angle + rate.x * (x - centre.x) + rate.y * (y - centre.y);
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    for (const axis of ['y', 'x'] as const) {
      const spread = mean((box) => (box[axis] - centre[axis]) ** 2 + (3 * box.height) ** 2);
      const pull = mean((box) => (box[axis] - centre[axis]) * (box.angle - angleAt(box.x, box.y)));
      rate[axis] += pull / spread;
    }
  }
  return angleAt;
}

/** The boxes in reading order: rows from the top, each from the left. */
export function groupRows(boxes: Box[]): Box[][] {
  const angleAt = fitRowAngle(boxes);
  const heightAt = (box: Box, x: number): number =>
    box.y + (x - box.x) * Math.tan(angleAt((box.x + x) / 2, box.y));

  function misfit(last: Box, box: Box): number {
    const overlap = (last.width + box.width) / 2 - (box.x - last.x);
    if (overlap > Math.min(1.5 * box.height, box.width, last.width)) return Infinity;
    return Math.abs(heightAt(last, box.x) - box.y) / (Math.max(last.height, box.height) - DRIFT * overlap);
  }

  const rows: { first: Box; last: Box; boxes: Box[] }[] = [];
  for (const box of boxes.toSorted((a, b) => a.x - b.x)) {
    const [row] = rows
      .filter(({ last }) => misfit(last, box) < OUT_OF_LINE)
      .sort((a, b) => misfit(a.last, box) - misfit(b.last, box));
    if (row) Object.assign(row, { last: box, boxes: [...row.boxes, box] });
    else rows.push({ first: box, last: box, boxes: [box] });
  }

  const middle = boxes.reduce((sum, box) => sum + box.x, 0) / boxes.length;
  return rows
    .sort((a, b) => heightAt(a.first, middle) - heightAt(b.first, middle))
    .map((row) => row.boxes.map((box) => (box.angle === 0 ? { ...box, angle: angleAt(box.x, box.y) } : box)));
}
