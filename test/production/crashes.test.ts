import type { Order } from '@furasira/contract/routes/orders';
import { beforeAll, expect, test } from 'vitest';
import { listen } from '../support/sockets';
import { expectEachPaidOnce } from './support/books';
import type { Running } from './support/processes';
import { useSite, type Api } from './support/site';
import { askForReading, openPharmacy, paymentOf, signUp, type Patient, type Shop } from './support/town';

const site = useSite();
let first: Api, second: Api, worker: Running;
let patient: Patient, shop: Shop;

beforeAll(async () => {
  [first, second, worker] = await Promise.all([site.startApi(), site.startApi(), site.startWorker()]);
  [patient, shop] = await Promise.all([signUp(site, 'awa@example.org'), openPharmacy(site)]);
});

/** Causes a fault after the provider has moved the money, and before it has said so. */
async function midTransfer(fault: () => Promise<unknown>, startTransfer: () => Promise<unknown>) {
  const { provider } = site;
  const before = provider.transfers.length;
  provider.manner = 'neverAnswer';
  const started = startTransfer();
  await expect.poll(() => provider.transfers.length).toBe(before + 1);
  await Promise.all([fault(), started]);
  provider.manner = 'approveAtOnce';
}

async function buy() {
  const buyer = patient.at(second);
  return buyer.call(
    'POST /orders/:id/pay',
    paymentOf(await buyer.call('POST /orders', shop.cartOf(patient))),
  );
}

const cancel = (params: Order) => patient.at(second).call('POST /orders/:id/cancel', { params });

async function expectRefunded(params: Order) {
  const refunds = async () => (await patient.at(second).call('GET /orders/:id', { params })).refunds;
  await expect.poll(refunds).toMatchObject([{ status: 'settled' }]);
}

test('an API process dies mid-payment: trying again at the other pays the order, once', async () => {
  const order = await patient.at(first).call('POST /orders', shop.cartOf(patient));
  const payAt = (api: Api) => patient.at(api).call('POST /orders/:id/pay', paymentOf(order));
  await midTransfer(first.kill, () => expect(payAt(first)).rejects.toThrow('fetch failed'));

  expect((await payAt(second)).status).toBe('paid');
  await expectEachPaidOnce(site);
  first = await site.startApi();
});

test('the worker dies mid-refund: the next one settles it, once', async () => {
  const order = await buy();
  await midTransfer(worker.kill, () => cancel(order));
  worker = await site.startWorker();
  await expectRefunded(order);
  await expectEachPaidOnce(site);
});

test('the database goes away mid-reading: requests, jobs and live events return by themselves', async () => {
  const { socket } = await listen(patient.at(first));
  const { id } = await askForReading(patient.at(first), patient);
  await site.jobUnderWay('extractLines', id);
  await site.database.cut(() => worker.logged(/^worker not restarted/));

  // Events were missed meanwhile, so the phone is made to reconnect, which reloads its screens.
  await expect.poll(() => socket.connected).toBe(false);
  const { topics } = await listen(patient.at(first));
  const order = await buy();
  await expect.poll(topics).toContain('orders');
  await cancel(order);
  await expectRefunded(order);
  await expectEachPaidOnce(site);

  expect(await Promise.all([first, second, worker].map((running) => running.stop()))).toEqual([0, 0, 0]);
});
