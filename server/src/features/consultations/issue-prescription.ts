import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { filePrescription } from '../records/file-prescription';
import { lockConsultation, moveConsultation } from './move-consultation';
import { readConsultation } from './read-consultation';
import { readOwnPrescription } from './read-prescription';
import { writePrescription } from './write-prescription';

/** It ends the consultation, if the doctor has not already. */
export const issuePrescription = action(
  'POST /consultations/:id/prescription',
  async (tx, { caller, params, body, services }) => {
    const consultation = await lockConsultation(tx, caller, params.id);
    const { doctor, prescription, status } = await readConsultation(tx.db, caller, params.id, tx.now);
    if (status !== 'live' && status !== 'done') throw new Refusal('consultation_not_held');
    if (prescription && prescription.status !== 'revoked') throw new Refusal('prescription_already_issued');

    const { profileId, userId } = consultation;
    const id = await writePrescription(tx, services, {
      ...body,
      profileId,
      userId,
      consultationId: consultation.id,
      doctorId: doctor.id,
      doctorName: doctor.name,
      issuedAt: tx.now,
    });
    await filePrescription(tx, { profileId, fileRefs: [], lines: body.lines, doctorPrescriptionId: id });
    if (status === 'live') await moveConsultation(tx, services, consultation, { status: 'done' });
    return readOwnPrescription(tx, caller, id);
  },
);
