import {
  addConsultation,
  addDoctor,
  addDoctorPrescription,
  addSlot,
  PRESCRIBED_LINES,
} from '@furasira/test/consultations';
import type { TestUser } from '@furasira/test/server';
import { listen } from '@furasira/test/sockets';
import { useServer } from '@furasira/test/use-server';
import { describe, expect, test } from 'vitest';
import { retirePractitioner } from './retire-practitioner';

const told = async (user: TestUser) => (await user.call('GET /notifications')).items.map(({ kind }) => kind);
const body = { lines: PRESCRIBED_LINES };

describe('a consultation', () => {
  const server = useServer();

  test('doctors are listed by who can be seen soonest, and found by name or specialty', async () => {
    const patient = await server.addUser();
    const later = await addDoctor(server, 'Aïssata Bâ', 'dermatology');
    const sooner = await addDoctor(server, 'Zoumana Bâ', 'dermatology');
    await addDoctor(server, 'Abdou Yattara', 'dermatology');
    await addSlot(server, later, { inMinutes: 90 });
    await addSlot(server, sooner, { mode: 'in_person' });

    expect((await patient.call('GET /doctors', { query: { specialty: 'dermatology' } })).items).toMatchObject(
      [
        { name: 'Zoumana Bâ', modes: ['in_person'], byName: false },
        { name: 'Aïssata Bâ', modes: ['video'] },
        { name: 'Abdou Yattara', modes: [], nextSlotAt: null },
      ],
    );
    expect((await patient.call('GET /doctors', { query: { q: 'DR aissata' } })).items).toMatchObject([
      { id: later.userId, byName: true },
    ]);
    expect((await patient.call('GET /doctors', { query: { q: 'personne' } })).items).toEqual([]);
    expect((await patient.attempt('GET /doctors/:id', { params: { id: patient.userId } })).status).toBe(404);
  });

  test('is booked for a dependant, and its doctor sees only a name, an age and the reason', async () => {
    const [mother, stranger, colleague] = await Promise.all([
      server.addUser({ tier: 'freemium' }),
      server.addUser(),
      addDoctor(server),
    ]);
    const { profileId } = await mother.call('POST /family', {
      body: { name: 'Bintou', birthDate: '2021-09-01', relation: 'child' },
    });
    const { doctor, params } = await addConsultation(server, mother, { profileId, status: 'waiting' });

    const [seen] = (await doctor.call('GET /agenda', { query: { day: '2027-04-14' } })).items;
    expect(seen).toMatchObject({ status: 'waiting', reason: 'Fièvre et toux depuis trois jours' });
    expect(seen!.patient).toEqual({ name: 'Bintou', age: 5 });
    expect(JSON.stringify(seen)).not.toContain(profileId);
    expect(await told(doctor)).toEqual(['patient_waiting', 'consultation_booked']);

    expect((await server.nobody.attempt('GET /consultations/:id', { params })).status).toBe(401);
    expect((await mother.attempt('POST /consultations/:id/start', { params })).status).toBe(403);
    for (const other of [stranger, colleague]) {
      expect((await other.attempt('GET /consultations/:id', { params })).status).toBe(404);
      expect((await other.attempt('POST /consultations/:id/cancel', { params })).status).toBe(404);
    }
    await expect(addConsultation(server, stranger, { profileId })).rejects.toThrow('not_found');
  });

  test('frees its slot when cancelled, and a repeated cancel does not free the next patient’s', async () => {
    const [first, second] = await Promise.all([server.addUser(), server.addUser()]);
    const { doctor, params, slotId } = await addConsultation(server, first);
    const book = (patient: TestUser) =>
      patient.attempt('POST /consultations', { body: { slotId, profileId: patient.profileId } });

    expect(await doctor.call('POST /consultations/:id/cancel', { params })).toMatchObject({
      cancellation: 'by_doctor',
    });
    expect((await book(second)).status).toBe(200);
    await first.call('POST /consultations/:id/cancel', { params });
    expect((await book(first)).error).toBe('slot_taken');
    expect(await told(first)).toEqual(['consultation_cancelled']);
    expect((await first.attempt('POST /consultations/:id/wait', { params })).error).toBe('already_changed');
  });

  test('cannot be entered long before its time, nor prescribed for before it begins', async () => {
    const patient = await server.addUser();
    const { doctor, params } = await addConsultation(server, patient, { inMinutes: 45 });
    expect((await patient.attempt('POST /consultations/:id/wait', { params })).error).toBe(
      'consultation_too_early',
    );
    expect((await doctor.attempt('POST /consultations/:id/start', { params })).error).toBe(
      'consultation_too_early',
    );
    expect((await doctor.attempt('POST /consultations/:id/prescription', { params, body })).error).toBe(
      'consultation_not_held',
    );
  });

  test('one account holds at most ten, even when it asks for them all at once', async () => {
    const [doctor, patient] = await Promise.all([addDoctor(server), server.addUser()]);
    const slots = await Promise.all(
      Array.from({ length: 12 }, (_, hour) => addSlot(server, doctor, { inMinutes: 60 * (hour + 1) })),
    );
    const outcomes = await Promise.all(
      slots.map(({ id }) =>
        patient.attempt('POST /consultations', { body: { slotId: id, profileId: patient.profileId } }),
      ),
    );
    expect(outcomes.flatMap(({ error }) => error ?? [])).toEqual(Array(2).fill('too_many_consultations'));
    expect((await patient.call('GET /consultations')).items).toHaveLength(10);
  });

  test('ends with one prescription, which arrives live and is filed in the record', async () => {
    const patient = await server.addUser();
    const { doctor, params } = await addConsultation(server, patient, { status: 'live', mode: 'in_person' });
    const phone = await listen(patient);

    const outcomes = await Promise.all(
      [1, 2].map(() => doctor.attempt('POST /consultations/:id/prescription', { params, body })),
    );
    expect(outcomes.map(({ error }) => error ?? 'issued').sort()).toEqual([
      'issued',
      'prescription_already_issued',
    ]);
    await expect.poll(phone.topics).toContain('consultations');

    const { status, prescription } = await patient.call('GET /consultations/:id', { params });
    expect(status).toBe('done');
    expect(
      (await patient.call('GET /profiles/:id/records', { params: { id: patient.profileId } })).items,
    ).toMatchObject([{ doctorPrescriptionId: prescription!.id, lines: PRESCRIBED_LINES }]);
  });

  test('a guardian opens the prescription that a minor got alone, and never an adult relative’s', async () => {
    const guardian = await server.addUser();
    const statusFor = async (birthDate: string) => {
      const relative = await server.addUser({ birthDate });
      await server.db
        .updateTable('profiles')
        .set({ ownerUserId: guardian.userId, linkedUserId: relative.userId, relation: 'child' })
        .where('id', '=', relative.profileId)
        .execute();
      const { prescription } = await addDoctorPrescription(server, relative);
      return (await guardian.attempt('GET /doctor-prescriptions/:id', { params: prescription })).status;
    };
    expect([await statusFor('2012-01-01'), await statusFor('2009-04-14')]).toEqual([200, 404]);
  });

  test('is cancelled when its doctor retires', async () => {
    const patient = await server.addUser();
    const { doctor, params } = await addConsultation(server, patient);
    await server.services.transact((tx) =>
      retirePractitioner(tx, { push: server.services.push }, doctor.userId),
    );
    expect(await patient.call('GET /consultations/:id', { params })).toMatchObject({
      cancellation: 'by_doctor',
    });
    expect(await doctor.call('GET /practice/days')).toEqual({ days: [] });
  });
});

describe('as time passes', () => {
  const server = useServer();

  test('a no-show is closed first; a waiting patient and a forgotten call only hours later', async () => {
    const patient = await server.addUser();
    const held = await Promise.all(
      (['booked', 'waiting', 'live'] as const).map((status) => addConsultation(server, patient, { status })),
    );
    const after = async (minutes: number) => {
      await server.advance(minutes);
      const read = await Promise.all(
        held.map(({ params }) => patient.call('GET /consultations/:id', { params })),
      );
      return read.map(({ status, cancellation }) => cancellation ?? status);
    };

    expect(await after(100)).toEqual(['booked', 'waiting', 'live']);
    expect(await after(20)).toEqual(['missed', 'waiting', 'live']);
    expect(await after(70)).toEqual(['missed', 'missed', 'done']);
  });
});
