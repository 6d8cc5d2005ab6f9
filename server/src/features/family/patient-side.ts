import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';

/** A booking concerns its patient, and whoever made it for as long as the patient is in their family. */
export function isOnPatientSide(
  table: 'consultations' | 'doctorPrescriptions' | 'visits',
  { userId, profileId }: Pick<Caller, 'userId' | 'profileId'>,
): RawBuilder<boolean> {
  const row = sql.table(table);
  return sql`(${row}.profile_id = ${profileId} or (${row}.user_id = ${userId} and exists (
    select from profiles as held where held.id = ${row}.profile_id and held.owner_user_id = ${userId}
  )))`;
}

/** The users for whom `isOnPatientSide` holds. */
export async function patientSideOf(
  db: Db,
  booking: { profileId: string; userId: string | null },
): Promise<string[]> {
  const { ownerUserId, linkedUserId, relation } = await db
    .selectFrom('profiles')
    .select(['ownerUserId', 'linkedUserId', 'relation'])
    .where('id', '=', booking.profileId)
    .executeTakeFirstOrThrow();
  const concernsOwner = relation === 'self' || ownerUserId === booking.userId;
  return [linkedUserId, concernsOwner ? ownerUserId : null].filter((userId) => userId !== null);
}
