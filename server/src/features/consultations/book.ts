import { MODES_BY_ROLE } from '@furasira/contract/rules/slots';
import { action } from '../../platform/http/endpoint';
import { requirePatient } from '../family/patient-access';
import { requireRoomToBook } from '../slots/booking-cap';
import { takeSlot } from '../slots/take-slot';
import { readConsultation } from './read-consultation';
import { tellParties } from './tell-parties';

export const bookConsultation = action('POST /consultations', async (tx, { caller, body, services }) => {
  await requirePatient(tx.db, caller, body.profileId);
  await requireRoomToBook(tx, caller.userId, 'consultations');
  const { practitionerId, mode, startsAt, endsAt } = await takeSlot(tx, {
    ...body,
    modes: MODES_BY_ROLE.doctor,
  });
  const consultation = await tx.db
    .insertInto('consultations')
    .values({
      ...body,
      mode,
      startsAt,
      endsAt,
      doctorId: practitionerId,
      userId: caller.userId,
      statusAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tellParties(tx, services, consultation, { doctor: 'consultation_booked' });
  return readConsultation(tx.db, caller, consultation.id, tx.now);
});
