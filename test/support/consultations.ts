import type { SlotMode, Specialty } from '@furasira/contract/rules/slots';
import { MINUTE, shift } from '@furasira/contract/rules/time';
import { enrolPractitioner } from '@furasira/server/features/slots/practitioners';
import type { TestServer, TestUser } from './server';

export const PRESCRIBED_LINES = [
  { name: 'Amoxicilline', dose: '500 mg', qty: 2 },
  { name: 'Paracétamol', dose: '500 mg', qty: 1 },
];

/** A signed-in doctor with no slots. */
export async function addDoctor(
  server: TestServer,
  name = 'Salif Bagayoko',
  specialty: Specialty = 'general',
) {
  const doctor = await server.addUser({ role: 'doctor', name });
  await server.services.transact((tx) =>
    enrolPractitioner(tx, { userId: doctor.userId, specialty, place: 'Cabinet des Baobabs, Sogoniko' }),
  );
  return doctor;
}

/** A half-hour slot, by default near enough for its waiting room to be open. */
export function addSlot(
  server: TestServer,
  practitioner: TestUser,
  { inMinutes = 20, mode = 'video' as SlotMode } = {},
) {
  const startsAt = shift(server.clock.now(), inMinutes * MINUTE);
  return server.db
    .insertInto('slots')
    .values({ practitionerId: practitioner.userId, mode, startsAt, endsAt: shift(startsAt, 30 * MINUTE) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A consultation with a new doctor, taken as far as `status`. */
export async function addConsultation(
  server: TestServer,
  patient: TestUser,
  {
    status = 'booked',
    profileId = patient.profileId,
    ...slot
  }: { status?: 'booked' | 'waiting' | 'live'; profileId?: string; inMinutes?: number; mode?: SlotMode } = {},
) {
  const doctor = await addDoctor(server);
  const { id: slotId } = await addSlot(server, doctor, slot);
  const consultation = await patient.call('POST /consultations', {
    body: { slotId, profileId, reason: 'Fièvre et toux depuis trois jours' },
  });
  const params = { id: consultation.id };
  if (status !== 'booked') await patient.call('POST /consultations/:id/wait', { params });
  if (status === 'live') await doctor.call('POST /consultations/:id/start', { params });
  return { doctor, params, slotId, callId: consultation.callId };
}

export async function addDoctorPrescription(
  server: TestServer,
  patient: TestUser,
  { lines = PRESCRIBED_LINES, profileId = patient.profileId } = {},
) {
  const { doctor, params } = await addConsultation(server, patient, { status: 'live', profileId });
  const prescription = await doctor.call('POST /consultations/:id/prescription', {
    params,
    body: { lines, advice: 'Matin et soir, après le repas.' },
  });
  return { doctor, prescription, consultationId: params.id };
}
