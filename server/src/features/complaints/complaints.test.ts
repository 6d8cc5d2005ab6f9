import { addDependant, lockHandover, titlesIn } from '@furasira/test/family';
import { addOrder } from '@furasira/test/orders';
import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer();
const addAgent = () => server.addUser({ role: 'support' });
const body = { subject: 'Livraison', text: 'Le colis est arrivé ouvert.' };
const complain = async (patient: TestUser) => ({ id: (await patient.call('POST /complaints', { body })).id });

test('a complaint is received, reviewed, then closed for good by one reply', async () => {
  const [patient, agent] = [await server.addUser(), await addAgent()];
  const params = await complain(patient);
  const read = () => patient.call('GET /complaints/:id', { params });

  expect((await read()).status).toBe('received');
  await agent.call('POST /support/complaints/:id/review', { params });
  expect((await read()).status).toBe('in_review');

  const replies = ['Nous vous remboursons.', 'Nous renvoyons le colis.'];
  const outcomes = await Promise.all(
    replies.map((reply) => agent.attempt('POST /support/complaints/:id/reply', { params, body: { reply } })),
  );
  expect(outcomes.map(({ error }) => error).sort()).toEqual(['complaint_closed', undefined]);
  expect((await agent.attempt('POST /support/complaints/:id/review', { params })).error).toBe(
    'complaint_closed',
  );
  expect(await read()).toMatchObject({
    status: 'closed',
    reply: replies[outcomes.findIndex(({ data }) => data)],
  });
  expect((await patient.call('GET /notifications')).items).toMatchObject([{ kind: 'complaint_answered' }]);
  expect((await agent.call('GET /support/complaints')).items).toEqual([]);
  expect((await agent.call('GET /support/complaints', { query: { stage: 'closed' } })).items).toMatchObject([
    params,
  ]);
});

test('a complaint links only its author’s order, and names its limits', async () => {
  const { order, patient } = await addOrder(server);
  const stranger = await server.addUser();
  const linked = { body: { ...body, orderId: order.id } };

  const params = await patient.call('POST /complaints', linked);
  expect(params.orderNumber).toBe(order.number);
  expect((await stranger.attempt('GET /complaints/:id', { params })).error).toBe('not_found');
  expect((await stranger.attempt('POST /complaints', linked)).error).toBe('not_found');
  expect(
    await stranger.attempt('POST /complaints', { body: { ...body, text: 'a'.repeat(4001) } }),
  ).toMatchObject({
    error: 'over_limit',
    details: { limit: 4000 },
  });
  for (let filed = 0; filed < 10; filed += 1) await complain(stranger);
  expect((await stranger.attempt('POST /complaints', { body })).error).toBe('too_many_complaints');
});

test('a locked handover reaches the desk unasked, without medicines or code, and can be released', async () => {
  const { order, params, courier, read } = await addOrder(server, { status: 'out_for_delivery' });
  const agent = await addAgent();
  await lockHandover(courier, order);

  expect((await agent.call('GET /support/handovers')).items).toMatchObject([params]);
  const seen = await agent.call('GET /support/orders/:id', { params });
  expect(seen).toMatchObject({
    handoverLocked: true,
    patientPhone: '+22376123456',
    payments: [{ status: 'succeeded' }],
  });
  expect(JSON.stringify(seen)).not.toMatch(/Ciprofloxacine|handoverCode/);

  await agent.call('POST /support/orders/:id/release', { params });
  expect((await agent.call('GET /support/handovers')).items).toEqual([]);
  await courier.call('POST /deliveries/:id/hand-over', { params, body: { code: order.handoverCode! } });
  expect((await read()).status).toBe('delivered');
});

test('support corrects a birth date in the author’s family, but makes nobody a minor', async () => {
  const [parent, agent] = [await server.addUser({ tier: 'freemium' }), await addAgent()];
  const child = await addDependant(parent);
  const params = await complain(parent);
  const correct = async (profileId: string, birthDate: string) =>
    (
      await agent.attempt('POST /support/complaints/:id/birth-date', {
        params,
        body: { profileId, birthDate },
      })
    ).error;

  expect((await parent.attempt('PATCH /me', { body: { birthDate: '1991-01-15' } })).error).toBe(
    'birth_date_fixed',
  );
  await correct(parent.profileId, '1991-01-15');
  expect((await parent.call('GET /me')).birthDate).toBe('1991-01-15');
  expect(await correct((await server.addUser()).profileId, '1991-01-15')).toBe('not_found');

  await correct(child, '2008-03-02');
  expect(await titlesIn(parent, child)).toBe('not_found');
  expect(await correct(child, '2018-03-02')).toBe('adult_stays_adult');
});
