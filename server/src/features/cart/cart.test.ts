import type { RequestOf } from '@furasira/contract/api';
import type { PaidTier } from '@furasira/contract/rules/tiers';
import { medicineNamed } from '@furasira/test/catalogue';
import { HOME, payFor } from '@furasira/test/orders';
import { addPharmacy } from '@furasira/test/pharmacies';
import { useServer } from '@furasira/test/use-server';
import { beforeAll, describe, expect, it } from 'vitest';

const server = useServer();
let pharmacyId: string;
let doliprane: string, smecta: string, soldOut: string, antibiotic: string, neverStocked: string;

beforeAll(async () => {
  const idOf = async (label: string) => (await medicineNamed(server, label)).id;
  doliprane = await idOf('Doliprane 500 mg');
  smecta = await idOf('Smecta');
  soldOut = await idOf('Maalox');
  antibiotic = await idOf('Amoxicilline 500 mg');
  neverStocked = await idOf('Gaviscon');
  ({ id: pharmacyId } = await addPharmacy(server, {
    name: 'Pharmacie du Pont',
    stock: [
      { medicineId: doliprane, priceXof: 950 },
      { medicineId: smecta, priceXof: 3000 },
      { medicineId: soldOut, priceXof: 2500, available: false },
      { medicineId: antibiotic, priceXof: 1200 },
    ],
  }));
});

async function check(tier: PaidTier | undefined, ...medicineIds: string[]) {
  const patient = await server.addUser({ tier });
  return patient.call('POST /cart/check', { body: { pharmacyId, medicineIds, point: HOME } });
}

async function order(tier: PaidTier | undefined, body: Partial<RequestOf<'POST /orders'>['body']> = {}) {
  const patient = await server.addUser({ tier });
  const send = () =>
    patient.withIdempotencyKey('one tap').attempt('POST /orders', {
      body: {
        pharmacyId,
        profileId: patient.profileId,
        mode: 'delivery',
        address: HOME,
        lines: [{ medicineId: doliprane, qty: 2 }],
        ...body,
      },
    });
  return { ...(await send()), patient, send };
}

describe('checking a cart', () => {
  it('says what can still be ordered, and at what price', async () => {
    expect((await check('freemium', doliprane, soldOut, antibiotic, neverStocked)).lines).toEqual([
      { medicineId: doliprane, state: 'available', priceXof: 950 },
      { medicineId: soldOut, state: 'out_of_stock' },
      { medicineId: antibiotic, state: 'prescription_needed' },
      { medicineId: neverStocked, state: 'out_of_stock' },
    ]);
  });

  it('shows each tier no more than browsing does', async () => {
    const free = await check(undefined, doliprane);
    expect(free.lines).toEqual([{ medicineId: doliprane, state: 'available' }]);
    expect(free.pharmacy).toEqual({ id: pharmacyId, number: 1, distanceKm: 1.2 });
    expect((await check('freemium', doliprane)).pharmacy.name).toBeUndefined();
    expect((await check('premium', doliprane)).pharmacy.name).toBe('Pharmacie du Pont');
  });
});

describe('ordering a cart', () => {
  it('makes one order at the pharmacy’s prices, which a free user can pay', async () => {
    const { data, patient, send } = await order(undefined);
    expect(data).toMatchObject({
      status: 'awaiting_payment',
      lines: [{ medicineId: doliprane, name: 'Doliprane 500 mg', qty: 2, priceXof: 950 }],
      totalXof: 2 * 950 + 800,
    });
    expect((await send()).data?.id).toBe(data!.id);
    expect((await payFor(patient, data!)).data?.status).toBe('paid');
  });

  it('needs Freemium for a second product', async () => {
    const lines = [doliprane, smecta].map((medicineId) => ({ medicineId, qty: 1 }));
    expect(await order(undefined, { lines })).toMatchObject({
      error: 'upgrade_needed',
      details: { perk: 'multiLineCart' },
    });
    expect((await order('freemium', { lines, mode: 'pickup' })).data?.totalXof).toBe(3950);
  });

  it('holds 10 a line, and 500 in a VIP’s bulk order', async () => {
    const of = (qty: number) => [{ medicineId: doliprane, qty }];
    expect((await order(undefined, { lines: of(10) })).status).toBe(200);
    expect(await order('vip', { lines: of(11) })).toMatchObject({
      error: 'over_limit',
      details: { limit: 10 },
    });
    expect(await order('premium', { lines: [...of(10), ...of(10)] })).toMatchObject({
      error: 'invalid_input',
    });
    expect(await order('premium', { lines: of(11), bulk: true })).toMatchObject({ error: 'upgrade_needed' });
    expect((await order('vip', { lines: of(500), bulk: true })).data).toMatchObject({
      bulk: true,
      itemsXof: 475_000,
    });
    expect(await order('vip', { lines: of(501), bulk: true })).toMatchObject({ details: { limit: 500 } });
  });

  it('schedules for a VIP only, and not in the past', async () => {
    expect(await order('premium', { scheduledFor: '2027-04-20' })).toMatchObject({ error: 'upgrade_needed' });
    expect(await order('vip', { scheduledFor: '2027-04-13' })).toMatchObject({ error: 'schedule_invalid' });
    expect((await order('vip', { scheduledFor: '2027-04-20' })).data?.scheduledFor).toMatch(/^2027-04-20/);
  });

  it('refuses the whole cart for one line that is gone, restricted or not at the price seen', async () => {
    for (const [line, error] of [
      [{ medicineId: soldOut }, 'out_of_stock'],
      [{ medicineId: neverStocked }, 'out_of_stock'],
      [{ medicineId: antibiotic }, 'prescription_needed'],
      [{ medicineId: smecta, priceXof: 2900 }, 'price_changed'],
    ] as const) {
      const refused = await order('vip', {
        lines: [
          { medicineId: doliprane, qty: 1, priceXof: 950 },
          { ...line, qty: 1 },
        ],
      });
      expect(refused).toMatchObject({ status: 409, error });
      expect((await refused.patient.call('GET /orders')).items).toEqual([]);
    }
  });

  it('cannot be for a stranger', async () => {
    const { profileId } = await server.addUser();
    expect((await order('vip', { profileId })).status).toBe(404);
  });
});
