import { HOUR } from '@furasira/contract/rules/time';
import { addPharmacy, type TestPharmacy } from '@furasira/test/pharmacies';
import { sendQuote, sendRequest } from '@furasira/test/prescriptions';
import { createRecordingPush } from '@furasira/test/recording-push';
import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

describe('in the inbox', () => {
  const server = useServer();
  let pharmacies: TestPharmacy[];
  let staff: TestUser, patient: TestUser;
  let params: { id: string };

  beforeAll(async () => {
    pharmacies = await Promise.all(Array.from({ length: 5 }, () => addPharmacy(server)));
    staff = pharmacies[0]!.staff;
  });
  beforeEach(async () => {
    patient = await server.addUser();
    params = await sendRequest(patient);
  });

  /** Hours after the first quote. */
  async function reminders() {
    const items = (await patient.call('GET /notifications')).items.toReversed();
    const first = items.find(({ kind }) => kind === 'quote_received')!;
    const sent = items.filter(({ kind }) => kind === 'quote_reminder');
    expect((await patient.call('GET /prescriptions/:id', { params })).remindersSent).toBe(sent.length);
    return sent.map(({ at }) => (Date.parse(at) - Date.parse(first.at)) / HOUR);
  }
  const choose = (quote: { id: string }) =>
    patient.attempt('POST /quotes/:id/choose', { params: quote, body: { mode: 'pickup' } });

  test('20 quotes and 20 sweeps at once, after a long outage, give three reminders at their own times', async () => {
    await server.advance(30);
    await Promise.all(
      Array.from({ length: 20 }, (_, turn) => sendQuote(pharmacies[turn % 5]!.staff, params.id)),
    );
    server.clock.advance(12 * 60);
    await Promise.all(Array.from({ length: 20 }, () => server.worker.sweep()));
    await sendQuote(staff, params.id);
    await server.advance(10 * 60);
    expect(await reminders()).toEqual([1, 3, 6]);
  });

  test('none comes after a choice that races with quotes, even once its order is cancelled', async () => {
    const quote = await sendQuote(staff, params.id);
    await server.advance(90);
    const others = Array.from({ length: 19 }, (_, turn) =>
      sendQuote(pharmacies[1 + (turn % 4)]!.staff, params.id),
    );
    const [{ data: order }] = await Promise.all([choose(quote), Promise.allSettled(others)]);

    await patient.call('POST /orders/:id/cancel', { params: order!, body: {} });
    for (const pharmacy of pharmacies)
      await pharmacy.staff.call('DELETE /quote-requests/:id/quote', { params });
    await sendQuote(staff, params.id);
    await server.advance(10 * 60);
    expect(await reminders()).toEqual([1]);
  });

  test('none comes after a cancellation', async () => {
    await sendQuote(staff, params.id);
    await patient.call('POST /prescriptions/:id/cancel', { params });
    await server.advance(7 * 60);
    expect(await reminders()).toEqual([]);
  });

  test('none comes after expiry, even if the server was down across it', async () => {
    await server.advance(22 * 60);
    await sendQuote(staff, params.id);
    await server.advance(7 * 60);
    expect(await reminders()).toEqual([1]);
  });

  test('they pause while no quote waits, and keep their times', async () => {
    await sendQuote(staff, params.id);
    await server.advance(2 * 60);
    await staff.call('DELETE /quote-requests/:id/quote', { params });
    await server.advance(2 * 60);
    await sendQuote(staff, params.id);
    await server.advance(10 * 60);
    expect(await reminders()).toEqual([1, 6]);
  });
});

describe('through any PushService', () => {
  const { push, calls } = createRecordingPush();
  const server = useServer({ replace: { push } });

  test('all three are scheduled at the first quote and cancelled at the choice', async () => {
    const [{ staff }, patient] = [await addPharmacy(server), await server.addUser()];
    const { id } = await sendRequest(patient);
    const quote = await sendQuote(staff, id);
    expect(calls.scheduled.map(({ kind }) => kind)).toEqual([
      'request_received',
      'quote_received',
      ...Array(3).fill('quote_reminder'),
    ]);
    await patient.call('POST /quotes/:id/choose', { params: quote, body: { mode: 'pickup' } });
    expect(calls.cancelled).toEqual([id]);
  });
});
