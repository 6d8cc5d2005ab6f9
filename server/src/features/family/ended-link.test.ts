import { addConsultation, PRESCRIBED_LINES } from '@furasira/test/consultations';
import { invite } from '@furasira/test/family';
import type { TestUser } from '@furasira/test/server';
import { listen } from '@furasira/test/sockets';
import { useServer } from '@furasira/test/use-server';
import { addProvider } from '@furasira/test/wellness';
import { expect, test } from 'vitest';

const server = useServer();

async function addCouple() {
  const [holder, spouse] = [await server.addUser({ tier: 'freemium' }), await server.addUser()];
  await invite(holder, spouse, { relation: 'spouse' });
  const part = () => spouse.call('POST /family/:id/unlink', { params: { id: spouse.profileId } });
  return { holder, spouse, profileId: spouse.profileId, part };
}

async function rowsSeenBy(user: TestUser, list: 'GET /consultations' | 'GET /visits') {
  const pages = [await user.call(list), await user.call('GET /tracking')];
  return pages.map(({ items }) => items.length);
}

test('once a link ends, whoever booked a consultation is out of it, its call and its prescription', async () => {
  const { holder, spouse, profileId, part } = await addCouple();
  const { doctor, params, callId } = await addConsultation(server, holder, { profileId });
  expect(await rowsSeenBy(holder, 'GET /consultations')).toEqual([1, 1]);
  const { socket, topics } = await listen(holder);

  await part();
  await doctor.call('POST /consultations/:id/start', { params });
  expect(await socket.emitWithAck('call:join', callId)).toEqual({ error: 'not_found' });
  await expect.poll(topics).toContain('consultations');
  expect(await rowsSeenBy(holder, 'GET /consultations')).toEqual([0, 0]);
  expect(await rowsSeenBy(spouse, 'GET /consultations')).toEqual([1, 1]);

  const body = { lines: PRESCRIBED_LINES };
  const issued = { params: await doctor.call('POST /consultations/:id/prescription', { params, body }) };
  expect((await holder.attempt('GET /doctor-prescriptions/:id', issued)).status).toBe(404);
  expect((await spouse.attempt('GET /doctor-prescriptions/:id', issued)).status).toBe(200);
  expect((await holder.call('GET /notifications')).items).toEqual([]);
});

test('once a link ends, whoever booked a visit can neither follow nor cancel it', async () => {
  const { holder, spouse, profileId, part } = await addCouple();
  const { provider, slotId } = await addProvider(server);
  const params = await holder.call('POST /visits', { body: { slotId, profileId } });

  await part();
  expect((await provider.call('POST /visits/:id/confirm', { params })).patientPhone).toBe(spouse.phone);
  expect((await holder.attempt('POST /visits/:id/cancel', { params })).status).toBe(404);
  expect(await rowsSeenBy(holder, 'GET /visits')).toEqual([0, 0]);
  expect(await rowsSeenBy(spouse, 'GET /visits')).toEqual([1, 1]);
  expect((await holder.call('GET /notifications')).items).toEqual([]);
});
