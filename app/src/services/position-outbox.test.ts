import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Fix } from '../device/background-location';
import { createPositionOutbox } from './position-outbox';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

function startRide() {
  const network = { up: true, bursts: [] as Fix[][] };
  const outbox = createPositionOutbox(async (fixes) => {
    if (!network.up) throw new Error('offline');
    network.bursts.push(fixes);
  });
  async function ride(fixes: number, everyMs = 10_000) {
    for (let count = 0; count < fixes; count++) {
      await outbox([{ lat: 12.62, lng: -7.99, ageMs: 0 }]);
      vi.advanceTimersByTime(everyMs);
    }
  }
  return { network, ride };
}

test('a phone that reports every second sends about every ten', async () => {
  const { network, ride } = startRide();
  await ride(60, 1000);
  expect(network.bursts).toHaveLength(7);
});

test('fixes taken offline go together when the network returns, each with its age, and only once', async () => {
  const { network, ride } = startRide();
  network.up = false;
  await ride(2);
  network.up = true;
  await ride(2);
  expect(network.bursts.map((burst) => burst.map(({ ageMs }) => ageMs))).toEqual([[20_000, 10_000, 0], [0]]);
});

test('after an hour offline the newest sixty are sent', async () => {
  const { network, ride } = startRide();
  network.up = false;
  await ride(360);
  network.up = true;
  await ride(1);
  expect(network.bursts[0]).toHaveLength(60);
  expect(network.bursts[0]!.at(-1)!.ageMs).toBe(0);
});
