import { createHmac } from 'node:crypto';
import { addConsultation, addDoctor } from '@furasira/test/consultations';
import type { TestUser } from '@furasira/test/server';
import { listen } from '@furasira/test/sockets';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer({
  environment: { TURN_URLS: 'turn:127.0.0.1:3478, turns:127.0.0.1:5349', TURN_SECRET: 'shared with coturn' },
});

async function join(user: TestUser, callId: string) {
  const { socket, events } = await listen(user);
  const signals: unknown[] = [];
  socket.on('call:signal', (_callId, signal) => signals.push(signal));
  return {
    signals,
    admission: await socket.emitWithAck('call:join', callId),
    wasMoved: () => events.some(([name]) => name === 'call:moved'),
    /** Returns once the server has dealt with the signal. */
    send: (signal: unknown) => socket.emit('call:signal', callId, signal).emitWithAck('call:join', 'no call'),
  };
}

test('signals pass between the two parties of a live call, and no one else takes part', async () => {
  const patient = await server.addUser();
  const { doctor, callId, params } = await addConsultation(server, patient, { status: 'waiting' });
  expect((await join(patient, callId)).admission).toEqual({ error: 'not_found' });
  await doctor.call('POST /consultations/:id/start', { params });

  const [doctorPhone, patientPhone] = [await join(doctor, callId), await join(patient, callId)];
  const strangers = [await join(await server.addUser(), callId), await join(await addDoctor(server), callId)];
  for (const stranger of strangers) await stranger.send({ kind: 'bye' });
  await doctorPhone.send({ kind: 'offer', sdp: 42 });
  const offer = { kind: 'offer', attempt: 'a', sdp: 'v=0' };
  await Promise.all([doctorPhone.send(offer), patientPhone.send({ kind: 'hello' })]);

  await expect
    .poll(() => [patientPhone.signals, doctorPhone.signals])
    .toEqual([[offer], [{ kind: 'hello' }]]);
  expect(strangers).toMatchObject(Array(2).fill({ admission: { error: 'not_found' }, signals: [] }));

  await doctor.call('POST /consultations/:id/finish', { params });
  await expect
    .poll(() => [...server.services.realtime.of('/').adapter.rooms.keys()].join())
    .not.toContain(callId);
});

test('a second phone takes the patient’s side over from the first', async () => {
  const patient = await server.addUser();
  const { doctor, callId } = await addConsultation(server, patient, { status: 'live' });
  const [doctorPhone, first, second] = [
    await join(doctor, callId),
    await join(patient, callId),
    await join(patient, callId),
  ];

  await expect.poll(first.wasMoved).toBe(true);
  await doctorPhone.send({ kind: 'hello' });
  await expect.poll(() => second.signals).toEqual([{ kind: 'hello' }]);
  expect(second.wasMoved()).toBe(false);
});

test('joining gives short-lived credentials in the form that coturn checks', async () => {
  const patient = await server.addUser();
  const { callId } = await addConsultation(server, patient, { status: 'live' });
  const [{ urls, username, credential }] = (await join(patient, callId)).admission.iceServers;

  expect(urls).toEqual(['turn:127.0.0.1:3478', 'turns:127.0.0.1:5349']);
  expect((parseInt(username) - Date.now() / 1000) / 3600).toBeCloseTo(2, 1);
  expect(credential).toBe(createHmac('sha1', 'shared with coturn').update(username).digest('base64'));
});
