import { DAY, dayOf, shift } from '@furasira/contract/rules/time';
import { addCourierOnShift } from '@furasira/test/deliveries';
import { addOrder, noticesAbout } from '@furasira/test/orders';
import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { describe, expect, test } from 'vitest';

const offeredIds = async (courier: TestUser) =>
  (await courier.call('GET /deliveries/offers')).items.map(({ id }) => id);

describe('shifts and offers', () => {
  const server = useServer();

  test('ready deliveries are offered on shift only, priority first, then oldest first', async () => {
    const first = await addOrder(server, { status: 'ready' });
    const second = await addOrder(server, { status: 'ready' });
    const vip = await addOrder(server, { status: 'ready', patient: await server.addUser({ tier: 'vip' }) });
    await addOrder(server, { status: 'preparing' });
    await addOrder(server, { status: 'ready', mode: 'pickup' });

    const courier = await server.addUser({ role: 'courier' });
    expect(await offeredIds(courier)).toEqual([]);
    expect((await courier.attempt('POST /deliveries/:id/accept', first)).error).toBe('off_shift');
    await courier.call('PUT /courier/shift', { body: { onShift: true } });
    expect(await offeredIds(courier)).toEqual([vip, first, second].map(({ order }) => order.id));
  });

  test('a forgotten shift stops counting after twelve hours', async () => {
    const courier = await addCourierOnShift(server);
    await server.advance(11 * 60);
    expect((await courier.call('GET /couriers/on-shift')).count).toBeGreaterThan(0);
    await server.advance(61);
    expect(await courier.call('GET /couriers/on-shift')).toEqual({ count: 0 });
  });

  test('a courier is offered, told of and counted for the parcels of their own town only', async () => {
    const inKati = await addCourierOnShift(server, { lat: 12.744, lng: -8.073 });
    const inSegou = await addCourierOnShift(server, { lat: 13.44, lng: -6.272 });
    const { params, patient, pharmacy } = await addOrder(server, { status: 'ready' });
    expect(await offeredIds(inKati)).toContain(params.id);
    expect(await noticesAbout(inKati, params.id)).toEqual(['delivery_offered']);
    expect([await offeredIds(inSegou), await noticesAbout(inSegou, params.id)]).toEqual([[], []]);
    const everywhere = await patient.call('GET /couriers/on-shift');
    const query = { pharmacyId: pharmacy.id };
    expect(await patient.call('GET /couriers/on-shift', { query })).toEqual({ count: everywhere.count - 1 });
  });

  test('a scheduled order reaches couriers on its day, who are told once', async () => {
    const { order, params } = await addOrder(server, {
      status: 'ready',
      patient: await server.addUser({ tier: 'vip' }),
      scheduledFor: shift(server.clock.now(), DAY),
    });
    const courier = await addCourierOnShift(server);
    expect(await offeredIds(courier)).not.toContain(order.id);
    expect((await courier.attempt('POST /deliveries/:id/accept', { params })).status).toBe(409);

    for (let hours = 0; hours < 30; hours += 10) {
      await courier.call('PUT /courier/shift', { body: { onShift: true } });
      await server.advance(10 * 60);
    }
    await server.advance(1);
    expect(await offeredIds(courier)).toContain(order.id);
    expect((await courier.call('GET /notifications')).items).toMatchObject([
      { kind: 'delivery_offered', subjectId: order.id },
    ]);
  });
});

