import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { RELATIONS } from '../rules/family';
import { byId, day, empty, id, instant, shortText } from '../schemas';

const relation = z.enum(RELATIONS);

const relative = z.object({
  profileId: id,
  name: z.string(),
  birthDate: day,
  relation,
  isMinor: z.boolean(),
  hasSignIn: z.boolean(),
});
export type Relative = Received<typeof relative>;

const typedCode = z.object({ code: shortText });

/** `profileName` is the dependant whose profile the code hands over. Without one, the code asks for a link. */
const invitation = z.object({ inviterName: z.string(), profileName: z.string().nullable() });
export type Invitation = Received<typeof invitation>;

export const familyRoutes = {
  /** `holderName` is the person whose family the caller is linked to. */
  'GET /family': {
    access: ['patient'],
    response: z.object({ relatives: z.array(relative), holderName: z.string().nullable() }),
  },
  'POST /family': {
    access: ['patient'],
    body: z.object({ name: shortText, birthDate: day, relation }),
    response: z.object({ profileId: id }),
  },
  'PATCH /family/:id': {
    access: ['patient'],
    params: byId,
    body: z.object({ name: shortText, relation }),
    response: empty,
  },
  /** From either side. The linked person keeps their profile and record. */
  'POST /family/:id/unlink': { access: ['patient'], params: byId, response: empty },
  'POST /invites': {
    access: ['patient'],
    body: z.union([z.object({ profileId: id }), z.object({ relation })]),
    response: z.object({ code: z.string(), expiresAt: instant }),
  },
  'POST /invites/preview': { access: ['patient'], body: typedCode, response: invitation },
  'POST /invites/redeem': { access: ['patient'], body: typedCode, response: empty },
} as const satisfies RouteTable;

export const familyErrors = {
  adults_only: 403,
  family_full: 409,
  invite_invalid: 400,
  invite_own: 409,
  invite_for_adult: 409,
  invite_needs_profile: 409,
  invite_other_person: 409,
  already_linked: 409,
} as const satisfies ErrorTable;
