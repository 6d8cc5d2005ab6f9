import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { closePrescription } from '../consultations/prescription-use';
import { readOwnPrescription } from '../consultations/read-prescription';
import { cancelOrders, lockWithOpenOrders } from './open-orders';

export const revokePrescription = action(
  'POST /doctor-prescriptions/:id/revoke',
  async (tx, { caller, params, services }) => {
    const { id } = await readOwnPrescription(tx, caller, params.id);
    const { prescription, orders } = await lockWithOpenOrders(tx, id);
    if (prescription.status === 'used') throw new Refusal('prescription_used');
    if (prescription.status === 'valid') {
      await closePrescription(tx, services, prescription, { status: 'revoked' });
      await cancelOrders(tx, services, orders);
    }
    return readOwnPrescription(tx, caller, id);
  },
);
