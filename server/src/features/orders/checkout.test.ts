import { randomUUID } from 'node:crypto';
import { DAY, shift } from '@furasira/contract/rules/time';
import { addOrder, HOME, noticesAbout, payFor, twentyAtOnce } from '@furasira/test/orders';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';
import { anonymiseOrders, hasOpenOrdersOrRefunds } from './leaving-account';

const server = useServer();

test('an order is its patient’s alone, and its pharmacy’s once paid', async () => {
  const { params, patient, pharmacy, order } = await addOrder(server);
  const other = await addOrder(server);
  expect((await server.nobody.attempt('GET /orders/:id', { params })).status).toBe(401);
  expect((await pharmacy.staff.attempt('GET /orders/:id', { params })).status).toBe(403);
  expect((await other.patient.attempt('GET /orders/:id', { params })).status).toBe(404);
  expect((await payFor(other.patient, order)).status).toBe(404);
  expect((await pharmacy.staff.attempt('GET /pharmacy/orders/:id', { params })).status).toBe(404);

  await payFor(patient, order);
  expect(await pharmacy.staff.call('GET /pharmacy/orders/:id', { params })).not.toHaveProperty(
    'handoverCode',
  );
  for (const stranger of [other.patient, other.pharmacy.staff])
    expect(
      (await stranger.attempt('POST /orders/:id/cancel', { params, body: { reason: 'No' } })).status,
    ).toBe(404);
});

test('the pharmacy is masked by tier until the order is paid', async () => {
  const { order, patient, pharmacy } = await addOrder(server);
  const masked = { id: pharmacy.id, number: expect.any(Number), distanceKm: 1.2 };
  expect(order.pharmacy).toEqual(masked);
  expect(JSON.stringify(order)).not.toMatch(/Marché|-7\.995/);
  expect((await patient.call('GET /orders')).items[0]!.pharmacy).toEqual(masked);

  expect((await payFor(patient, order)).data!.pharmacy).toMatchObject({
    name: 'Pharmacie du Marché',
    phone: '+22320221100',
    position: { lat: 12.62, lng: -7.995 },
  });
});

test('without an address, the fee is to the quoted point and paying waits for one', async () => {
  const { order, patient, pharmacy, params } = await addOrder(server, {
    address: undefined,
    point: { lat: 12.66, lng: -7.995 },
  });
  expect(order).toMatchObject({ address: null, deliveryFeeXof: 1250, totalXof: 5500 });
  expect((await payFor(patient, order)).error).toBe('address_needed');

  const change = (body: { mode: 'delivery' | 'pickup'; address?: typeof HOME }) =>
    patient.attempt('PATCH /orders/:id', { params, body });
  expect((await change({ mode: 'delivery', address: { ...HOME, lat: 13.44, lng: -6.26 } })).error).toBe(
    'address_too_far',
  );
  expect((await change({ mode: 'delivery', address: HOME })).data).toMatchObject({ totalXof: 5050 });
  expect((await change({ mode: 'pickup' })).data).toMatchObject({ deliveryFeeXof: 0, totalXof: 4250 });
  expect((await change({ mode: 'delivery' })).data).toMatchObject({ totalXof: 5050 });

  const next = await addOrder(server, { patient, pharmacy, address: undefined });
  expect(next.order.address).toMatchObject({ landmark: HOME.landmark, phone: '+22376123456' });
});

test('an order cannot change while a payment is pending, or afterwards', async () => {
  const { order, patient, params } = await addOrder(server);
  const toPickup = () => patient.attempt('PATCH /orders/:id', { params, body: { mode: 'pickup' } });
  server.gateway.next('stayPending');
  const { data } = await payFor(patient, order);
  expect((await toPickup()).error).toBe('payment_pending');
  await server.gateway.conclude(data!.payments[0]!.id, 'succeeded');
  expect((await toPickup()).error).toBe('already_changed');
});

