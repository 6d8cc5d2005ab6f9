import { shift } from '@furasira/contract/rules/time';
import { addOrder } from '@furasira/test/orders';
import { listen } from '@furasira/test/sockets';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer();

const fix = (lat: number, secondsAgo = 0) => ({
  lat,
  lng: -7.99,
  at: shift(server.clock.now(), -1000 * secondsAgo).toISOString(),
});

async function startRide() {
  const ride = await addOrder(server, { status: 'out_for_delivery' });
  const { courier, patient, params, order } = ride;
  return {
    ...ride,
    report: (...positions: ReturnType<typeof fix>[]) =>
      courier.call('POST /courier/positions', { body: { positions } }),
    shown: async () => (await patient.call('GET /deliveries/:id/position', { params })).position,
    stored: () =>
      server.db
        .selectFrom('courierPositions')
        .select(['lat', 'at'])
        .where('orderId', '=', order.id)
        .orderBy('at')
        .execute(),
  };
}

async function hearPositions(user: Parameters<typeof listen>[0]) {
  const { events } = await listen(user);
  return () => events.filter(([name]) => name === 'courier:position').map(([, position]) => position);
}

test('the patient, and nobody else, follows the courier', async () => {
  const { params, patient, pharmacy, report } = await startRide();
  const stranger = await server.addUser();
  const [heard, ...overheard] = await Promise.all([patient, stranger, pharmacy.staff].map(hearPositions));
  const position = fix(12.621, 1);
  await report(position);

  await expect.poll(heard!).toEqual([{ orderId: params.id, ...position }]);
  expect(overheard.flatMap((positions) => positions())).toEqual([]);
  const callers = [server.nobody, pharmacy.staff, stranger, patient];
  const outcomes = await Promise.all(
    callers.map((caller) => caller.attempt('GET /deliveries/:id/position', { params })),
  );
  expect(outcomes.map(({ status }) => status)).toEqual([401, 403, 404, 200]);
});

test('positions that arrive late, twice or out of order keep their own times, and the marker never goes back', async () => {
  const { patient, report, shown, stored } = await startRide();
  const heard = await hearPositions(patient);
  const [first, second, third, fourth] = [fix(12.621, 40), fix(12.622, 30), fix(12.623, 20), fix(12.624, 10)];

  await report(third, first);
  await report(first, second, third);
  expect(await shown()).toMatchObject({ lat: third.lat });
  await report(fourth);

  await expect.poll(heard).toMatchObject([third, fourth]);
  expect(await stored()).toEqual(
    [first, second, third, fourth].map(({ lat, at }) => ({ lat, at: new Date(at) })),
  );
});

test('a position dated hours ahead does not hide the next', async () => {
  const { report, shown } = await startRide();
  await report(fix(12.621, -3 * 3600));
  await server.advance(1);
  await report(fix(12.622));
  expect(await shown()).toMatchObject({ lat: 12.622 });
});

test('the handover erases them, those in flight too, and the phone is told to stop', async () => {
  const { order, params, courier, report, stored } = await startRide();
  await report(fix(12.62, 60));
  await Promise.all([
    ...Array.from({ length: 10 }, (_, index) => report(fix(12.621, 30 - index))),
    courier.call('POST /deliveries/:id/hand-over', { params, body: { code: order.handoverCode! } }),
    ...Array.from({ length: 10 }, (_, index) => report(fix(12.622, 10 - index))),
  ]);
  expect(await report(fix(12.623))).toEqual({ carrying: false });
  expect(await stored()).toEqual([]);
});

test('an order cancelled on the road shows no position at once, and keeps none after a minute', async () => {
  const { params, pharmacy, report, shown, stored } = await startRide();
  await report(fix(12.621));
  await pharmacy.staff.call('POST /orders/:id/cancel', { params, body: { reason: 'Lot rappelé' } });
  expect(await shown()).toBeNull();
  await server.advance(1);
  expect(await stored()).toEqual([]);
});
