import { expect, test } from 'vitest';
import { deliveryFee, isDue, isPickupCode } from './orders';

test.each([
  [0, 500],
  [0.01, 650],
  [1, 650],
  [1.2, 800],
  [10, 2000],
])('delivery over %d km costs %d F', (distanceKm, feeXof) => {
  expect(deliveryFee(distanceKm, { DELIVERY_BASE_XOF: 500, DELIVERY_PER_KM_XOF: 150 })).toBe(feeXof);
});

test('a scheduled order is due from Bamako midnight on its day', () => {
  expect(isDue('2027-04-15T16:00:00Z', new Date('2027-04-14T23:59:59Z'))).toBe(false);
  expect(isDue('2027-04-15T16:00:00Z', new Date('2027-04-15T00:00:00Z'))).toBe(true);
});

test('a pick-up code is told from a prescription’s however it is spaced', () => {
  expect(['042817', ' 042 817 ', '04-28-17', '04281'].every(isPickupCode)).toBe(true);
  expect(['KMRT4821', 'https://example.org/042817', ''].some(isPickupCode)).toBe(false);
});