test('twenty parallel orders for one request make one, until it is cancelled', async () => {
  const { patient, pharmacy } = await addOrder(server);
  const sameRequest = { patient, pharmacy, requestId: randomUUID(), address: undefined };
  const outcomes = await twentyAtOnce(() =>
    addOrder(server, sameRequest).catch((error: Error) => error.message),
  );
  expect(outcomes.filter((outcome) => outcome === 'request_already_ordered')).toHaveLength(19);

  const { params } = outcomes.find((outcome) => typeof outcome !== 'string')!;
  await patient.call('POST /orders/:id/cancel', { params });
  await expect(addOrder(server, sameRequest)).resolves.toBeDefined();
});

test('bulk and scheduled orders are for VIPs, within limits', async () => {
  const { patient, pharmacy } = await addOrder(server);
  const inDays = (days: number) => shift(server.clock.now(), days * DAY);
  for (const option of [{ bulk: true }, { scheduledFor: inDays(1) }])
    await expect(addOrder(server, { patient, pharmacy, ...option })).rejects.toThrow('upgrade_needed');

  const asVip = { patient: await server.addUser({ tier: 'vip' }), pharmacy };
  for (const days of [-1, 31])
    await expect(addOrder(server, { ...asVip, scheduledFor: inDays(days) })).rejects.toThrow(
      'schedule_invalid',
    );
  const lines = [{ medicineId: null, name: 'Insuline', qty: 500, priceXof: 9_000_000 }];
  await expect(addOrder(server, { ...asVip, bulk: true, lines })).rejects.toThrow('over_limit');
});

test('orders are listed newest first, a page at a time', async () => {
  const { patient, pharmacy, order: first } = await addOrder(server, { status: 'paid' });
  const { order: second } = await addOrder(server, { patient, pharmacy });
  expect(await patient.call('GET /orders', { query: { limit: 1 } })).toMatchObject({
    items: [{ id: second.id }],
    nextOffset: 1,
  });
  expect(await patient.call('GET /orders', { query: { limit: 1, offset: 1 } })).toMatchObject({
    items: [{ id: first.id, status: 'paid', lineCount: 2, totalXof: 5050 }],
    nextOffset: null,
  });
});

test('an order is cancelled after 24 h unpaid, but never while an attempt is pending', async () => {
  const idle = await addOrder(server);
  const paying = await addOrder(server);
  await server.advance(24 * 60 - 5);
  expect((await idle.read()).status).toBe('awaiting_payment');

  server.gateway.next('stayPending');
  await payFor(paying.patient, paying.order);
  await server.advance(10);
  expect(await idle.read()).toMatchObject({ status: 'cancelled', cancelledBy: 'expiry' });
  expect(await noticesAbout(idle.patient, idle.order.id)).toEqual(['order_cancelled']);
  expect((await paying.read()).status).toBe('awaiting_payment');
});

test('leaving waits for orders and refunds, then keeps only the amounts', async () => {
  const { patient, params } = await addOrder(server, { status: 'paid' });
  const isHeld = () => hasOpenOrdersOrRefunds(server.db, patient.userId);
  expect(await isHeld()).toBe(true);
  await patient.call('POST /orders/:id/cancel', { params });
  expect(await isHeld()).toBe(true);
  await server.advance();
  expect(await isHeld()).toBe(false);

  await server.services.transact((tx) => anonymiseOrders(tx, patient.userId));
  const kept = await server.db
    .selectFrom('orders')
    .innerJoin('payments', 'orderId', 'orders.id')
    .selectAll()
    .where('orders.id', '=', params.id)
    .execute();
  expect(kept).toMatchObject([
    { userId: null, profileId: null, lines: [], address: null, phone: null, totalXof: 5050 },
  ]);
});

test.each([{}, { 'content-type': 'application/json' }])(
  'cancelling needs no body (headers %j)',
  async (headers) => {
    const { order, patient, read } = await addOrder(server);
    await server.api.inject({
      method: 'POST',
      url: `/orders/${order.id}/cancel`,
      headers: { ...headers, authorization: `Bearer ${patient.token}` },
    });
    expect((await read()).status).toBe('cancelled');
  },
);
