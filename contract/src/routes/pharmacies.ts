import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { byId, maskedPharmacy, pageOf, pageQuery, pointQuery } from '../schemas';

const nearbyQuery = pointQuery.extend(pageQuery.shape);

const offer = z.object({
  pharmacy: maskedPharmacy,
  priceXof: z.number().optional(),
  open: z.boolean(),
  onDuty: z.boolean(),
});
export type Offer = Received<typeof offer>;

export const pharmaciesRoutes = {
  'GET /medicines/:id/offers': {
    access: 'signedIn',
    params: byId,
    query: nearbyQuery,
    response: pageOf(offer),
  },
} as const satisfies RouteTable;

export const pharmaciesErrors = {} as const satisfies ErrorTable;
