import type { Feature } from '../../platform/feature';
import { forgetOldCodes } from './codes';
import { forgetOldAddresses, sendCode } from './send-code';
import { forgetIdleSessions } from './sessions';
import { revokeSession, signOut } from './sign-out';

export const auth: Feature = {
  endpoints: [sendCode, signOut, revokeSession],
  sweeps: [forgetOldCodes, forgetOldAddresses, forgetIdleSessions],
};
