import type { Feature } from '../../platform/feature';
import { addDependant } from './add-dependant';
import { createInvite } from './create-invite';
import { editDependant } from './edit-dependant';
import { endLink } from './end-link';
import { getFamily } from './get-family';
import { warnGuardians } from './guardianship';
import { forgetOldInvites } from './invite-codes';
import { previewInvite } from './preview-invite';
import { redeemInvite } from './redeem-invite';

export const family: Feature = {
  endpoints: [getFamily, addDependant, editDependant, endLink, createInvite, previewInvite, redeemInvite],
  sweeps: [warnGuardians, forgetOldInvites],
};
