import type { Point } from '@furasira/contract/rules/geo';

/** What the bundled tiles cover: Bamako and its suburbs. The tile builder draws exactly this. */
export const TILED_AREA = { north: 12.76, south: 12.5, west: -8.12, east: -7.85, minZoom: 11, maxZoom: 15 };

/** A tile's side on screen, and in its file, which is drawn at double density. */
export const TILE_POINTS = 256;
export const TILE_PIXELS = 512;

export function isTiled({ lat, lng }: Point): boolean {
  const { north, south, west, east } = TILED_AREA;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export interface Spot {
  x: number;
  y: number;
}

const RADIANS = Math.PI / 180;

/** Web Mercator: screen points from the world's top left corner. */
export function project({ lat, lng }: Point, zoom: number): Spot {
  const world = TILE_POINTS * 2 ** zoom;
  return {
    x: world * (0.5 + lng / 360),
    y: world * (0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI)),
  };
}

function unproject({ x, y }: Spot, zoom: number): Point {
  const world = TILE_POINTS * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / world) * 2 * Math.PI)) / RADIANS,
    lng: (x / world - 0.5) * 360,
  };
}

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

/** The closest view that has every point clear of the edges. */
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
  const zoom = Math.max(TILED_AREA.minZoom, Math.min(closest, Math.log2(scale)));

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
