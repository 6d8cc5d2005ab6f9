import { MINUTE } from '@furasira/contract/rules/time';
import { addOrder, payFor, twentyAtOnce } from '@furasira/test/orders';
import { addPharmacy } from '@furasira/test/pharmacies';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer();

async function newVip() {
  const parties = { patient: await server.addUser({ tier: 'vip' }), pharmacy: await addPharmacy(server) };
  return { ...parties, place: async () => (await addOrder(server, parties)).order };
}

test('a failed payment, a cancellation and a switch to pick-up each free it again', async () => {
  const { patient, place } = await newVip();
  const nextFee = async () => (await place()).deliveryFeeXof;

  server.gateway.next('stayPending');
  const { data: pending } = await payFor(patient, await place());
  expect(await nextFee()).toBe(800);
  await server.gateway.conclude(pending!.payments[0]!.id, 'failed');

  for (const release of ['cancel', 'switch-to-pickup'] as const) {
    const { data: paid } = await payFor(patient, await place());
    expect(paid).toMatchObject({ status: 'paid', deliveryFeeXof: 0, priority: true });
    expect(await nextFee()).toBe(800);
    await patient.call(`POST /orders/:id/${release}`, { params: { id: paid!.id } });
  }
  expect(await nextFee()).toBe(0);
});

test('twenty parallel payments get one free delivery a month, also across the month’s end', async () => {
  const { patient, place } = await newVip();
  server.clock.advance((Date.parse('2027-04-30T23:55:00Z') - server.clock.now().getTime()) / MINUTE);
  const orders = await twentyAtOnce(place);
  async function payAllWithoutFee() {
    const answers = await Promise.all(orders.map(({ id }) => payFor(patient, { id, totalXof: 4250 })));
    expect(answers.every(({ data, error }) => data ?? error === 'total_changed')).toBe(true);
    return answers.flatMap(({ data }) => data ?? []);
  }

  server.gateway.next('stayPending');
  const april = await payAllWithoutFee();
  expect(april).toHaveLength(1);

  // April's payment ends in May, and still counts for April.
  server.clock.advance(10);
  await server.gateway.conclude(april[0]!.payments[0]!.id, 'succeeded');
  expect(await payAllWithoutFee()).toMatchObject(Array(2).fill({ status: 'paid', deliveryFeeXof: 0 }));
  expect((await place()).deliveryFeeXof).toBe(800);
});
