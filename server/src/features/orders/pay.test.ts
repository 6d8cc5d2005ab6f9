import type { Behaviour } from '@furasira/dev/server/stand-ins/fake-gateway';
import { addOrder, keptByProvider, noticesAbout, payFor, twentyAtOnce } from '@furasira/test/orders';
import { useServer } from '@furasira/test/use-server';
import { expect, onTestFinished, test, vi } from 'vitest';

const server = useServer();

async function startPaying(behaviour: Behaviour) {
  const placed = await addOrder(server);
  server.gateway.next(behaviour);
  const { data } = await payFor(placed.patient, placed.order);
  return { ...placed, attempt: data!.payments[0]! };
}

test('twenty parallel payments make one charge', async () => {
  const { patient, pharmacy, order, read } = await addOrder(server);
  const answers = await twentyAtOnce(() => payFor(patient, order));
  expect(answers.map(({ status }) => status)).toEqual(Array(20).fill(200));
  expect(await read()).toMatchObject({
    status: 'paid',
    payments: [{ status: 'succeeded' }],
    handoverCode: expect.stringMatching(/^\d{4}$/),
  });
  expect(await keptByProvider(server, order.id)).toBe(5050);
  expect(await noticesAbout(pharmacy.staff, order.id)).toEqual(['order_received']);
  expect(await patient.call('GET /payments/usual')).toEqual({ method: 'mobile_money', phone: patient.phone });
});

test('a declined amount leaves the order unpaid, and Retry is a new attempt', async () => {
  const lines = [{ medicineId: null, name: 'Sirop', qty: 1, priceXof: 1991 }];
  const { patient, order } = await addOrder(server, { lines, mode: 'pickup' });
  expect((await payFor(patient, order)).data).toMatchObject({
    status: 'awaiting_payment',
    payments: [{ status: 'failed' }],
  });
  server.gateway.next('approve');
  expect((await payFor(patient, order)).data).toMatchObject({
    status: 'paid',
    payments: [{ status: 'failed' }, { status: 'succeeded' }],
  });
});

test('a request sent twice asks the payer once, even after a refusal', async () => {
  const { patient, params } = await addOrder(server);
  const body = { method: 'mobile_money', phone: '00223 76.12.34.56', totalXof: 5050 } as const;
  const send = () => patient.withIdempotencyKey('one tap').call('POST /orders/:id/pay', { params, body });
  server.gateway.next('decline');
  await send();
  expect((await send()).payments).toMatchObject([{ status: 'failed', phone: '+22376123456' }]);
});

test('a total that the payer did not see, or a bad number, charges nothing', async () => {
  const { patient, order, params, read } = await addOrder(server);
  expect(await payFor(patient, { ...order, totalXof: 4250 })).toMatchObject({
    error: 'total_changed',
    details: { totalXof: 5050 },
  });
  const body = { method: 'mobile_money', phone: '76 12', totalXof: 5050 } as const;
  expect((await patient.attempt('POST /orders/:id/pay', { params, body })).error).toBe('phone_invalid');
  expect((await read()).payments).toEqual([]);
});

test.each(['loseCallback', 'loseAnswer'] as const)(
  '%s: polling or Retry settles it, with one charge',
  async (behaviour) => {
    const retried = await startPaying(behaviour);
    const polled = await startPaying(behaviour);
    expect([retried.attempt.status, polled.attempt.status]).toEqual(['pending', 'pending']);

    expect((await payFor(retried.patient, retried.order)).data!.status).toBe('paid');
    await server.advance(1);
    for (const { read, order } of [retried, polled]) {
      expect(await read()).toMatchObject({ status: 'paid', payments: [{ status: 'succeeded' }] });
      expect(await keptByProvider(server, order.id)).toBe(5050);
    }
  },
);

test('three identical callbacks at once make one payment and one notification', async () => {
  const { patient, order, read } = await startPaying('repeatCallback');
  expect(await read()).toMatchObject({ status: 'paid', payments: [{ status: 'succeeded' }], refunds: [] });
  expect(await noticesAbout(patient, order.id)).toEqual(['payment_succeeded']);
});

test('a charge that never reached the provider fails once it cannot still be on its way', async () => {
  const { patient, params } = await startPaying('loseRequest');
  const check = () => patient.call('POST /orders/:id/check-payment', { params });
  expect((await check()).payments).toMatchObject([{ status: 'pending' }]);
  server.clock.advance(3);
  expect((await check()).payments).toMatchObject([{ status: 'failed' }]);
});

test('a late success for a cancelled order is refunded once, under twenty callbacks', async () => {
  const { patient, params, order, attempt, read } = await startPaying('stayPending');
  await patient.call('POST /orders/:id/cancel', { params });
  await twentyAtOnce(() => server.gateway.conclude(attempt.id, 'succeeded'));
  expect(await read()).toMatchObject({ status: 'cancelled', refunds: [{ status: 'owed', amountXof: 5050 }] });

  await server.advance();
  expect((await read()).refunds).toMatchObject([{ status: 'settled' }]);
  expect(await keptByProvider(server, order.id)).toBe(0);
  expect(await noticesAbout(patient, order.id)).toEqual(['refund_settled']);
});

