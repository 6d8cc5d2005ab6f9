import { distanceKm } from '@furasira/contract/rules/geo';
import { openSession } from '@furasira/server/features/auth/sessions';
import { addOrder } from '@furasira/test/orders';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';
import { ApiClient } from '../../server/api-client';
import { deliverOrders } from './deliver-orders';
import { positionOnRide } from './ride';

const server = useServer({ demo: true });

function playRound() {
  const { services, url } = server;
  const actAs = async (userId: string) =>
    new ApiClient(url, await services.transact((tx) => openSession(tx, userId)));
  return deliverOrders({ services, actAs });
}

test('a demo courier takes a ready order to the door in about a minute', async () => {
  const { patient, params, read } = await addOrder(server, { status: 'ready' });
  for (let round = 0; round < 3; round++) await playRound();
  expect((await patient.call('GET /deliveries/:id/position', { params })).position).not.toBeNull();

  await server.advance(1.1);
  await playRound();
  expect((await read()).status).toBe('delivered');
});

test('the test login starts off shift, and once on it has the first chance at an offer', async () => {
  const courier = await server.login('courier');
  expect((await courier.call('GET /courier/shift')).onShift).toBe(false);
  await courier.call('PUT /courier/shift', { body: { onShift: true } });
  const { read } = await addOrder(server, { status: 'ready' });
  await playRound();
  expect((await read()).courier).toBeNull();

  await server.advance(1);
  await playRound();
  expect((await read()).courier).not.toBeNull();
});

test('a ride across the river passes over the Martyrs’ bridge, either way', () => {
  const [niarela, badalabougou] = [
    { lat: 12.64, lng: -7.984 },
    { lat: 12.622, lng: -7.987 },
  ];
  const midBridge = { lat: 12.6305, lng: -7.9921 };
  for (const [start, end] of [
    [niarela, badalabougou],
    [badalabougou, niarela],
  ]) {
    const ride = Array.from({ length: 101 }, (_, percent) => positionOnRide(start!, end!, percent / 100));
    expect(Math.min(...ride.map((position) => distanceKm(position, midBridge)))).toBeLessThan(0.05);
    expect(distanceKm(ride.at(-1)!, end!)).toBeCloseTo(0);
  }
});
