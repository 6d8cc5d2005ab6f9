import { HOME } from '@furasira/test/orders';
import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { addProvider, addVisit } from '@furasira/test/wellness';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = useServer();
const book = (patient: TestUser, slotId: string, address?: typeof HOME) =>
  patient.attempt('POST /visits', { body: { slotId, profileId: patient.profileId, address } });
const kindsFor = async (user: TestUser) =>
  (await user.call('GET /notifications')).items.map(({ kind }) => kind);

test('of twenty requests for one slot, one wins', async () => {
  const { provider, slotId } = await addProvider(server);
  const patients = await Promise.all(Array.from({ length: 20 }, () => server.addUser()));
  const answers = await Promise.all(patients.map((patient) => book(patient, slotId)));
  expect(answers.filter(({ error }) => error === 'slot_taken')).toHaveLength(19);
  expect(await kindsFor(provider)).toEqual(['visit_requested']);
});

test('a provider who makes no home visits is not sent to one, and the slot stays free', async () => {
  const [patient, { slotId }] = [await server.addUser(), await addProvider(server, false)];
  expect((await book(patient, slotId, HOME)).error).toBe('no_home_visits');
  expect((await book(patient, slotId)).data).toMatchObject({ status: 'requested', address: null });
});

test('a provider sees the patient’s age, and a number to call until the visit is over', async () => {
  const [patient, { provider, slotId }] = [await server.addUser(), await addProvider(server)];
  const params = (await book(patient, slotId)).data!;
  expect(await provider.call('POST /visits/:id/confirm', { params })).toMatchObject({
    patientAge: 37,
    patientPhone: patient.phone,
  });
  expect((await provider.call('POST /visits/:id/finish', { params })).patientPhone).toBeNull();
});

test('of twelve requests at once from one account, ten are taken', async () => {
  const patient = await server.addUser();
  const offers = await Promise.all(Array.from({ length: 12 }, () => addProvider(server)));
  const answers = await Promise.all(offers.map(({ slotId }) => book(patient, slotId)));
  expect(answers.flatMap(({ error }) => error ?? [])).toEqual(['too_many_visits', 'too_many_visits']);
});

test('whatever is tried, a visit only moves forward, and frees its slot exactly when cancelled', async () => {
  const steps = fc.array(fc.constantFrom('confirm', 'finish', 'cancel'), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(steps, async (acts) => {
      const patient = await server.addUser();
      const { provider, params, slotId } = await addVisit(server, patient);
      const history = ['requested'];
      for (const act of acts) {
        const { data } = await provider.attempt(`POST /visits/:id/${act}`, { params });
        if (data) history.push(data.status);
      }
      expect(history.join()).toMatch(/^requested(,cancelled|,confirmed(,done|,cancelled)?)?$/);
      expect((await book(patient, slotId)).status).toBe(history.includes('cancelled') ? 200 : 409);
    }),
    { numRuns: 20 },
  );
});

test('a request left unconfirmed lapses at its hour, and the patient is told', async () => {
  const patient = await server.addUser();
  const { params } = await addVisit(server, patient);
  await server.advance(181);
  expect((await patient.call('GET /visits/:id', { params })).status).toBe('cancelled');
  expect(await kindsFor(patient)).toEqual(['visit_cancelled']);
});
