import { DAY, shift } from '@furasira/contract/rules/time';
import { addDoctorPrescription } from '@furasira/test/consultations';
import { addCourierOnShift } from '@furasira/test/deliveries';
import { addOrder, keptByProvider, noticesAbout, twentyAtOnce } from '@furasira/test/orders';
import { addPharmacy } from '@furasira/test/pharmacies';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer();

const courierOnShift = () => addCourierOnShift(server);

test('a delivery keeps its history, and tells each party in turn', async () => {
  const courier = await courierOnShift();
  const { order, patient } = await addOrder(server, { status: 'delivered', courier });
  expect(order.steps.map(({ kind }) => kind).join(' ')).toBe(
    'awaiting_payment paid preparing ready courier_assigned out_for_delivery delivered',
  );
  expect(order.handoverCode).toBeNull();
  expect(await noticesAbout(patient, order.id)).toEqual([
    'order_delivered',
    'order_on_the_way',
    'order_ready',
    'payment_succeeded',
  ]);
  expect(await noticesAbout(courier, order.id)).toEqual(['delivery_offered']);
});

test('ten couriers racing ten switches never leave both a courier and a code, and the fee goes back once', async () => {
  const couriers = await Promise.all(Array.from({ length: 10 }, courierOnShift));
  for (const first of [0, 1]) {
    const { order, patient, params, read } = await addOrder(server, { status: 'ready' });
    await twentyAtOnce<unknown>((index) =>
      index % 2 === first
        ? couriers[Math.floor(index / 2)]!.attempt('POST /deliveries/:id/accept', { params })
        : patient.call('POST /orders/:id/switch-to-pickup', { params }),
    );
    await server.advance();
    expect(await read()).toMatchObject({
      mode: 'pickup',
      lines: order.lines,
      courier: null,
      handoverCode: null,
      pickupCode: expect.stringMatching(/^\d{6}$/),
      totalXof: 4250,
      refunds: [{ amountXof: 800, status: 'settled' }],
    });
    expect(await keptByProvider(server, order.id)).toBe(4250);
  }
});

test('a switch racing the courier’s collection has one winner', async () => {
  const { patient, courier, params, read } = await addOrder(server, {
    status: 'ready',
    courier: await courierOnShift(),
  });
  await twentyAtOnce<unknown>((index) =>
    index % 2
      ? patient.attempt('POST /orders/:id/switch-to-pickup', { params })
      : courier.attempt('POST /deliveries/:id/collect', { params }),
  );
  const after = await read();
  expect(after).toMatchObject(
    after.mode === 'pickup'
      ? { status: 'ready', courier: null, refunds: [{ amountXof: 800 }] }
      : { status: 'out_for_delivery', pickupCode: null, refunds: [] },
  );
});

test('a pick-up code works once, at its own pharmacy, when the order is ready', async () => {
  const { order, pharmacy, params, read } = await addOrder(server, { status: 'preparing', mode: 'pickup' });
  const body = { code: order.pickupCode!.replace(/^.../, ' $& ') };
  const scan = ({ staff } = pharmacy) => staff.attempt('POST /pharmacy/pickups', { body });
  expect(await scan()).toMatchObject({ error: 'order_not_ready', details: { orderId: order.id } });

  await pharmacy.staff.call('POST /pharmacy/orders/:id/ready', { params });
  expect((await scan(await addPharmacy(server))).error).toBe('pickup_code_unknown');
  expect((await scan()).data).toEqual(params);
  expect((await scan()).error).toBe('pickup_code_unknown');
  expect((await read()).status).toBe('picked_up');
});

test('the patient cancels until preparing; the pharmacy and support until handover, with a reason', async () => {
  const support = await server.addUser({ role: 'support' });
  const body = { reason: 'Rupture de stock' };

  const { patient, pharmacy, params, read } = await addOrder(server, { status: 'preparing' });
  expect((await patient.attempt('POST /orders/:id/cancel', { params })).error).toBe('too_late_to_cancel');
  expect(
    (await pharmacy.staff.attempt('POST /orders/:id/cancel', { params, body: { reason: ' ' } })).error,
  ).toBe('cancel_reason_needed');
  await twentyAtOnce(() => pharmacy.staff.call('POST /orders/:id/cancel', { params, body }));
  expect(await read()).toMatchObject({
    cancelledBy: 'pharmacy',
    cancelReason: body.reason,
    refunds: [{ amountXof: 5050 }],
  });

  const travelling = await addOrder(server, { status: 'out_for_delivery' });
  await support.call('POST /orders/:id/cancel', { params: travelling.params, body });
  expect(await noticesAbout(travelling.courier, travelling.order.id)).toEqual(['delivery_withdrawn']);

  const delivered = await addOrder(server, { status: 'delivered' });
  expect((await support.attempt('POST /orders/:id/cancel', { params: delivered.params, body })).error).toBe(
    'already_changed',
  );
});

test('an order from a doctor’s prescription is ready only once that is verified', async () => {
  const patient = await server.addUser();
  const { prescription } = await addDoctorPrescription(server, patient);
  const { pharmacy, params } = await addOrder(server, {
    patient,
    status: 'preparing',
    doctorPrescriptionId: prescription.id,
  });
  const finish = () => pharmacy.staff.attempt('POST /pharmacy/orders/:id/ready', { params });
  expect((await finish()).error).toBe('order_unverified');
  await pharmacy.staff.call('POST /doctor-prescriptions/verify', { body: { orderId: params.id } });
  expect((await finish()).status).toBe(200);
});

test('a second pharmacist’s late "ready" does not call back a parcel that is on the road', async () => {
  const { pharmacy, params, read } = await addOrder(server, { status: 'out_for_delivery' });
  const { error } = await pharmacy.staff.attempt('POST /pharmacy/orders/:id/ready', { params });
  expect([error, (await read()).status]).toEqual(['already_changed', 'out_for_delivery']);
});

test('the queue puts priority first and later days last', async () => {
  const pharmacy = await addPharmacy(server);
  const vip = await server.addUser({ tier: 'vip' });
  const add = async (options: Parameters<typeof addOrder>[1]) =>
    (await addOrder(server, { pharmacy, status: 'paid', ...options })).params;
  const scheduled = await add({ patient: vip, scheduledFor: shift(server.clock.now(), 2 * DAY) });
  const ordinary = await add({});
  const urgent = await add({ patient: vip });
  const ready = await add({ status: 'ready' });
  const done = await add({ status: 'picked_up' });
  await add({ status: 'cancelled' });

  const stages = ['to_prepare', 'ready', 'done'] as const;
  const pages = await Promise.all(
    stages.map((stage) => pharmacy.staff.call('GET /pharmacy/orders', { query: { stage } })),
  );
  expect(pages.map(({ items }) => items)).toMatchObject([[urgent, ordinary, scheduled], [ready], [done]]);
});

test('takings count medicines by the day they were paid, without fees or cancellations', async () => {
  const { pharmacy } = await addOrder(server, { status: 'ready' });
  server.clock.advance(2 * 24 * 60);
  await addOrder(server, { pharmacy, status: 'paid' });
  const { patient, params } = await addOrder(server, { pharmacy, status: 'paid' });
  await patient.call('POST /orders/:id/cancel', { params });

  const { days, ...queue } = await pharmacy.staff.call('GET /pharmacy/takings');
  expect(days.map(({ takingsXof }) => takingsXof)).toEqual([0, 0, 0, 0, 4250, 0, 4250]);
  expect(days.at(-1)).toMatchObject({ day: '2027-04-16', orders: 1, cancelled: 1 });
  expect(queue).toEqual({ toPrepare: 1, ready: 1 });
});
