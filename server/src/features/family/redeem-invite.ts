import { isMinorAt } from '@furasira/contract/rules/time';
import { sql } from 'kysely';
import { endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { announceProfile } from './announce-profile';
import { requireRoomInFamily } from './family-head';
import { withInvite, type Invite } from './invite-codes';

interface Invitee {
  userId: string;
  /** A newcomer has none yet. */
  profile: { id: string; birthDate: string } | undefined;
}

async function lockInvitee(tx: Tx, userId: string): Promise<Invitee> {
  const { profileId } = await tx.db
    .selectFrom('users')
    .select('profileId')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const profile = await tx.db
    .selectFrom('profiles')
    .select(['id', 'birthDate', 'linkedUserId'])
    .where('id', '=', profileId)
    .forUpdate()
    .executeTakeFirst();
  if (profile?.linkedUserId) throw new Refusal('already_linked');
  return { userId, profile };
}

async function takeOver(tx: Tx, { userId, profile }: Invitee, profileId: string): Promise<void> {
  const { name, birthDate } = await tx.db
    .updateTable('profiles')
    .set({ linkedUserId: userId })
    .where('id', '=', profileId)
    .returning(['name', 'birthDate'])
    .executeTakeFirstOrThrow();
  if (profile) {
    // The same date proves the same person, and keeps an adult from becoming someone's minor.
    if (profile.birthDate !== birthDate) throw new Refusal('invite_other_person');
    await sql`select merge_profiles(${profile.id}, ${profileId})`.execute(tx.db);
  }
  await tx.db.updateTable('users').set({ profileId, name }).where('id', '=', userId).execute();
}

async function link(tx: Tx, { userId, profile }: Invitee, { inviterId, relation }: Invite): Promise<void> {
  if (!profile) throw new Refusal('invite_needs_profile');
  if (isMinorAt(profile.birthDate, tx.now)) throw new Refusal('invite_for_adult');
  await requireRoomInFamily(tx, inviterId);
  await tx.db
    .updateTable('profiles')
    .set({ ownerUserId: inviterId, linkedUserId: userId, relation })
    .where('id', '=', profile.id)
    .execute();
}

export const redeemInvite = endpoint('POST /invites/redeem', (services, { caller, body }) =>
  withInvite(services, caller, body.code, async (tx, invite) => {
    const invitee = await lockInvitee(tx, caller.userId);
    await (invite.profileId ? takeOver(tx, invitee, invite.profileId) : link(tx, invitee, invite));
    await tx.db.deleteFrom('familyInvites').where('codeHash', '=', invite.codeHash).execute();
    announceProfile(tx, { ownerUserId: invite.inviterId, linkedUserId: caller.userId });
    return {};
  }),
);
