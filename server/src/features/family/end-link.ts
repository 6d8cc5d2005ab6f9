import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import { action } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { announceProfile } from './announce-profile';
import { requireAdult } from './family-head';

interface LinkedProfile {
  id: string;
  birthDate: string;
  ownerUserId: string;
  linkedUserId: string;
}

/** Locks the profiles that link a user to another, from either side. */
export function linksOf(tx: Tx, userId: string): SelectQueryBuilder<DB, 'profiles', LinkedProfile> {
  return tx.db
    .selectFrom('profiles')
    .select(['id', 'birthDate', 'ownerUserId', 'linkedUserId'])
    .where((eb) => eb.or({ ownerUserId: userId, linkedUserId: userId }))
    .where('linkedUserId', 'is not', null)
    .$narrowType<{ linkedUserId: string }>()
    .forUpdate();
}

/** Leaves a linked profile, with its record, to the person who signs in to it. */
export async function releaseProfile(tx: Tx, { id, linkedUserId }: LinkedProfile): Promise<void> {
  await tx.db
    .updateTable('profiles')
    .set({ ownerUserId: linkedUserId, linkedUserId: null, relation: 'self', guardianNoticeAt: null })
    .where('id', '=', id)
    .execute();
}

export const endLink = action('POST /family/:id/unlink', async (tx, { caller, params }) => {
  const profile = await linksOf(tx, caller.userId)
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  await requireAdult(tx, caller);
  await releaseProfile(tx, profile);
  announceProfile(tx, profile);
  return {};
});
