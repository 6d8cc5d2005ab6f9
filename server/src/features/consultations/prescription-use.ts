import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { DoctorPrescriptions } from '../../platform/database/tables';
import { notFound, Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { tellParties } from './tell-parties';
import { writePrescription } from './write-prescription';

export type PrescriptionRow = Selectable<DoctorPrescriptions>;

/** Refuses one that is revoked, or used for anything but this order. It cannot change until the transaction ends. */
export async function requireUsablePrescription(
  tx: Tx,
  prescriptionId: string,
  orderId?: string,
): Promise<void> {
  const { status, usedForOrderId } = await tx.db
    .selectFrom('doctorPrescriptions')
    .select(['status', 'usedForOrderId'])
    .where('id', '=', prescriptionId)
    .forShare()
    .executeTakeFirstOrThrow(notFound);
  if (status === 'revoked') throw new Refusal('prescription_revoked');
  if (status === 'used' && usedForOrderId !== orderId) throw new Refusal('prescription_used');
}

export function lockPrescription(tx: Tx, id: string): Promise<PrescriptionRow> {
  return tx.db
    .selectFrom('doctorPrescriptions')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** Ends the validity of a locked prescription, for good. */
export async function closePrescription(
  tx: Tx,
  services: Services,
  prescription: PrescriptionRow,
  end: { status: 'revoked' } | { status: 'used'; usedByPharmacyId: string; usedForOrderId: string | null },
): Promise<void> {
  await tx.db
    .updateTable('doctorPrescriptions')
    .set({ ...end, statusAt: tx.now })
    .where('id', '=', prescription.id)
    .execute();
  await tellParties(
    tx,
    services,
    prescription,
    end.status === 'revoked' ? { patient: 'prescription_revoked' } : {},
  );
}

/** A prescription used for an order that is then cancelled stays used, and the patient gets another. */
export async function replaceIfUsedFor(tx: Tx, services: Services, orderId: string): Promise<void> {
  const id = randomUUID();
  const original = await tx.db
    .updateTable('doctorPrescriptions')
    .set({ replacementId: id })
    .where('usedForOrderId', '=', orderId)
    .where('replacementId', 'is', null)
    .returning([
      'consultationId',
      'doctorId',
      'doctorName',
      'profileId',
      'userId',
      'lines',
      'advice',
      'issuedAt',
    ])
    .executeTakeFirst();
  if (original) await writePrescription(tx, services, { ...original, id });
}
