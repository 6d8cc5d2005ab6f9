import type { RequestOf } from '@furasira/contract/api';
import { addDoctor, addSlot } from '@furasira/test/consultations';
import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';
import { enrolPractitioner } from './practitioners';

const server = useServer();

const MORNINGS: RequestOf<'POST /practice/slots'>['body'] = {
  modes: ['video', 'in_person'],
  weekdays: [3, 4],
  periods: [{ from: 8 * 60, to: 12 * 60 }],
  slotMinutes: 60,
  weeks: 2,
};

const book = (patient: TestUser, slotId: string) =>
  patient.attempt('POST /consultations', { body: { slotId, profileId: patient.profileId } });
const earliest = async (patient: TestUser, { userId }: TestUser) =>
  (await patient.call('GET /slots/earliest', { query: { practitionerId: userId } })).slot;

test('a weekly pattern is published from now on, and publishing it again adds nothing', async () => {
  const [doctor, patient] = await Promise.all([addDoctor(server), server.addUser()]);
  expect(await doctor.call('POST /practice/slots', { body: MORNINGS })).toEqual({ published: 14 });
  expect(await doctor.call('POST /practice/slots', { body: MORNINGS })).toEqual({ published: 0 });

  const { days, items } = await patient.call('GET /practitioners/:id/slots', {
    params: { id: doctor.userId },
    query: { mode: 'video' },
  });
  expect(days).toEqual(['2027-04-14', '2027-04-15', '2027-04-21', '2027-04-22']);
  expect(items.map(({ startsAt }) => startsAt)).toEqual([
    '2027-04-14T10:00:00.000Z',
    '2027-04-14T11:00:00.000Z',
  ]);
});

test('of 20 parallel bookings of a slot one wins, and the next slot is proposed to the others', async () => {
  const doctor = await addDoctor(server);
  await doctor.call('POST /practice/slots', { body: MORNINGS });
  const patients = await Promise.all(Array.from({ length: 20 }, () => server.addUser()));
  const { id } = (await earliest(patients[0]!, doctor))!;

  const outcomes = await Promise.all(patients.map((patient) => book(patient, id)));
  expect(outcomes.map(({ error }) => error ?? 'booked').sort()).toEqual([
    'booked',
    ...Array(19).fill('slot_taken'),
  ]);
  expect(await earliest(patients[0]!, doctor)).toMatchObject({ startsAt: '2027-04-14T11:00:00.000Z' });
});

test('a practitioner has one booking at a time across modes, whatever writes to the table', async () => {
  const [doctor, first, second] = await Promise.all([addDoctor(server), server.addUser(), server.addUser()]);
  const video = await addSlot(server, doctor);
  const inPerson = await addSlot(server, doctor, { mode: 'in_person', inMinutes: 35 });

  const outcomes = await Promise.all([book(first, video.id), book(second, inPerson.id)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 409]);
  await expect(
    server.db
      .updateTable('slots')
      .set({ bookedBy: first.profileId })
      .where('practitionerId', '=', doctor.userId)
      .execute(),
  ).rejects.toThrow('one_booking_at_a_time');
});

test('clearing a day keeps its bookings, and touches no one else’s slots', async () => {
  const [doctor, colleague, patient] = await Promise.all([
    addDoctor(server),
    addDoctor(server),
    server.addUser(),
  ]);
  for (const each of [doctor, colleague]) await each.call('POST /practice/slots', { body: MORNINGS });
  await book(patient, (await earliest(patient, doctor))!.id);
  const removedSlot = (await earliest(patient, doctor))!;

  await doctor.call('DELETE /practice/slots', {
    query: { from: '2027-04-14T00:00:00Z', to: '2027-04-15T00:00:00Z' },
  });
  const today = async (who: TestUser) =>
    (await who.call('GET /practice/slots', { query: { day: '2027-04-14' } })).items;
  expect(await today(doctor)).toMatchObject([{ modes: ['video'], booked: true }]);
  expect(await today(colleague)).toMatchObject(
    Array(2).fill({ modes: ['video', 'in_person'], booked: false }),
  );
  expect((await book(patient, removedSlot.id)).error).toBe('slot_taken');
});

test('each role keeps to its own modes and switches', async () => {
  const [provider, patient] = await Promise.all([server.addUser({ role: 'provider' }), server.addUser()]);
  await server.services.transact((tx) =>
    enrolPractitioner(tx, { userId: provider.userId, specialty: 'massage', place: 'Niaréla' }),
  );
  const publish = (who: TestUser, changes: Partial<typeof MORNINGS>) =>
    who.attempt('POST /practice/slots', { body: { ...MORNINGS, ...changes } });

  expect((await publish(patient, {})).status).toBe(403);
  expect((await publish(provider, {})).status).toBe(403);
  expect((await provider.attempt('PATCH /practice', { body: { onCall: true } })).status).toBe(403);
  expect((await provider.attempt('PATCH /practice', { body: { specialty: 'cardiology' } })).status).toBe(403);
  expect((await publish(provider, { modes: ['wellness'], periods: [{ from: 600, to: 540 }] })).error).toBe(
    'period_too_short',
  );

  await publish(provider, { modes: ['wellness'] });
  expect((await book(patient, (await earliest(patient, provider))!.id)).error).toBe('slot_taken');
});

test('a slot whose time has come cannot be booked', async () => {
  const [doctor, patient] = await Promise.all([addDoctor(server), server.addUser()]);
  const { id } = await addSlot(server, doctor, { inMinutes: -1 });
  expect(await earliest(patient, doctor)).toBeNull();
  expect((await book(patient, id)).error).toBe('slot_taken');
});
