import { isLong, turnBox, type Box } from './box';

/** How far two boxes of one row may be out of line, in box heights. */
const OUT_OF_LINE = 0.55;

/** Seen in perspective, rows fan out: this fits their angle as a straight function of height on the page. */
function fitRowAngle(boxes: Box[]): (y: number) => number {
  const level = boxes.filter((box) => isLong(box) && Math.abs(box.angle) < 0.2);
  const total = level.reduce((sum, box) => sum + box.width ** 2, 0);
  const mean = (value: (box: Box) => number): number =>
    level.reduce((sum, box) => sum + (value(box) * box.width ** 2) / total, 0);
  const [middle, angle] = [mean((box) => box.y), mean((box) => box.angle)];
  const spread = mean((box) => (box.y - middle) ** 2 + box.height ** 2);
  const rate = spread && mean((box) => (box.y - middle) * (box.angle - angle)) / spread;
  return (y) => angle + rate * (y - middle);
}

/** The boxes in reading order: rows from the top, each from the left. */
export function groupRows(found: Box[], pageAngle: number): Box[][] {
  const upright = found.map((box) => turnBox(box, -pageAngle));
  const angleAt = fitRowAngle(upright);
  const boxes = upright
    .filter((box) => Math.abs(box.angle) < Math.PI / 4)
    .map((box) => (isLong(box) ? box : { ...box, angle: angleAt(box.y) }));
  const heightAt = (box: Box, x: number): number => box.y + (x - box.x) * Math.tan(angleAt(box.y));

  function misfit(last: Box, box: Box): number {
    const overlap = (last.width + box.width) / 2 - (box.x - last.x);
    if (overlap > Math.min(1.5 * box.height, box.width, last.width)) return Infinity;
    return Math.abs(heightAt(last, box.x) - box.y) / Math.max(last.height, box.height);
  }

  const rows: { first: Box; last: Box; boxes: Box[] }[] = [];
  for (const box of boxes.toSorted((a, b) => a.x - b.x)) {
    const [row] = rows
      .filter(({ last }) => misfit(last, box) < OUT_OF_LINE)
      .sort((a, b) => misfit(a.last, box) - misfit(b.last, box));
    if (row) Object.assign(row, { last: box, boxes: [...row.boxes, box] });
    else rows.push({ first: box, last: box, boxes: [box] });
  }

  const centre = boxes.reduce((sum, box) => sum + box.x, 0) / boxes.length;
  return rows
    .sort((a, b) => heightAt(a.first, centre) - heightAt(b.first, centre))
    .map((row) => row.boxes.map((box) => turnBox(box, pageAngle)));
}
