import type { District } from '@furasira/contract/routes/places';
import { distanceKm, type Point } from '@furasira/contract/rules/geo';
import { isInMali } from '@furasira/contract/rules/places';
import { BAMAKO_DISTRICTS, TOWNS } from '../../../data/districts';
import { endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';

const areas = [
  ...Object.entries(BAMAKO_DISTRICTS).map(([commune, centres]) => [`Bamako, ${commune}`, centres] as const),
  ...Object.entries(TOWNS),
];

export const DISTRICTS: (District & { otherNames: string[] })[] = areas.flatMap(([area, centres]) =>
  centres.map(([name, lat, lng, ...otherNames]) => ({ name, area, lat, lng, otherNames })),
);

/** The name of the district or town whose centre is nearest. */
export function districtAt(point: Point): string {
  return DISTRICTS.reduce((nearest, district) =>
    distanceKm(point, district) < distanceKm(point, nearest) ? district : nearest,
  ).name;
}

export function requireInMali(point: Point): void {
  if (!isInMali(point)) throw new Refusal('outside_mali');
}

export const getNearestDistrict = endpoint('GET /districts/nearest', (_services, { query }) => {
  requireInMali(query);
  return { name: districtAt(query) };
});
