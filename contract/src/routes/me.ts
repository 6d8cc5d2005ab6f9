import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { LANGUAGES, ROLES } from '../rules/accounts';
import { TIERS } from '../rules/tiers';
import { day, id, instant, shortText } from '../schemas';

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

export const meRoutes = {
  'GET /me': { access: 'signedIn', response: account },
  'PATCH /me': {
    access: 'signedIn',
    body: z
      .object({ name: shortText, birthDate: day, language: z.enum(LANGUAGES), pictureMode: z.boolean() })
      .partial(),
    response: account,
  },
} as const satisfies RouteTable;

export const meErrors = { birth_date_invalid: 400, birth_date_fixed: 409 } as const satisfies ErrorTable;
