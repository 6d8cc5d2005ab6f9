export interface Point {
  lat: number;
  lng: number;
}

export const KM_PER_DEGREE = 111.195;

/** Straight-line distance on a flat earth, which is right to a few metres across a city. */
export function distanceKm(from: Point, to: Point): number {
  const eastWestScale = Math.cos(((from.lat + to.lat) / 2) * (Math.PI / 180));
  return KM_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * eastWestScale);
}
