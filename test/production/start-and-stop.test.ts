import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { ApiClient } from '@furasira/dev/server/api-client';
import { beforeAll, describe, expect, test } from 'vitest';
import { listen } from '../support/sockets';
import type { Environment, Running } from './support/processes';
import { useSite, type Api } from './support/site';
import { askForReading, expectSampleRead, signUp } from './support/town';

const site = useSite({ GSMA_URL: '', GSMA_API_KEY: '', GSMA_MERCHANT_ACCOUNT: '' });

async function refusalOf(script: string, changes: Environment) {
  const refused = site.run(script, changes);
  expect(await refused.exitCode).toBe(1);
  return refused.output().trim().split('\n');
}

describe('a start that cannot work says why, a line for each fault', () => {
  test('settings that are missing or malformed', async () => {
    const changes = { DATABASE_URL: 'mysql://localhost/x', SECRET: 'short', SMTP_URL: '', PORT: 'eighty' };
    expect(await refusalOf('start', changes)).toEqual([
      'DATABASE_URL: set it to the postgres:// address of a PostgreSQL database',
      'SECRET: set it to at least 32 random characters',
      'SMTP_URL: set it to an smtp:// or smtps:// address',
      'PORT: set it to a whole number',
    ]);
  });

  test('a database that does not exist', async () => {
    expect(await refusalOf('start:worker', { DATABASE_URL: `${site.database.url}_absent` })).toEqual([
      expect.stringMatching(/^DATABASE_URL: cannot open the database: .*_absent/),
    ]);
  });

  test('a folder that cannot be made', async () => {
    const file = join(site.folder, 'a file');
    await writeFile(file, '');
    expect(await refusalOf('start', { FILES_DIR: file })).toEqual([
      expect.stringMatching(/^FILES_DIR: cannot write in the folder: /),
    ]);
  });
});

describe('two API processes and a worker, started together on an empty database', () => {
  let first: Api, second: Api, worker: Running;
  beforeAll(async () => {
    [first, second, worker] = await Promise.all([site.startApi(), site.startApi(), site.startWorker()]);
  });

  test('serve the starter catalogue and nothing of the demo, with no superuser', async () => {
    for (const { url } of [first, second]) {
      const { items } = await new ApiClient(url).call('GET /medicines', { query: { q: 'amoxiciline' } });
      expect(items[0]?.name).toBe('Amoxicilline');
      expect((await fetch(`${url}/dev/state`)).status).toBe(404);
    }
    expect(await site.database.query('select from users union all select from pharmacies')).toEqual([]);
    expect(await site.database.query('show is_superuser')).toEqual([{ is_superuser: 'off' }]);
  });

  test('a third is refused a port that is taken', async () => {
    expect(await refusalOf('start', { PORT: new URL(first.url).port })).toEqual([
      expect.stringMatching(/^HOST, PORT: cannot listen there: .*EADDRINUSE/),
    ]);
  });

  test('sign people in by e-mail, and report SMS, purchases and payment off', async () => {
    const patient = await signUp(site, 'awa@example.org');
    expect(await patient.call('GET /capabilities')).toMatchObject({
      sms: false,
      purchases: false,
      paymentMethods: [],
    });

    const bySms = await patient.attempt('POST /auth/code', { body: { identifier: '70 00 00 01' } });
    const purchase = await patient.attempt('POST /purchases', { body: { receipts: ['paid:vip:1'] } });
    expect([bySms.error, purchase.error]).toEqual(['sms_unavailable', 'purchases_unavailable']);
    expect(await patient.call('GET /me')).toMatchObject({ role: 'patient', tier: 'none' });
  });

  test('a worker told to stop first finishes the photo that it is reading', async () => {
    const patient = await signUp(site, 'fanta@example.org');
    const { id } = await askForReading(patient, patient);
    await site.jobUnderWay('extractLines', id);
    expect(await worker.stop()).toBe(0);
    await expectSampleRead(patient, id, 5000);
  });

  test('an API process told to stop, even twice, first answers the request under way', async () => {
    const { url, token } = (await signUp(site, 'oumar@example.org')).at(first);
    const { socket } = await listen({ url, token });
    // A proxy opens connections ahead of need, and keeps them open.
    await once(connect(Number(new URL(url).port), '127.0.0.1'), 'connect');
    const slow = request(`${url}/me`, {
      method: 'PATCH',
      agent: new Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');

    const exitCode = first.stop();
    await first.logged(/^stopping/);
    await first.signal('SIGTERM');
    const [response] = await once(slow.end('{"language":"bm"}'), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
    expect(socket.connected).toBe(false);
    expect((await new ApiClient(second.url, token).call('GET /me')).language).toBe('bm');
  });
});
