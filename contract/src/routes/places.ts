import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { LIMITS } from '../rules/limits';
import { LANDMARK_LENGTH } from '../rules/places';
import { byId, empty, id, pageOf, pageQuery, point, pointQuery } from '../schemas';

/** Few homes have a street address: a pin or a district's centre, what to look for, and whom to call. */
export const address = point.extend({
  landmark: z.string().trim().min(1).max(LANDMARK_LENGTH),
  phone: z.string().max(40),
});
export type Address = Received<typeof address>;

const savedAddress = address.extend({ id, district: z.string() });
export type SavedAddress = Received<typeof savedAddress>;

/** A district of Bamako with its commune, or a town with its region. */
const district = point.extend({ name: z.string(), area: z.string() });
export type District = Received<typeof district>;

export const placesRoutes = {
  'GET /districts': {
    access: 'signedIn',
    query: z.object({ q: z.string().max(LIMITS.nameLength).default('') }),
    response: z.object({ items: z.array(district) }),
  },
  'GET /districts/nearest': {
    access: 'signedIn',
    query: pointQuery,
    response: z.object({ name: z.string() }),
  },
  'GET /addresses': { access: ['patient'], query: pageQuery, response: pageOf(savedAddress) },
  'POST /addresses': { access: ['patient'], body: address, response: savedAddress },
  'PUT /addresses/:id': { access: ['patient'], params: byId, body: address, response: savedAddress },
  'DELETE /addresses/:id': { access: ['patient'], params: byId, response: empty },
} as const satisfies RouteTable;

export const placesErrors = { outside_mali: 400 } as const satisfies ErrorTable;
