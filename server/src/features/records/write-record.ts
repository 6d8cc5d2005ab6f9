import type { RecordEntry, RecordFile } from '@furasira/contract/routes/records';
import { dayOf } from '@furasira/contract/rules/time';
import type { Caller } from '../../platform/caller';
import { action } from '../../platform/http/endpoint';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requireOwnFiles } from '../media/own-files';
import { requireOpenItem, requireOpenRecord } from './record-gate';
import { announceRecord, attachFiles, columnsOf, storeItem } from './store-item';

function checkDate({ now }: Tx, date: string): void {
  if (date > dayOf(now)) throw new Refusal('record_date_ahead');
}

async function checkEntry(tx: Tx, caller: Caller, entry: RecordEntry, attached: RecordFile[]): Promise<void> {
  checkDate(tx, entry.date);
  if (entry.type === 'prescription' && entry.lines.length + entry.fileRefs.length === 0)
    throw new Refusal('record_prescription_empty');
  const added = entry.fileRefs.filter((fileRef) => !attached.some((file) => file.fileRef === fileRef));
  await requireOwnFiles(tx.db, caller, added);
}

export const addItem = action('POST /profiles/:id/records', async (tx, { caller, params, body }) => {
  await requireOpenRecord(tx, caller, params.id);
  await checkEntry(tx, caller, body, []);
  return { id: await storeItem(tx, params.id, body) };
});

export const addVaccines = action('POST /profiles/:id/vaccines', async (tx, { caller, params, body }) => {
  await requireOpenRecord(tx, caller, params.id);
  checkDate(tx, body.date);
  for (const vaccineName of body.vaccineNames)
    await storeItem(tx, params.id, { type: 'vaccine', date: body.date, vaccineName, fileRefs: [] });
  return {};
});

export const editItem = action('PUT /records/:id', async (tx, { caller, params: { id }, body }) => {
  const item = await requireOpenItem(tx, caller, id);
  if (item.doctorPrescriptionId) throw new Refusal('record_from_doctor');
  await checkEntry(tx, caller, body, item.files);
  await tx.db
    .updateTable('recordItems')
    .set(columnsOf(body))
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  await tx.db.deleteFrom('recordFiles').where('itemId', '=', id).execute();
  await attachFiles(tx, id, body.fileRefs);
  await announceRecord(tx, item.profileId);
  return {};
});

export const deleteItem = action('DELETE /records/:id', async (tx, { caller, params: { id } }) => {
  const { profileId } = await requireOpenItem(tx, caller, id);
  await tx.db.deleteFrom('recordItems').where('id', '=', id).execute();
  await announceRecord(tx, profileId);
  return {};
});
