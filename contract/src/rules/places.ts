import type { Point } from './geo';

export const LANDMARK_LENGTH = 300;

/** Longitude and latitude, drawn a little outside the border so that no frontier village is turned away. */
// prettier-ignore
const AROUND_MALI = [
  [-12.4, 14.9], [-11.7, 15.8], [-5.7, 15.7], [-6.7, 25.1], [-4.7, 25.1], [1.3, 21.2], [4.4, 19.3],
  [4.4, 16.2], [3.6, 15.2], [1, 14.8], [-0.7, 14.8], [-2, 14], [-3.3, 13.1], [-4, 13], [-4.4, 12],
  [-5.1, 11.6], [-5.4, 10.1], [-8.1, 10], [-8.8, 10.9], [-9.1, 11.9], [-11.5, 11.8], [-12.2, 13.6],
] as const;

type Corner = readonly [lng: number, lat: number];

export function isInside({ lat, lng }: Point, outline: readonly [Corner, ...Corner[]]): boolean {
  const crossingsToTheEast = outline.filter(([fromLng, fromLat], index) => {
    const [toLng, toLat] = outline[index + 1] ?? outline[0];
    const spansLatitude = fromLat > lat !== toLat > lat;
    return spansLatitude && lng < fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng);
  });
  return crossingsToTheEast.length % 2 === 1;
}

export const isInMali = (point: Point): boolean => isInside(point, AROUND_MALI);
