import type { Spot } from '@furasira/contract/rules/tiles';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** SVG in screen points at one zoom, with the box that it stays inside. */
export interface Shape {
  svg: string;
  box: Box;
}

export function boxAround(spots: Spot[], margin: number): Box {
  return spots.reduce(
    (box, { x, y }) => ({
      left: Math.min(box.left, x - margin),
      top: Math.min(box.top, y - margin),
      right: Math.max(box.right, x + margin),
      bottom: Math.max(box.bottom, y + margin),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

export function overlaps(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export const lengthOf = (from: Spot, to: Spot): number => Math.hypot(to.x - from.x, to.y - from.y);

export function partWay(from: Spot, to: Spot, share: number): Spot {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export const written = ({ x, y }: Spot): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A path through the spots, whose corners are rounded over at most `radius`. */
export function roundedPath(spots: Spot[], radius: number): string {
  const [first, last] = [spots[0], spots.at(-1)];
  const closed = first && last && spots.length > 3 && lengthOf(first, last) === 0;
  const corners = closed ? spots.slice(1) : spots;
  const towards = (corner: Spot, neighbour: Spot = corner): string =>
    written(partWay(corner, neighbour, Math.min(0.5, radius / lengthOf(corner, neighbour))));

  const turns = corners.map((corner, index) => {
    const before = closed ? corners.at(index - 1) : corners[index - 1];
    const after = corners[closed ? (index + 1) % corners.length : index + 1];
    return `${towards(corner, before)}Q${written(corner)} ${towards(corner, after)}`;
  });
  return `M${turns.join('L')}${closed ? 'Z' : ''}`;
}
