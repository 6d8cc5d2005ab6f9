import type { Point } from '@furasira/contract/rules/geo';
import { project, TILED_AREA, unproject } from '@furasira/contract/rules/tiles';

export interface Viewport {
  width: number;
  height: number;
  /** How much of the top and of the bottom other views hide. */
  covered: { top: number; bottom: number };
}

/** What a map shows. */
export interface MapFrame extends Viewport {
  centre: Point;
  zoom: number;
}

const MARKER_ROOM = 44;
const LONE_MARKER_ZOOM = 14;

/** The closest view that has every point clear of the edges, at a whole zoom, where tiles are sharp. */
export function frameAround(points: readonly Point[], viewport: Viewport): MapFrame {
  const { width, height, covered } = viewport;
  const spots = points.map((point) => project(point, 0));
  const [xs, ys] = [spots.map(({ x }) => x), spots.map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];

  const scaleToFit = (room: number, span: number): number => Math.max(room - 2 * MARKER_ROOM, 1) / span;
  const scale = Math.min(
    scaleToFit(width, right - left),
    scaleToFit(height - covered.top - covered.bottom, bottom - top),
  );
  const closest = points.length === 1 ? LONE_MARKER_ZOOM : TILED_AREA.maxZoom;
  const zoom = Math.max(TILED_AREA.minZoom, Math.min(closest, Math.floor(Math.log2(scale))));

  const middle = {
    x: ((left + right) / 2) * 2 ** zoom,
    y: ((top + bottom) / 2) * 2 ** zoom + (covered.bottom - covered.top) / 2,
  };
  return { ...viewport, centre: unproject(middle, zoom), zoom };
}

export function isInFrame(point: Point, { centre, zoom, width, height, covered }: MapFrame): boolean {
  const [spot, middle] = [project(point, zoom), project(centre, zoom)];
  const fromTop = spot.y - middle.y + height / 2;
  return (
    Math.abs(spot.x - middle.x) <= width / 2 && fromTop >= covered.top && fromTop <= height - covered.bottom
  );
}
