import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { LIMITS } from '../rules/limits';
import { VISIT_STATUSES } from '../rules/visits';
import { byId, id, instant, pageOf, pageQuery } from '../schemas';
import { address } from './places';
import { practitioner } from './slots';

const provider = practitioner.extend({ homeVisits: z.boolean(), nextSlotAt: instant.nullable() });
export type Provider = Received<typeof provider>;

/** With an address, a HomeCareVisit; without, a booking at the provider's own place. */
const visit = z.object({
  id,
  status: z.enum(VISIT_STATUSES),
  startsAt: instant,
  provider: practitioner,
  patientName: z.string(),
  patientAge: z.number(),
  /** Whom the provider may call, until the visit is over. */
  patientPhone: z.string().nullable(),
  note: z.string(),
  address: address.extend({ district: z.string() }).nullable(),
});
export type Visit = Received<typeof visit>;

const parties = ['patient', 'provider'] as const;

export const wellnessRoutes = {
  'GET /providers': { access: ['patient'], query: pageQuery, response: pageOf(provider) },
  'GET /providers/:id': { access: ['patient'], params: byId, response: provider },
  /** With an address, a home visit. */
  'POST /visits': {
    access: ['patient'],
    body: z.object({
      slotId: id,
      profileId: id,
      address: address.optional(),
      note: z.string().trim().max(LIMITS.textLength).default(''),
    }),
    response: visit,
  },
  /** Those to confirm, then those to come, then the past. */
  'GET /visits': { access: parties, query: pageQuery, response: pageOf(visit) },
  'GET /visits/:id': { access: parties, params: byId, response: visit },
  'POST /visits/:id/confirm': { access: ['provider'], params: byId, response: visit },
  'POST /visits/:id/finish': { access: ['provider'], params: byId, response: visit },
  'POST /visits/:id/cancel': { access: parties, params: byId, response: visit },
} as const satisfies RouteTable;

export const wellnessErrors = { no_home_visits: 409, too_many_visits: 409 } as const satisfies ErrorTable;
