import { DAY, shift } from '@furasira/contract/rules/time';
import { addConsultation, addDoctor, addSlot, PRESCRIBED_LINES } from '../../support/consultations';
import { TEST_START, type TestServer, type TestUser } from '../../support/server';
import { addProvider, addVisit } from '../../support/wellness';
import { common, DOCTOR, ownChange, owned, ownView, PATIENT, PHARMACY, type Rows } from './row';
import { aDoctorPrescription, TODAY } from './scenes';

const PROVIDER = ['provider'] as const;
const PRACTITIONERS = ['doctor', 'provider'] as const;
const IN_CONSULTATION = ['patient', 'doctor'] as const;
const IN_VISIT = ['patient', 'provider'] as const;
const FRIDAY = '2027-04-16';

const aConsultation = (status: 'booked' | 'waiting' | 'live') => async (server: TestServer) => {
  const patient = await server.addUser();
  return { patient, ...(await addConsultation(server, patient, { status })) };
};

async function aFreeDoctor(server: TestServer) {
  const doctor = await addDoctor(server);
  await doctor.call('PATCH /practice', { body: { onCall: true } });
  return { params: { id: doctor.userId }, slotId: (await addSlot(server, doctor)).id };
}

async function aFreeProvider(server: TestServer) {
  const { provider, slotId } = await addProvider(server);
  return { params: { id: provider.userId }, slotId };
}

async function aSlotOnFriday(server: TestServer, practitioner: TestUser) {
  const mode = (await practitioner.call('GET /me')).role === 'doctor' ? 'video' : 'wellness';
  await addSlot(server, practitioner, { mode, inMinutes: 2 * 24 * 60 });
  const watch = () => practitioner.call('GET /practice/slots', { query: { day: FRIDAY } });
  return { mode, watch, secret: FRIDAY };
}

async function aPractice(_server: TestServer, practitioner: TestUser) {
  await practitioner.call('PATCH /practice', { body: { place: 'Clinique du Fleuve' } });
  return { secret: 'Clinique du Fleuve', watch: () => practitioner.call('GET /practice') };
}

async function aVisit(server: TestServer) {
  const patient = await server.addUser();
  return { patient, ...(await addVisit(server, patient)) };
}

async function aVisitUnderWay(server: TestServer) {
  const visit = await aVisit(server);
  await visit.provider.call('POST /visits/:id/confirm', { params: visit.params });
  await server.db.updateTable('slots').set({ startsAt: TEST_START }).where('id', '=', visit.slotId).execute();
  return visit;
}

async function aThread(server: TestServer) {
  const [patient, doctor] = await Promise.all([server.addUser({ tier: 'premium' }), addDoctor(server)]);
  const { id } = await patient.call('POST /threads', { body: { doctorId: doctor.userId } });
  await patient.call('POST /threads/:id/messages', { params: { id }, body: { body: 'Bonjour docteur' } });
  return { patient, doctor, params: { id } };
}

const booking = ({ slotId }: { slotId: string }, { profileId }: TestUser) => ({
  body: { slotId, profileId },
});

export const careRows: Rows = {
  'GET /practice': ownView(PRACTITIONERS, aPractice),
  'PATCH /practice': ownChange(PRACTITIONERS, aPractice, { body: { place: 'Hamdallaye' } }),
  'GET /practice/days': ownView(PRACTITIONERS, aSlotOnFriday),
  'GET /practice/slots': ownView(PRACTITIONERS, aSlotOnFriday, { query: { day: FRIDAY } }),
  'POST /practice/slots': ownChange(PRACTITIONERS, aSlotOnFriday, ({ mode }) => ({
    body: {
      modes: [mode],
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      periods: [{ from: 840, to: 900 }],
      slotMinutes: 30,
      weeks: 1,
    },
  })),
  'DELETE /practice/slots': ownChange(PRACTITIONERS, aSlotOnFriday, {
    query: { from: TEST_START.toISOString(), to: shift(TEST_START, 3 * DAY).toISOString() },
  }),
  'GET /practitioners/:id/slots': common(PATIENT, aFreeDoctor, { query: { mode: 'video' } }),
  'GET /slots/earliest': common(PATIENT),

  'GET /doctors': common(PATIENT),
  'GET /doctors/:id': common(PATIENT, aFreeDoctor),
  'POST /consultations': owned(PATIENT, aFreeDoctor, booking),
  'GET /consultations': ownView(PATIENT, aConsultation('booked')),
  'GET /agenda': ownView(DOCTOR, aConsultation('booked'), { query: { day: TODAY } }),
  'GET /agenda/days': ownView(DOCTOR, aConsultation('booked'), { secret: TODAY }),
  'GET /consultations/:id': owned(IN_CONSULTATION, aConsultation('booked')),
  'POST /consultations/:id/cancel': owned(IN_CONSULTATION, aConsultation('booked')),
  'POST /consultations/:id/wait': owned(PATIENT, aConsultation('booked')),
  'POST /consultations/:id/start': owned(DOCTOR, aConsultation('waiting')),
  'POST /consultations/:id/finish': owned(DOCTOR, aConsultation('live')),
  'POST /consultations/:id/prescription': owned(DOCTOR, aConsultation('live'), {
    body: { lines: PRESCRIBED_LINES },
  }),
  'GET /doctor-prescriptions/:id': owned(IN_CONSULTATION, aDoctorPrescription),
  'POST /doctor-prescriptions/:id/revoke': owned(DOCTOR, aDoctorPrescription),
  'POST /doctor-prescriptions/verify': common(PHARMACY, aDoctorPrescription, ({ code }) => ({
    body: { code },
  })),

  'GET /emergency': common(PATIENT),
  'POST /emergency/thread': common(PATIENT, aFreeDoctor),
  'POST /threads': common(PATIENT, aFreeDoctor, ({ params }) => ({ body: { doctorId: params.id } })),
  'GET /threads': ownView(IN_CONSULTATION, aThread),
  'GET /threads/:id': owned(IN_CONSULTATION, aThread),
  'POST /threads/:id/read': owned(IN_CONSULTATION, aThread),
  'GET /threads/:id/messages': owned(IN_CONSULTATION, aThread),
  'POST /threads/:id/messages': owned(IN_CONSULTATION, aThread, { body: { body: 'Merci' } }),

  'GET /providers': common(PATIENT),
  'GET /providers/:id': common(PATIENT, aFreeProvider),
  'POST /visits': owned(PATIENT, aFreeProvider, booking),
  'GET /visits': ownView(IN_VISIT, aVisit),
  'GET /visits/:id': owned(IN_VISIT, aVisit),
  'POST /visits/:id/confirm': owned(PROVIDER, aVisit),
  'POST /visits/:id/finish': owned(PROVIDER, aVisitUnderWay),
  'POST /visits/:id/cancel': owned(IN_VISIT, aVisit),
};
