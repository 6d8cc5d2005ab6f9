import type { RecordEntry } from '@furasira/contract/routes/records';
import { isMinorAt } from '@furasira/contract/rules/time';
import type { Insertable } from 'kysely';
import type { RecordItems } from '../../platform/database/tables';
import type { Tx } from '../../platform/transaction';
import { disownFiles } from '../media/own-files';

export function columnsOf(entry: RecordEntry): Omit<Insertable<RecordItems>, 'profileId' | 'createdAt'> {
  return {
    type: entry.type,
    date: entry.date,
    note: entry.note ?? null,
    title: entry.type === 'vaccine' ? null : (entry.title ?? null),
    vaccineName: entry.type === 'vaccine' ? entry.vaccineName : null,
    lines: JSON.stringify(entry.type === 'prescription' ? entry.lines : []),
  };
}

export async function attachFiles(tx: Tx, itemId: string, fileRefs: string[]): Promise<void> {
  if (fileRefs.length === 0) return;
  await disownFiles(tx.db, fileRefs);
  await tx.db
    .insertInto('recordFiles')
    .values([...new Set(fileRefs)].map((fileRef, position) => ({ itemId, fileRef, position })))
    .execute();
}

export async function announceRecord(tx: Tx, profileId: string): Promise<void> {
  const { birthDate, ownerUserId, linkedUserId, relation } = await tx.db
    .selectFrom('profiles')
    .select(['birthDate', 'ownerUserId', 'linkedUserId', 'relation'])
    .where('id', '=', profileId)
    .executeTakeFirstOrThrow();
  if (linkedUserId) tx.announce('records', `user:${linkedUserId}`);
  if (relation === 'self' || isMinorAt(birthDate, tx.now)) tx.announce('records', `user:${ownerUserId}`);
}

export async function storeItem(
  tx: Tx,
  profileId: string,
  entry: RecordEntry,
  doctorPrescriptionId?: string,
): Promise<string> {
  const { id } = await tx.db
    .insertInto('recordItems')
    .values({ ...columnsOf(entry), profileId, doctorPrescriptionId, createdAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await attachFiles(tx, id, entry.fileRefs);
  await announceRecord(tx, profileId);
  return id;
}
