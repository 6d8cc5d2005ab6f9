import { cleanVerifyCode } from '@furasira/contract/rules/consultations';
import { pharmacyOf } from '../../platform/caller';
import { action, type BodyOf } from '../../platform/http/endpoint';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { readPrescription } from '../consultations/read-prescription';
import { endPrescription, lockWithOpenOrders } from './end-prescription';

async function findPresented(
  { db }: Tx,
  pharmacyId: string,
  shown: BodyOf<'POST /doctor-prescriptions/verify'>,
): Promise<string> {
  if ('code' in shown) {
    const { id } = await db
      .selectFrom('doctorPrescriptions')
      .select('id')
      .where('verifyCode', '=', cleanVerifyCode(shown.code))
      .executeTakeFirstOrThrow(() => new Refusal('prescription_code_unknown'));
    return id;
  }
  const order = await db
    .selectFrom('orders')
    .select('doctorPrescriptionId')
    .where((eb) => eb.and({ id: shown.orderId, pharmacyId }))
    .where('paidAt', 'is not', null)
    .executeTakeFirst();
  if (!order?.doctorPrescriptionId) throw notFound();
  return order.doctorPrescriptionId;
}

export const verifyPrescription = action(
  'POST /doctor-prescriptions/verify',
  async (tx, { caller, body, services }) => {
    const pharmacyId = pharmacyOf(caller);
    const { prescription, orders } = await lockWithOpenOrders(tx, await findPresented(tx, pharmacyId, body));
    const asFound = await readPrescription(tx.db.selectFrom('doctorPrescriptions'), prescription.id);
    if (prescription.status !== 'valid') {
      const usedHere = prescription.usedByPharmacyId === pharmacyId;
      return { ...asFound, usedHere, orderId: usedHere ? prescription.usedForOrderId : null };
    }

    const served = orders.find((order) =>
      'orderId' in body ? order.id === body.orderId : order.pharmacyId === pharmacyId && order.paidAt,
    );
    if ('orderId' in body && !served) throw new Refusal('order_cancelled');

    const orderId = served?.id ?? null;
    const use = { status: 'used', usedByPharmacyId: pharmacyId, usedForOrderId: orderId } as const;
    await endPrescription(tx, services, { prescription, orders }, use);
    tx.announce('orders', `pharmacy:${pharmacyId}`);
    return { ...asFound, usedHere: true, orderId };
  },
);
