import { distanceKm, type Point } from '@furasira/contract/rules/geo';
import { isInside } from '@furasira/contract/rules/places';

/** Down the middle of the Niger, then round the south-east of the city. */
// prettier-ignore
const SOUTH_BANK = [
  [-8.08, 12.47], [-8.04, 12.555], [-8.046, 12.595], [-8.036, 12.606], [-8.018, 12.612], [-8.006, 12.624],
  [-7.99, 12.631], [-7.97, 12.626], [-7.91, 12.645], [-7.9, 12.663], [-7.8, 12.72], [-7.8, 12.47],
] as const;

/** Each from its north end to its south end: King Fahd's, the Martyrs' and Sino-Malian Friendship. */
const BRIDGES: Point[][] = [
  [
    { lat: 12.632, lng: -8.0113 },
    { lat: 12.6162, lng: -7.9998 },
  ],
  [
    { lat: 12.6349, lng: -7.9947 },
    { lat: 12.6245, lng: -7.9886 },
  ],
  [
    { lat: 12.6494, lng: -7.9295 },
    { lat: 12.6361, lng: -7.9232 },
  ],
];

function legsOf(stops: Point[]): { from: Point; to: Point; km: number }[] {
  return stops.slice(1).map((to, index) => {
    const from = stops[index] ?? to;
    return { from, to, km: distanceKm(from, to) };
  });
}

const lengthKm = (stops: Point[]): number => legsOf(stops).reduce((sum, { km }) => sum + km, 0);

function routeBetween(start: Point, end: Point): Point[] {
  const southwards = isInside(end, SOUTH_BANK);
  if (isInside(start, SOUTH_BANK) === southwards) return [start, end];
  return BRIDGES.map((bridge) => [start, ...(southwards ? bridge : bridge.toReversed()), end]).reduce(
    (shortest, route) => (lengthKm(route) < lengthKm(shortest) ? route : shortest),
  );
}

/** Where a courier is after a share of the ride, which crosses the river by the handiest bridge. */
export function positionOnRide(start: Point, end: Point, share: number): Point {
  const route = routeBetween(start, end);
  let leftKm = share * lengthKm(route);
  for (const { from, to, km } of legsOf(route)) {
    const along = leftKm / km;
    if (along < 1)
      return { lat: from.lat + (to.lat - from.lat) * along, lng: from.lng + (to.lng - from.lng) * along };
    leftKm -= km;
  }
  return { lat: end.lat, lng: end.lng };
}
