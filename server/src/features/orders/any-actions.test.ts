import type { Order } from '@furasira/contract/routes/orders';
import { ORDER_STATUSES } from '@furasira/contract/rules/orders';
import type { Behaviour } from '@furasira/dev/server/stand-ins/fake-gateway';
import { addOrder, keptByProvider, payFor, type TestOrder } from '@furasira/test/orders';
import { addPharmacy } from '@furasira/test/pharmacies';
import { useServer } from '@furasira/test/use-server';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = useServer();

// Written out again, so that a mistake in the rules' own table cannot pass.
const LEGAL_HISTORY =
  /^awaiting_payment( paid( preparing( ready( out_for_delivery ready)*( picked_up$| out_for_delivery( delivered$)?)?)?)?)?( cancelled)?$/;

type Action = (parties: TestOrder, order: Order) => Promise<unknown>;

const pay =
  (behaviour: Behaviour): Action =>
  ({ patient }, order) => {
    server.gateway.next(behaviour);
    return payFor(patient, order);
  };

const answerAll =
  (status: 'succeeded' | 'failed'): Action =>
  (_, { payments }) =>
    Promise.all(payments.map(({ id }) => server.gateway.conclude(id, status)));

const ACTIONS = {
  pay: pay('approve'),
  payAndFail: pay('decline'),
  payAndWait: pay('stayPending'),
  payAndLoseAnswer: pay('loseAnswer'),
  providerTakesMoney: answerAll('succeeded'),
  providerGivesUp: answerAll('failed'),
  changeMode: ({ patient, params }, { mode }) =>
    patient.attempt('PATCH /orders/:id', {
      params,
      body: { mode: mode === 'pickup' ? 'delivery' : 'pickup' },
    }),
  switchToPickup: ({ patient, params }) => patient.attempt('POST /orders/:id/switch-to-pickup', { params }),
  patientCancels: ({ patient, params }) => patient.attempt('POST /orders/:id/cancel', { params }),
  pharmacyCancels: ({ pharmacy, params }) =>
    pharmacy.staff.attempt('POST /orders/:id/cancel', { params, body: { reason: 'Rupture' } }),
  prepare: ({ pharmacy, params }) => pharmacy.staff.attempt('POST /pharmacy/orders/:id/prepare', { params }),
  finish: ({ pharmacy, params }) => pharmacy.staff.attempt('POST /pharmacy/orders/:id/ready', { params }),
  scan: ({ pharmacy }, { pickupCode }) =>
    pharmacy.staff.attempt('POST /pharmacy/pickups', { body: { code: pickupCode ?? '' } }),
  accept: ({ courier, params }) => courier.attempt('POST /deliveries/:id/accept', { params }),
  collect: ({ courier, params }) => courier.attempt('POST /deliveries/:id/collect', { params }),
  giveBack: ({ courier, params }) => courier.attempt('POST /deliveries/:id/give-back', { params }),
  nobodyHome: ({ courier, params }) => courier.attempt('POST /deliveries/:id/nobody-home', { params }),
  dropOff: ({ courier, params }) => courier.attempt('POST /deliveries/:id/drop-off', { params }),
  handOver: ({ courier, params }, { handoverCode }) =>
    courier.attempt('POST /deliveries/:id/hand-over', { params, body: { code: handoverCode ?? '' } }),
  aDayPasses: () => server.advance(25 * 60),
} satisfies Record<string, Action>;
type ActionName = keyof typeof ACTIONS;

/** Chance alone would seldom get an order as far as the door. */
function usualAction({ status, mode, courier }: Order): ActionName {
  if (status === 'ready' && mode === 'delivery') return courier ? 'collect' : 'accept';
  const byStatus: Record<string, ActionName> = {
    paid: 'prepare',
    preparing: 'finish',
    ready: 'scan',
    out_for_delivery: 'handOver',
  };
  return byStatus[status] ?? 'pay';
}

const sum = (movements: { amountXof: number }[]) =>
  movements.reduce((total, { amountXof }) => total + amountXof, 0);
const amountDue = ({ status, totalXof }: Order) =>
  status === 'awaiting_payment' || status === 'cancelled' ? 0 : totalXof;

function expectSound(order: Order) {
  const history = order.steps
    .map(({ kind }) => kind)
    .filter((kind) => ORDER_STATUSES.some((status) => status === kind));
  expect(history.join(' ')).toMatch(LEGAL_HISTORY);
  expect(history.at(-1)).toBe(order.status);
  expect(sum(order.payments.filter(({ status }) => status === 'succeeded')) - sum(order.refunds)).toBe(
    amountDue(order),
  );
  expect(order.courier && order.pickupCode).toBeNull();
}

test('whatever is done to an order, its steps are legal and its money adds up', async () => {
  const pharmacy = await addPharmacy(server);
  const anyAction = fc.oneof(fc.constant('usual' as const), {
    weight: 2,
    arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
  });
  const seen = new Set<string>();

  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(anyAction, { minLength: 12, maxLength: 20 }),
      async (vip, names) => {
        const patient = await server.addUser(vip ? { tier: 'vip' } : {});
        const courier = await server.addUser({ role: 'courier' });
        await courier.call('PUT /courier/shift', { body: { onShift: true } });
        const parties = await addOrder(server, { patient, pharmacy, courier });

        let { order } = parties;
        for (const name of names) {
          const outcome = await ACTIONS[name === 'usual' ? usualAction(order) : name](parties, order);
          expect(outcome).not.toMatchObject({ error: 'internal' });
          order = await parties.read();
          expectSound(order);
        }

        await Promise.all(
          order.payments.map(({ id }) =>
            server.nobody.call('PUT /payments/:id/callback', { params: { id } }),
          ),
        );
        await server.worker.drain();
        expect(await keptByProvider(server, order.id)).toBe(amountDue(await parties.read()));
        for (const event of [
          ...order.steps.map(({ kind }) => kind),
          ...order.refunds.map(({ reason }) => reason),
        ])
          seen.add(event);
      },
    ),
    { numRuns: 30 },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([...ORDER_STATUSES, 'switched_to_pickup', 'unexpected_payment']),
  );
});
