import type { RecordItem } from '@furasira/contract/routes/records';
import { ADULT_AGE, dayOf } from '@furasira/contract/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../../platform/caller';
import type { DB } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';

export type Reading = Pick<Tx, 'db' | 'now'>;

/** The one gate: a record opens to its own person, and to their guardian until they come of age. */
export function openProfiles(
  { db, now }: Reading,
  caller: Caller,
): SelectQueryBuilder<DB, 'profiles', { id: string }> {
  const lastAdultBirthDate = sql<string>`${dayOf(now)}::date - make_interval(years => ${ADULT_AGE})`;
  return db
    .selectFrom('profiles')
    .select('profiles.id')
    .where((eb) =>
      eb('profiles.id', '=', caller.profileId).or(
        eb('ownerUserId', '=', caller.userId).and('birthDate', '>', lastAdultBirthDate),
      ),
    );
}

export async function requireOpenRecord(reading: Reading, caller: Caller, profileId: string): Promise<void> {
  await openProfiles(reading, caller).where('profiles.id', '=', profileId).executeTakeFirstOrThrow(notFound);
}

export function openItems(
  reading: Reading,
  caller: Caller,
): SelectQueryBuilder<DB, 'recordItems', RecordItem> {
  return reading.db
    .selectFrom('recordItems')
    .select([
      'id',
      'profileId',
      'type',
      'title',
      'date',
      'note',
      'vaccineName',
      'lines',
      'doctorPrescriptionId',
    ])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('recordFiles')
          .innerJoin('media', 'media.id', 'recordFiles.fileRef')
          .select(['fileRef', 'kind'])
          .whereRef('itemId', '=', 'recordItems.id')
          .orderBy('position'),
      ).as('files'),
    )
    .where('profileId', 'in', openProfiles(reading, caller))
    .$narrowType<Pick<RecordItem, 'lines'>>();
}

export function requireOpenItem(reading: Reading, caller: Caller, id: string): Promise<RecordItem> {
  return openItems(reading, caller).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export async function maySeeRecordFile(reading: Reading, caller: Caller, fileRef: string): Promise<boolean> {
  const attached = await reading.db
    .selectFrom('recordFiles')
    .innerJoin('recordItems', 'recordItems.id', 'recordFiles.itemId')
    .select('itemId')
    .where('fileRef', '=', fileRef)
    .where('profileId', 'in', openProfiles(reading, caller))
    .executeTakeFirst();
  return attached !== undefined;
}
