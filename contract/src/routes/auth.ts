import { z } from 'zod';
import type { ErrorTable, RouteTable } from '../route';
import { LANGUAGES } from '../rules/accounts';
import { empty } from '../schemas';

const signInAttempt = z.object({ identifier: z.string().max(254), language: z.enum(LANGUAGES).optional() });

export const authRoutes = {
  'POST /auth/code': {
    access: 'public',
    body: signInAttempt,
    response: z.object({ identifier: z.string() }),
  },
  'POST /auth/verify': {
    access: 'public',
    body: signInAttempt.extend({ code: z.string().max(20), pictureMode: z.boolean().optional() }),
    response: z.object({ token: z.string() }),
  },
  'POST /auth/sign-out': {
    access: 'signedIn',
    body: z.object({ everywhere: z.boolean().default(false) }),
    response: empty,
  },
  /** Ends a session by its token's SHA-256, so that a phone which signed out offline need not keep the token. */
  'POST /auth/revoke': {
    access: 'public',
    body: z.object({ tokenDigest: z.hash('sha256') }),
    response: empty,
  },
} as const satisfies RouteTable;

export const authErrors = {
  identifier_invalid: 400,
  phone_invalid: 400,
  sms_mali_only: 400,
  sms_unavailable: 503,
  code_not_sent: 503,
  code_wrong: 400,
  code_expired: 400,
  too_many_codes: 429,
  too_many_failures: 429,
} as const satisfies ErrorTable;
