import { OPEN_CONSULTATION_STATUSES } from '@furasira/contract/rules/consultations';
import { MODES_BY_ROLE } from '@furasira/contract/rules/slots';
import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requirePatient } from '../family/patient-access';
import { takeSlot } from '../slots/take-slot';
import { readConsultation } from './read-consultation';
import { tellParties } from './tell-parties';

// Booking is free, so without a cap one account could fill every agenda.
const MOST_OPEN_CONSULTATIONS = 10;

async function requireRoomForAnother(tx: Tx, userId: string): Promise<void> {
  await tx.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const open = await tx.db
    .selectFrom('consultations')
    .select('id')
    .where('userId', '=', userId)
    .where('status', 'in', OPEN_CONSULTATION_STATUSES)
    .execute();
  if (open.length >= MOST_OPEN_CONSULTATIONS)
    throw new Refusal('too_many_consultations', { limit: MOST_OPEN_CONSULTATIONS });
}

export const bookConsultation = action('POST /consultations', async (tx, { caller, body, services }) => {
  await requirePatient(tx.db, caller, body.profileId);
  await requireRoomForAnother(tx, caller.userId);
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
