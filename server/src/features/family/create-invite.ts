import { INVITE_CODE_LENGTH } from '@furasira/contract/rules/family';
import { DAY, shift } from '@furasira/contract/rules/time';
import type { Caller } from '../../platform/caller';
import { endpoint, type BodyOf } from '../../platform/http/endpoint';
import { randomDigits } from '../../platform/random-codes';
import type { Tx } from '../../platform/transaction';
import { requirePerk } from '../subscriptions/masks';
import { requireAdult, requireRoomInFamily } from './family-head';
import { hashInviteCode, type Invite } from './invite-codes';
import { requireDependant } from './patient-access';

async function requireInvitee(
  tx: Tx,
  caller: Caller,
  body: BodyOf<'POST /invites'>,
): Promise<Pick<Invite, 'profileId' | 'relation'>> {
  // A dependant can always be given their profile: a lapsed subscription must not shut them out of their record.
  if ('profileId' in body) return { ...body, ...(await requireDependant(tx, caller, body.profileId)) };
  await requireAdult(tx, caller);
  requirePerk(caller, 'dependants');
  await requireRoomInFamily(tx, caller.userId);
  return { ...body, profileId: null };
}

// Not an `action`, which would keep the answer, and so the code, in clear for a retry.
export const createInvite = endpoint('POST /invites', ({ transact, settings }, { caller, body }) =>
  transact(async (tx) => {
    const invitee = await requireInvitee(tx, caller, body);
    const code = randomDigits(INVITE_CODE_LENGTH);
    const secret = { codeHash: hashInviteCode(settings, code), expiresAt: shift(tx.now, DAY) };
    await tx.db
      .insertInto('familyInvites')
      .values({ ...invitee, ...secret, inviterId: caller.userId })
      .onConflict((conflict) => conflict.column('profileId').doUpdateSet(secret))
      .execute();
    return { code, expiresAt: secret.expiresAt };
  }),
);