describe('a job', () => {
  const server = useServer();
  const today = () => ({ query: { day: dayOf(server.clock.now()) } });
  const outcomesOf = async (courier: TestUser) =>
    (await courier.call('GET /courier/runs', today())).items.map(({ outcome }) => outcome);

  test('of twenty couriers who accept at once, one has it', async () => {
    const { params } = await addOrder(server, { status: 'ready' });
    const couriers = await Promise.all(Array.from({ length: 20 }, () => addCourierOnShift(server)));
    const outcomes = await Promise.all(
      couriers.map((courier) => courier.attempt('POST /deliveries/:id/accept', { params })),
    );
    expect(outcomes.filter(({ error }) => error === 'order_taken')).toHaveLength(19);

    const shifts = await Promise.all(couriers.map((courier) => courier.call('GET /courier/shift')));
    expect(shifts.filter(({ job }) => job)).toHaveLength(1);
    expect(shifts.findIndex(({ job }) => job)).toBe(outcomes.findIndex(({ status }) => status === 200));
  });

  test('a courier holds one at a time, and stays on shift until it ends', async () => {
    const courier = await addCourierOnShift(server);
    const orders = await Promise.all([1, 2, 3].map(() => addOrder(server, { status: 'ready' })));
    const outcomes = await Promise.all(
      orders.map(({ params }) => courier.attempt('POST /deliveries/:id/accept', { params })),
    );
    expect(outcomes.map(({ error }) => error).sort()).toEqual(['job_in_hand', 'job_in_hand', undefined]);
    expect((await courier.attempt('PUT /courier/shift', { body: { onShift: false } })).error).toBe(
      'job_in_hand',
    );
  });

  test('a courier sees the door and the phone only once it is theirs, and never medicines, name or code', async () => {
    const { order, params } = await addOrder(server, { status: 'ready' });
    const courier = await addCourierOnShift(server);
    const offer = {
      id: order.id,
      number: order.number,
      priority: false,
      distanceKm: expect.closeTo(1.2, 1),
      district: 'Badalabougou',
      pharmacy: {
        name: 'Pharmacie du Marché',
        district: 'Badalabougou',
        lat: 12.62,
        lng: -7.995,
        phone: '+22320221100',
      },
    };
    expect((await courier.call('GET /deliveries/offers')).items).toContainEqual(offer);

    await courier.call('POST /deliveries/:id/accept', { params });
    expect((await courier.call('GET /courier/shift')).job).toEqual({
      ...offer,
      collected: false,
      handoverLocked: false,
      address: { ...order.address, district: undefined },
    });
  });

  test('the right code hands it over, once however often it is sent', async () => {
    const { order, params, courier, read } = await addOrder(server, { status: 'out_for_delivery' });
    const body = { code: order.handoverCode!.split('').join(' ') };
    await Promise.all([1, 2, 3].map(() => courier.call('POST /deliveries/:id/hand-over', { params, body })));
    expect((await read()).status).toBe('delivered');
    expect((await courier.call('GET /courier/shift')).job).toBeNull();
    expect(await outcomesOf(courier)).toEqual(['delivered']);
    expect(await courier.call('GET /courier/totals', today())).toEqual({
      delivered: 1,
      distanceKm: expect.closeTo(1.2, 1),
    });
    expect((await courier.call('GET /courier/runs', { query: { day: '2027-04-13' } })).items).toEqual([]);
  });

  test('twenty guesses at once get five tries, after which the right code is refused too', async () => {
    const { order, params, courier } = await addOrder(server, { status: 'out_for_delivery' });
    const tryCode = (code: string) =>
      courier.attempt('POST /deliveries/:id/hand-over', { params, body: { code } });
    const wrong = order.handoverCode === '0000' ? '1111' : '0000';
    const outcomes = await Promise.all(Array.from({ length: 20 }, () => tryCode(wrong)));
    expect(outcomes.filter(({ error }) => error === 'handover_code_wrong')).toHaveLength(4);
    expect((await tryCode(order.handoverCode!)).error).toBe('handover_locked');
    expect((await courier.call('GET /courier/shift')).job?.handoverLocked).toBe(true);
  });

  test('one given back before collection is offered again at once', async () => {
    const [courier, colleague] = [await addCourierOnShift(server), await addCourierOnShift(server)];
    const { params, read } = await addOrder(server, { status: 'ready', courier });
    await courier.call('POST /deliveries/:id/give-back', { params });
    expect(await read()).toMatchObject({ status: 'ready', courier: null });
    expect(await offeredIds(colleague)).toContain(params.id);
    expect(await noticesAbout(colleague, params.id)).toEqual(['delivery_offered', 'delivery_offered']);
  });

  test.each([
    ['give-back', 'given_back'],
    ['nobody-home', 'nobody_home'],
  ] as const)(
    'after %s on the road, it is offered again once back at the pharmacy',
    async (step, outcome) => {
      const courier = await addCourierOnShift(server);
      const { params, read } = await addOrder(server, { status: 'out_for_delivery', courier });
      const colleague = await addCourierOnShift(server);
      await courier.call(`POST /deliveries/:id/${step}`, { params });
      expect(await read()).toMatchObject({ status: 'ready', courier: null });
      expect(await courier.call('GET /courier/shift')).toMatchObject({ job: null, toReturn: params });
      expect(await offeredIds(colleague)).not.toContain(params.id);
      expect((await colleague.attempt('POST /deliveries/:id/accept', { params })).error).toBe('order_taken');
      expect((await colleague.attempt('POST /deliveries/:id/drop-off', { params })).status).toBe(404);
      const another = await addOrder(server, { status: 'ready' });
      expect((await courier.attempt('POST /deliveries/:id/accept', another)).error).toBe('job_in_hand');

      await courier.call('POST /deliveries/:id/drop-off', { params });
      expect(await noticesAbout(colleague, params.id)).toEqual(['delivery_offered']);
      expect(await offeredIds(colleague)).toContain(params.id);
      expect(await outcomesOf(courier)).toEqual([outcome]);
      expect(await courier.call('GET /courier/totals', today())).toEqual({ delivered: 0, distanceKm: 0 });
    },
  );

  test('a parcel whose order is cancelled on the road is still taken back, and offered to nobody', async () => {
    const { params, pharmacy, courier } = await addOrder(server, { status: 'out_for_delivery' });
    const colleague = await addCourierOnShift(server);
    await pharmacy.staff.call('POST /orders/:id/cancel', { params, body: { reason: 'Mauvais paquet' } });
    expect(await courier.call('GET /courier/shift')).toMatchObject({ job: null, toReturn: params });
    await courier.call('POST /deliveries/:id/drop-off', { params });
    expect((await courier.call('GET /courier/shift')).toReturn).toBeNull();
    expect(await noticesAbout(colleague, params.id)).toEqual([]);
  });

  test('a courier who never reaches the pharmacy holds an order for two hours at most', async () => {
    const [silent, colleague] = [await addCourierOnShift(server), await addCourierOnShift(server)];
    const accepted = await addOrder(server, { status: 'ready', courier: silent });
    const missed = await addOrder(server, { status: 'out_for_delivery' });
    const carried = await addOrder(server, { status: 'out_for_delivery' });
    await missed.courier.call('POST /deliveries/:id/nobody-home', missed);
    const offered = async () => {
      const ids = await offeredIds(colleague);
      return [accepted, missed, carried].map(({ params }) => ids.includes(params.id));
    };

    await server.advance(119);
    expect(await offered()).toEqual([false, false, false]);
    await server.advance(2);
    expect(await offered()).toEqual([true, true, false]);
    expect(await noticesAbout(silent, accepted.params.id)).toEqual([
      'delivery_offered',
      'delivery_withdrawn',
    ]);
  });

  test.each(['collect', 'give-back', 'nobody-home', 'hand-over'] as const)(
    '%s is for its own courier alone',
    async (step) => {
      const { order, params, patient } = await addOrder(server, { status: 'out_for_delivery' });
      const callers = [server.nobody, patient, await addCourierOnShift(server)];
      const request = { params, body: { code: order.handoverCode } };
      const responses = await Promise.all(
        callers.map((caller) => caller.fetch(`POST /deliveries/:id/${step}`, request)),
      );
      expect(responses.map(({ status }) => status)).toEqual([401, 403, 404]);
    },
  );
});
