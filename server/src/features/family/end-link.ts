import { action } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { announceProfile } from './announce-profile';
import { requireAdult } from './family-head';

/** Leaves a linked profile, with its record, to the person who signs in to it. */
export async function releaseProfile(
  tx: Tx,
  profile: { id: string; ownerUserId: string; linkedUserId: string },
): Promise<void> {
  await tx.db
    .updateTable('profiles')
    .set({ ownerUserId: profile.linkedUserId, linkedUserId: null, relation: 'self', guardianNoticeAt: null })
    .where('id', '=', profile.id)
    .execute();
  announceProfile(tx, profile);
}

export const endLink = action('POST /family/:id/unlink', async (tx, { caller, params }) => {
  const profile = await tx.db
    .selectFrom('profiles')
    .select(['id', 'ownerUserId', 'linkedUserId'])
    .where('id', '=', params.id)
    .where((eb) => eb.or({ ownerUserId: caller.userId, linkedUserId: caller.userId }))
    .where('linkedUserId', 'is not', null)
    .$narrowType<{ linkedUserId: string }>()
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  await requireAdult(tx, caller);
  await releaseProfile(tx, profile);
  return {};
});