test('a failure that turns into a success unannounced, after the order was paid again, is refunded', async () => {
  const { patient, order, attempt, read } = await startPaying('decline');
  await payFor(patient, order);
  server.gateway.ledger.get(attempt.id)!.status = 'succeeded';
  await server.advance(61);
  expect(await read()).toMatchObject({
    status: 'paid',
    refunds: [{ reason: 'unexpected_payment', status: 'settled' }],
  });
  expect(await keptByProvider(server, order.id)).toBe(5050);
});

test('a failed attempt gets one last look, and is then left alone', async () => {
  const { attempt } = await startPaying('decline');
  const lookUp = vi.spyOn(server.gateway, 'lookUp');
  onTestFinished(() => lookUp.mockRestore());
  for (const minutes of [30, 31, 20, 20]) await server.advance(minutes);
  expect(lookUp.mock.calls.filter(([{ id }]) => id === attempt.id)).toHaveLength(1);
});

test('a provider that takes only multiples of 5 F is asked for the total rounded down, and gives it all back', async () => {
  server.services.gateway = { ...server.gateway, stepXof: 5 };
  server.services.settings.DELIVERY_BASE_XOF += 1;
  onTestFinished(() => {
    server.services.gateway = server.gateway;
    server.services.settings.DELIVERY_BASE_XOF -= 1;
  });
  const lines = [{ medicineId: null, name: 'Sirop', qty: 1, priceXof: 1237 }];
  const { patient, order, params, read } = await addOrder(server, { lines, status: 'paid' });
  expect(order).toMatchObject({ totalXof: 2038, payments: [{ amountXof: 2035 }] });

  await patient.call('POST /orders/:id/switch-to-pickup', { params });
  await patient.call('POST /orders/:id/cancel', { params });
  await server.advance();
  expect((await read()).refunds).toMatchObject([{ amountXof: 800 }, { amountXof: 1235 }]);
  expect(await keptByProvider(server, order.id)).toBe(0);
});

test('an order that cannot be cancelled does not keep the other unpaid ones from expiring', async () => {
  const orders = [await addOrder(server), await addOrder(server), await addOrder(server)];
  const damaged = server.db.updateTable('orders').where('id', '=', orders[1]!.order.id);
  await damaged.set({ steps: 'null' }).execute();
  const logged = vi.spyOn(server.services.log, 'error').mockReturnValue();
  await server.advance(25 * 60).finally(() => damaged.set({ steps: '[]' }).execute());
  expect(logged).toHaveBeenCalledOnce();
  logged.mockRestore();

  const statuses = await Promise.all(orders.map(async ({ read }) => (await read()).status));
  expect(statuses).toEqual(['cancelled', 'awaiting_payment', 'cancelled']);
});

test('another amount than the total pays nothing and goes back', async () => {
  const { attempt, read } = await startPaying('stayPending');
  server.gateway.ledger.get(attempt.id)!.amountXof = 500;
  await server.gateway.conclude(attempt.id, 'succeeded');
  expect(await read()).toMatchObject({ status: 'awaiting_payment', refunds: [{ amountXof: 500 }] });
});

test('a refund whose answer is lost is found again, not sent again', async () => {
  await server.advance();
  const { patient, params, order, read } = await addOrder(server, { status: 'paid' });
  const { refund } = server.gateway;
  const sent = vi
    .spyOn(server.gateway, 'refund')
    .mockImplementation((reversal) => refund(reversal).then(() => Promise.reject(new Error('Timed out'))));
  onTestFinished(() => sent.mockRestore());

  await patient.call('POST /orders/:id/cancel', { params });
  await server.advance();
  expect((await read()).refunds).toMatchObject([{ status: 'owed' }]);
  await server.advance(1);
  expect((await read()).refunds).toMatchObject([{ status: 'settled' }]);
  expect(sent).toHaveBeenCalledOnce();
  expect(await keptByProvider(server, order.id)).toBe(0);
});

test('a card is paid on the provider’s page, and visiting it proves nothing', async () => {
  const { patient, params, read } = await addOrder(server);
  const { payments } = await patient.call('POST /orders/:id/pay', {
    params,
    body: { method: 'card', totalXof: 5050 },
  });
  const pageUrl = payments[0]!.pageUrl!;
  expect(await (await fetch(pageUrl)).text()).toContain('5050 F');
  expect((await patient.call('POST /orders/:id/check-payment', { params })).payments).toMatchObject([
    { status: 'pending', pageUrl },
  ]);
  await fetch(`${pageUrl}?answer=succeeded`);
  expect((await read()).status).toBe('paid');
});

test('with no gateway, payment is unavailable', async () => {
  const { patient, order } = await addOrder(server);
  server.services.gateway = undefined;
  onTestFinished(() => void (server.services.gateway = server.gateway));
  expect((await patient.call('GET /capabilities')).paymentMethods).toEqual([]);
  expect((await payFor(patient, order)).error).toBe('payment_unavailable');
});
