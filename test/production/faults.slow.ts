import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@furasira/contract/rules/time';
import { expect, test } from 'vitest';
import { listen } from '../support/sockets';
import { expectEachPaidOnce } from './support/books';
import { startShoppers } from './support/shoppers';
import { useSite } from './support/site';
import { askForReading, expectSampleRead, openPharmacy, signUp } from './support/town';

const SHOPPERS = 8;
/** More than a process has connections, so that losing one at each cut would show. */
const SHORT_CUTS = 14;

const site = useSite();

test('under load, killing each process and cutting the database loses and doubles nothing', async ({
  signal,
}) => {
  const starters = [site.startApi, site.startApi, site.startWorker];
  const processes = await Promise.all(starters.map((start) => start()));
  const shop = await openPharmacy(site);
  const reader = await signUp(site, 'reader@example.org');
  const patients = await Promise.all(
    Array.from({ length: SHOPPERS }, (_, index) => signUp(site, `shopper${index}@example.org`)),
  );
  const shoppers = await startShoppers(site, shop, patients, signal);
  const anyApi = () => site.runningApis()[0]!;
  const { provider, database } = site;

  async function expectService() {
    const before = shoppers.acknowledged.length;
    await expect
      .poll(() => shoppers.acknowledged.length, { timeout: 3 * MINUTE })
      .toBeGreaterThan(before + SHOPPERS);
  }

  async function expectDrained(rows: string) {
    await expect
      .poll(() => database.query(`select id from ${rows}`), { timeout: 3 * MINUTE, interval: 500 })
      .toEqual([]);
  }

  /** Leaves each shopper's payment hanging with its money taken, and a photo half read, when the fault strikes. */
  async function strike(fault: () => Promise<unknown>) {
    await expectService();
    const { id } = await askForReading(reader.at(anyApi()), reader);
    await site.jobUnderWay('extractLines', id);
    const before = provider.transfers.length;
    provider.manner = 'neverAnswer';
    await expect.poll(() => provider.transfers.length, { interval: 10 }).toBeGreaterThan(before + 2);
    provider.manner = 'approveAtOnce';
    await fault();
    return id;
  }

  const drafts = [];
  for (const [index, start] of starters.entries()) {
    drafts.push(await strike(() => processes[index]!.kill()));
    processes[index] = await start();
  }
  // Long enough for the worker to miss a sweep.
  drafts.push(await strike(() => database.cut(() => sleep(MINUTE + 5000))));
  await expectService();
  // On a busy machine a reading may run out of time, which leaves the lines to the patient. None may stay pending.
  await expectDrained(`prescription_requests where extraction = 'pending'`);

  for (let cut = 0; cut < SHORT_CUTS; cut += 1) {
    const phones = await Promise.all(site.runningApis().map((api) => listen(reader.at(api))));
    await database.cut();
    await expect.poll(() => phones.map(({ socket }) => socket.connected)).toEqual([false, false]);
  }
  const tills = await Promise.all(site.runningApis().map((api) => listen(shop.staff.at(api))));
  await expectService();
  for (const { topics } of tills) expect(topics()).toContain('orders');

  await shoppers.finish();
  await expectDrained(`refunds where status = 'owed'`);
  await expectEachPaidOnce(site);
  const stored = await database.query(`select id || ' ' || status as fate from orders`);
  expect(stored.map(({ fate }) => fate).sort()).toEqual(
    shoppers.acknowledged.map(({ orderId, status }) => `${orderId} ${status}`).sort(),
  );

  const photos = new Set<string>();
  for (const { patient, fileRef } of shoppers.acknowledged) {
    const response = await patient.at(anyApi()).fetch('GET /media/:fileRef', { params: { fileRef } });
    expect(response.status).toBe(200);
    photos.add(await response.text());
  }
  expect(photos.size).toBe(1);
  for (const id of drafts) {
    const client = reader.at(anyApi());
    const body = await client.call('GET /prescriptions/:id', { params: { id } });
    await expectSampleRead(
      client,
      body.extraction === 'done' ? id : (await client.call('POST /prescriptions', { body })).id,
    );
  }

  expect(await Promise.all(processes.map((running) => running.stop()))).toEqual([0, 0, 0]);
  expect(site.log()).not.toMatch(/doliprane|ciproflox|@example/i);
  console.info(
    `${stored.length} orders, ${provider.transfers.length} transfers, ${shoppers.retries()} requests retried`,
  );
});
