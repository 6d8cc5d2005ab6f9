import { execFile, spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Order } from '@furasira/contract/routes/orders';
import type { ApiClient } from '@furasira/dev/server/api-client';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { HOME } from '../support/orders';
import { SENT_FROM } from '../support/prescriptions';
import { inherited } from './support/processes';
import { openSite, useSite, type Person, type Site } from './support/site';
import {
  askForReading,
  expectSampleRead,
  openPharmacy,
  paymentOf,
  signUp,
  type Patient,
  type Shop,
} from './support/town';

const site = useSite({ LOG_LEVEL: 'debug' });
let patient: Patient, shop: Shop, courier: Person;
let order: Order, fileRef: string;

beforeAll(async () => {
  const [worker] = await Promise.all([
    site.startWorker(),
    site.startApi(),
    site.ops('grant', 'role', 'moussa@example.org', 'courier', '--name', 'Moussa Diarra'),
  ]);
  [patient, shop, courier] = await Promise.all([
    signUp(site, 'awa@example.org'),
    openPharmacy(site),
    site.signIn('moussa@example.org'),
  ]);

  const request = await askForReading(patient, patient);
  fileRef = request.fileRefs[0]!;
  const lines = await expectSampleRead(patient, request.id);
  await patient.call('POST /prescriptions/:id/send', { params: request, body: { ...SENT_FROM, lines } });
  const quote = await shop.staff.call('PUT /quote-requests/:id/quote', {
    params: request,
    body: { lines: lines.map((line) => ({ ...line, availability: 'available' as const, priceXof: 1500 })) },
  });
  const params = await patient.call('POST /quotes/:id/choose', {
    params: quote,
    body: { mode: 'delivery', address: HOME },
  });
  order = await patient.call('POST /orders/:id/pay', paymentOf(params));

  await shop.staff.call('POST /pharmacy/orders/:id/prepare', { params });
  await shop.staff.call('POST /pharmacy/orders/:id/ready', { params });
  await courier.call('PUT /courier/shift', { body: { onShift: true } });
  await courier.call('POST /deliveries/:id/accept', { params });
  await courier.call('POST /deliveries/:id/collect', { params });
  await courier.call('POST /deliveries/:id/hand-over', { params, body: { code: order.handoverCode! } });
  // A sweep would change rows between the backup and its comparison.
  await worker.stop();
});

test('a photographed prescription is read, quoted, paid and delivered by the build', async () => {
  expect((await patient.call('GET /orders/:id', { params: order })).status).toBe('delivered');
  expect(site.provider.transfers).toMatchObject([{ transaction: { amount: String(order.totalXof) } }]);
});

test('the most talkative log is JSON throughout, and holds no code, token, medicine or person', async () => {
  await patient.call('GET /medicines', { query: { q: 'ciprofloxacine' } });
  await fetch(`${patient.url}/ciprofloxacine?token=${patient.token}`);
  // PostgreSQL quotes the whole of a row that it refuses.
  await site.database.query('alter table complaints add constraint broken check (false)');
  const failure = await patient.attempt('POST /complaints', {
    body: { subject: 'Ciprofloxacine', text: 'Oméprazole' },
  });
  await site.database.query('alter table complaints drop constraint broken');
  expect(failure.error).toBe('internal');
  await expect.poll(site.log).toContain('"status":500');

  const lines = site
    .log()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  // These numbers could be taken for a code.
  const said = JSON.stringify(lines, (key, value) =>
    ['pid', 'ms', 'hostname'].includes(key) ? undefined : value,
  ).replace(/[\d.]+ms|\.[jt]s:\d+:\d+/g, '');
  const codes = [order.handoverCode, ...site.mail.caught.map(({ code }) => code)];
  expect(said).toContain('/deliveries/:id/hand-over');
  expect(said).not.toMatch(new RegExp(`\\b(${codes.join('|')})\\b`));
  expect(said).not.toMatch(/ciproflox|prazole|doliprane|Traoré|@example|76123456|porte bleue/i);
  const { SECRET, GSMA_API_KEY, DATABASE_URL } = site.settings;
  for (const secret of [patient.token, shop.staff.token, courier.token, SECRET, GSMA_API_KEY, DATABASE_URL])
    expect(said).not.toContain(secret);
});

/** Runs the block of docs/operating.md that holds this command. */
async function followManual(command: string, { settings }: Site) {
  const manual = await readFile(new URL('../../docs/operating.md', import.meta.url), 'utf8');
  const block = manual.match(/(?<=```sh\n)[^`]+/g)!.find((script) => script.includes(command))!;
  const env = { ...inherited, ...settings, BACKUP: join(site.folder, 'backup') };
  await promisify(execFile)('sh', ['-ec', block], { env });
}

async function everyRow({ database }: Site) {
  const tables = await database.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rows = tables.map(({ tablename }) => `select '${tablename}' || t::text as row from ${tablename} t`);
  return database.query(`${rows.join(' union all ')} order by 1`);
}

const lacksPgDump = spawnSync('pg_dump', ['--version']).error !== undefined;

test.skipIf(lacksPgDump)('a backup made as the manual says restores whole', async () => {
  const restored = await openSite();
  onTestFinished(() => restored.close());
  await followManual('pg_dump', site);
  await followManual('pg_restore', restored);
  expect(await everyRow(restored)).toEqual(await everyRow(site));

  const returning = patient.at(await restored.startApi());
  const seenBy = async (client: ApiClient) => [
    await client.call('GET /orders/:id', { params: order }),
    await client.call('GET /profiles/:id/records', { params: { id: patient.profileId } }),
    await client.call('GET /medicines', { query: { q: 'amoxiciline' } }),
    await (await client.fetch('GET /media/:fileRef', { params: { fileRef } })).text(),
  ];
  expect(await seenBy(returning)).toEqual(await seenBy(patient));
  expect((await returning.call('POST /orders', shop.cartOf(patient))).number).toBeGreaterThan(order.number);
});
