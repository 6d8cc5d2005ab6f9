import type { RecordItem } from '@furasira/contract/routes/records';
import { dayOf } from '@furasira/contract/rules/time';
import type { Caller } from '../../platform/caller';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requireOpenItem, type Reading } from './record-gate';
import { storeItem } from './store-item';

interface FiledPrescription extends Pick<RecordItem, 'profileId' | 'lines'> {
  /** Its photos. */
  fileRefs: string[];
  doctorPrescriptionId?: string | undefined;
}

/** Files a prescription under today's date. Filing gives the sender no access to the record. */
export function filePrescription(
  tx: Tx,
  { profileId, fileRefs, lines, doctorPrescriptionId }: FiledPrescription,
): Promise<string> {
  return storeItem(
    tx,
    profileId,
    { type: 'prescription', date: dayOf(tx.now), fileRefs, lines },
    doctorPrescriptionId,
  );
}

export async function readFiledPrescription(
  reading: Reading,
  caller: Caller,
  recordItemId: string,
): Promise<FiledPrescription> {
  const { type, profileId, lines, files, doctorPrescriptionId } = await requireOpenItem(
    reading,
    caller,
    recordItemId,
  );
  if (type !== 'prescription') throw notFound();
  return {
    profileId,
    lines,
    fileRefs: files.filter(({ kind }) => kind === 'photo').map(({ fileRef }) => fileRef),
    doctorPrescriptionId: doctorPrescriptionId ?? undefined,
  };
}
