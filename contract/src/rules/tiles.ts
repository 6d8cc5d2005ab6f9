import type { Point } from './geo';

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

export function unproject({ x, y }: Spot, zoom: number): Point {
  const world = TILE_POINTS * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / world) * 2 * Math.PI)) / RADIANS,
    lng: (x / world - 0.5) * 360,
  };
}
