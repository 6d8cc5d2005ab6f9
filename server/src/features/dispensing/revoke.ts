import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { readOwnPrescription } from '../consultations/read-prescription';
import { endPrescription, lockWithOpenOrders } from './end-prescription';

export const revokePrescription = action(
  'POST /doctor-prescriptions/:id/revoke',
  async (tx, { caller, params, services }) => {
    const { id } = await readOwnPrescription(tx, caller, params.id);
    const { prescription, orders } = await lockWithOpenOrders(tx, id);
    if (prescription.status === 'used') throw new Refusal('prescription_used');
    if (prescription.status === 'valid')
      await endPrescription(tx, services, { prescription, orders }, { status: 'revoked' });
    return readOwnPrescription(tx, caller, id);
  },
);
