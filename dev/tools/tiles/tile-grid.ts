import { project, TILE_POINTS, TILED_AREA, type Spot } from '@furasira/contract/rules/tiles';
import type { Point } from '@furasira/contract/rules/geo';
import type { Box } from './shapes';

const { north, south, west, east, minZoom, maxZoom } = TILED_AREA;

const span = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const cornerAt = (zoom: number): Spot => project({ lat: north, lng: west }, zoom);

export const ZOOMS = span(minZoom, maxZoom);

/** Counted from the area's corner: from the world's, the renderer's 32-bit numbers would be too coarse. */
export function spotOf(point: Point, zoom: number): Spot {
  const [spot, corner] = [project(point, zoom), cornerAt(zoom)];
  return { x: spot.x - corner.x, y: spot.y - corner.y };
}

export function tilesAt(zoom: number): { path: string; box: Box }[] {
  const [corner, opposite] = [cornerAt(zoom), project({ lat: south, lng: east }, zoom)];
  const indexes = (axis: keyof Spot): number[] =>
    span(Math.floor(corner[axis] / TILE_POINTS), Math.floor(opposite[axis] / TILE_POINTS));
  return indexes('x').flatMap((x) =>
    indexes('y').map((y) => {
      const [left, top] = [x * TILE_POINTS - corner.x, y * TILE_POINTS - corner.y];
      return {
        path: `${zoom}/${x}/${y}.png`,
        box: { left, top, right: left + TILE_POINTS, bottom: top + TILE_POINTS },
      };
    }),
  );
}
