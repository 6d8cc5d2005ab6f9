import { randomUUID } from 'node:crypto';
import { addDoctor } from '@furasira/test/consultations';
import { listen } from '@furasira/test/sockets';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';
import { revokeTier } from '../subscriptions/grant-tier';

const server = useServer();

async function openThread() {
  const [patient, doctor] = [await server.addUser({ tier: 'premium' }), await addDoctor(server)];
  const { id } = await patient.call('POST /threads', { body: { doctorId: doctor.userId } });
  return { patient, doctor, params: { id } };
}

test('a message sent ten times at once arrives live, once, and counts as unread until read', async () => {
  const { patient, doctor, params } = await openThread();
  const { topics } = await listen(doctor);
  const body = { id: randomUUID(), body: '<b>Bonjour</b>' };
  await Promise.all(
    Array.from({ length: 10 }, () => patient.call('POST /threads/:id/messages', { params, body })),
  );

  await expect.poll(topics).toContain('messages');
  expect((await doctor.call('GET /threads/:id/messages', { params })).items).toMatchObject([body]);
  expect((await doctor.call('GET /threads')).items).toMatchObject([{ unread: 1, preview: body.body }]);
  await doctor.call('POST /threads/:id/read', { params });
  expect((await doctor.call('GET /threads/:id', { params })).unread).toBe(0);
});

test('a message past 4,000 characters is refused with the limit', async () => {
  const { patient, params } = await openThread();
  const answer = await patient.attempt('POST /threads/:id/messages', {
    params,
    body: { body: 'a'.repeat(4001) },
  });
  expect(answer).toMatchObject({ error: 'over_limit', details: { limit: 4000 } });
});

test('after Premium lapses, a thread can be read but not written to', async () => {
  const { patient, doctor, params } = await openThread();
  await doctor.call('POST /threads/:id/messages', { params, body: { body: 'Comment allez-vous ?' } });
  await server.services.transact((tx) => revokeTier(tx, patient.userId));

  expect((await patient.call('GET /threads/:id/messages', { params })).items).toHaveLength(1);
  expect(
    (await patient.attempt('POST /threads/:id/messages', { params, body: { body: 'Bien' } })).error,
  ).toBe('upgrade_needed');
  expect((await patient.attempt('POST /emergency/thread')).error).toBe('upgrade_needed');
});

test('nothing is written to someone who is no longer a doctor, and could never read it', async () => {
  const { patient, doctor, params } = await openThread();
  await server.db.updateTable('users').set({ role: 'patient' }).where('id', '=', doctor.userId).execute();
  const answer = await patient.attempt('POST /threads/:id/messages', { params, body: { body: 'Docteur ?' } });
  expect(answer.error).toBe('not_found');
  expect((await patient.attempt('GET /threads/:id/messages', { params })).status).toBe(200);
});

test('emergency chat reaches a doctor only while one is on call', async () => {
  const { patient, doctor } = await openThread();
  expect((await patient.attempt('POST /emergency/thread')).error).toBe('nobody_on_call');

  await doctor.call('PATCH /practice', { body: { onCall: true } });
  const { id } = await patient.call('POST /emergency/thread');
  const write = () =>
    patient.attempt('POST /threads/:id/messages', { params: { id }, body: { body: 'Vite' } });
  await write();
  expect((await doctor.call('GET /threads')).items).toMatchObject([{ id, emergency: true, unread: 1 }]);

  await doctor.call('PATCH /practice', { body: { onCall: false } });
  expect((await write()).error).toBe('nobody_on_call');
});
