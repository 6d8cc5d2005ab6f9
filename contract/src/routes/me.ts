import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { LANGUAGES, ROLES } from '../rules/accounts';
import { TIERS } from '../rules/tiers';
import { byId, day, empty, id, instant, shortText } from '../schemas';

const account = z.object({
  id,
  role: z.enum(ROLES),
  tier: z.enum(TIERS),
  tierExpiresAt: instant.nullable(),
  profileId: id.nullable(),
  pharmacyId: id.nullable(),
  name: z.string().nullable(),
  birthDate: day.nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  language: z.enum(LANGUAGES),
  pictureMode: z.boolean(),
});
export type Account = Received<typeof account>;

const deletionPlan = z.object({
  waitsFor: z.enum(['open_orders', 'open_bookings']).nullable(),
  /** The dependants whose records go with the account. */
  erasedNames: z.array(z.string()),
  /** The relatives who keep theirs, because they have a sign-in. */
  keptNames: z.array(z.string()),
  /** A minor's own record stays with their guardian. */
  staysWithGuardian: z.boolean(),
});
export type DeletionPlan = Received<typeof deletionPlan>;

export const meRoutes = {
  'GET /me': { access: 'signedIn', response: account },
  'PATCH /me': {
    access: 'signedIn',
    body: z
      .object({ name: shortText, birthDate: day, language: z.enum(LANGUAGES), pictureMode: z.boolean() })
      .partial(),
    response: account,
  },
  /** Proves, with a fresh sign-in code, that whoever holds the phone owns the account. */
  'POST /me/check-code': {
    access: ['patient'],
    body: z.object({ code: z.string().max(20) }),
    response: empty,
  },
  'GET /me/deletion': { access: 'signedIn', response: deletionPlan },
  'DELETE /me': { access: 'signedIn', response: empty },
  /** Erases a dependant who has no sign-in, with their record. */
  'DELETE /family/:id': { access: ['patient'], params: byId, response: empty },
} as const satisfies RouteTable;

export const meErrors = {
  birth_date_invalid: 400,
  birth_date_fixed: 409,
  open_orders: 409,
  open_bookings: 409,
} as const satisfies ErrorTable;
