/** A turned rectangle. `x` and `y` are its centre; `angle` is the direction of its width, in radians. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

export type Point = [x: number, y: number];

function turn([x, y]: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [x * cos - y * sin, x * sin + y * cos];
}

/** A point given along and across a box from its centre, in the picture's coordinates. */
export function pointIn(box: Box, offset: Point): Point {
  const [x, y] = turn(offset, box.angle);
  return [box.x + x, box.y + y];
}

/** How far along and across a box, from its centre, a point of the picture lies. */
export function offsetIn(box: Box, [x, y]: Point): Point {
  return turn([x - box.x, y - box.y], -box.angle);
}

export function cornersOf(box: Box): Point[] {
  return [-0.5, 0.5].flatMap((along) =>
    [-0.5, 0.5].map((across) => pointIn(box, [along * box.width, across * box.height])),
  );
}

export function boxAround(points: Point[], angle: number): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const [x, y] = turn(point, -angle);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const [x, y] = turn([(left + right) / 2, (top + bottom) / 2], angle);
  return { x, y, width: right - left, height: bottom - top, angle };
}

export function grow(box: Box, margin: number): Box {
  return { ...box, width: box.width + 2 * margin, height: box.height + 2 * margin };
}

/** Only a box much longer than it is tall tells which way the writing runs. */
export function isLong(box: Box): boolean {
  return box.width > 3 * box.height;
}
