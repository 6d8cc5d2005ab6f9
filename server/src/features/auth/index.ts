import type { Feature } from '../../platform/feature';
import { forgetOldCodes } from './codes';
import { forgetOldAddresses, sendCode } from './send-code';
import { forgetIdleSessions } from './sessions';
import { signOut } from './sign-out';

export const auth: Feature = {
  endpoints: [sendCode, signOut],
  sweeps: [forgetOldCodes, forgetOldAddresses, forgetIdleSessions],
};
