import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@furasira/contract/rules/limits';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { workbookOf } from '../support/workbooks';
import { useSite, type Api, type Person } from './support/site';
import { openPharmacy, signUp, type Patient, type Shop } from './support/town';

const AT_ONCE = 5;
const MOST_MEGABYTES = 800;
const MEGABYTE = Buffer.alloc(1_000_000, 'x');

const site = useSite();
let api: Api, patient: Patient, shop: Shop;

beforeAll(async () => {
  api = await site.startApi();
  [patient, shop] = await Promise.all([signUp(site, 'awa@example.org'), openPharmacy(site)]);
});

const atOnce = <Result>(send: () => Promise<Result>) => Promise.all(Array.from({ length: AT_ONCE }, send));
const blank = (width: number, height = width) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

/** Sends a body of 200 MB that never ends, so an answer proves that the server did not wait for it all. */
async function sendEndless({ url, token }: Person, path: string, type: string, opening: string) {
  const sending = request(url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': type },
  });
  Readable.from([opening, ...Array(200).fill(MEGABYTE)]).pipe(sending, { end: false });
  const [response] = await once(sending, 'response', { signal: AbortSignal.timeout(20_000) });
  sending.on('error', () => undefined);
  return json(response).finally(() => sending.destroy());
}

test('an endless file is refused while it is still being sent', async () => {
  const part = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
  const type = 'multipart/form-data; boundary=edge';
  const refusal = { error: 'file_too_large', details: { limit: LIMITS.fileMegabytes } };
  expect(await sendEndless(patient, '/media', type, part)).toEqual(refusal);
  expect(await sendEndless(shop.staff, '/pharmacy/stock-imports', type, part)).toEqual(refusal);
});

test('photos of too many pixels are refused', async () => {
  const photo = await blank(7100).jpeg({ optimiseCoding: false }).toBuffer();
  for (const outcome of await atOnce(() => patient.upload('POST /media', photo)))
    expect(outcome).toMatchObject({ error: 'photo_too_large', details: { limit: LIMITS.photoMegapixels } });
});

test('a strip a million pixels wide is refused', async () => {
  const strip = await blank(1_000_000, 2).png().toBuffer();
  expect((await patient.upload('POST /media', strip)).error).toBe('photo_too_large');
});

test('a workbook is read, and a table of too many rows is refused', async () => {
  const upload = (table: Buffer) => shop.staff.upload('POST /pharmacy/stock-imports', table);
  const workbook = await workbookOf([
    ['Désignation', 'Prix'],
    ['Advil 200 mg', 900],
  ]);
  expect((await upload(workbook)).data).toMatchObject({ added: 1 });
  expect(await upload(Buffer.from(`Désignation;Prix\n${'Advil;900\n'.repeat(900_000)}`))).toMatchObject({
    error: 'table_too_long',
    details: { limit: LIMITS.tableRows },
  });
});

test('several of the largest photos are taken at once, and all of this fits in bounded memory', async () => {
  // A progressive JPEG cannot be decoded a strip at a time: each of these takes 300 MB.
  const photo = await blank(7000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  for (const outcome of await atOnce(() => patient.upload('POST /media', photo)))
    expect(outcome.status).toBe(200);

  await api.stop();
  const { peakMegabytes } = await api.logged(/^stopped/);
  expect(peakMegabytes).toBeLessThan(MOST_MEGABYTES);
});
