import { medicineNamed } from '@furasira/test/catalogue';
import { addPharmacy, type TestPharmacy } from '@furasira/test/pharmacies';
import { PRESCRIBED, sendQuote, sendRequest, SENT_FROM } from '@furasira/test/prescriptions';
import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { noticesAbout, payFor } from '@furasira/test/orders';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { importMedicines } from '../catalogue/import-medicines';

const server = useServer();
let near: TestPharmacy, middle: TestPharmacy, far: TestPharmacy;
let patient: TestUser;
let id: string;

beforeAll(async () => {
  const shelf = async (name: string, priceXof: number, available = true) => ({
    medicineId: (await medicineNamed(server, name)).id,
    priceXof,
    available,
  });
  const stock = [
    await shelf('Doliprane 500 mg', 1100, false),
    await shelf('Paracétamol 500 mg', 400),
    await shelf('Oméprazole 20 mg', 1250),
  ];
  near = await addPharmacy(server, { name: 'Pharmacie Proche', stock });
  middle = await addPharmacy(server, { ...SENT_FROM, lat: SENT_FROM.lat + 0.02 });
  far = await addPharmacy(server, { ...SENT_FROM, lat: SENT_FROM.lat + 0.08 });
});
beforeEach(async () => {
  patient = await server.addUser();
  ({ id } = await sendRequest(patient));
});

const quotes = async () => (await patient.call('GET /prescriptions/:id/quotes', { params: { id } })).items;
const status = async () => (await patient.call('GET /prescriptions/:id', { params: { id } })).status;
const choose = (params: { id: string }, mode: 'pickup' | 'delivery' = 'pickup') =>
  patient.attempt('POST /quotes/:id/choose', { params, body: { mode } });

test('a quote is pre-filled from stock, never with an equivalent or another strength', async () => {
  const lines = [
    ...PRESCRIBED,
    { name: 'OMEPRAZOLE', dose: '20MG', qty: 3 },
    { name: 'Oméprazole', dose: '2 mg', qty: 1 },
  ];
  const { worksheet } = await near.staff.call('GET /quote-requests/:id', {
    params: await sendRequest(patient, { lines }),
  });
  expect(worksheet).toMatchObject([
    { answer: { availability: 'missing' }, equivalents: [{ name: 'Paracétamol', priceXof: 400 }] },
    { answer: { availability: 'available', priceXof: 1250, qty: 1 } },
    { answer: { name: 'Oméprazole', priceXof: 1250, qty: 3 } },
    { answer: { dose: '2 mg', priceXof: 0 }, equivalents: [] },
  ]);
});

test('complete quotes rank first, then by total with delivery; names are masked below Premium', async () => {
  const partial = await sendQuote(near.staff, id, { availability: 'missing' });
  const cheapButFar = await sendQuote(far.staff, id, { priceXof: 900 });
  const best = await sendQuote(middle.staff, id);
  expect(await quotes()).toMatchObject([
    { id: best.id, totalXof: 3000, deliveryFeeXof: 950, cheapest: true, nearest: false },
    { id: cheapButFar.id, totalXof: 2800, deliveryFeeXof: 1850, cheapest: false },
    { id: partial.id, totalXof: 1250, deliveryFeeXof: 650, cheapest: false, nearest: true },
  ]);
  expect(JSON.stringify(await quotes())).not.toMatch(/Pharmacie|"lat"/);
  expect((await choose(best, 'delivery')).data).toMatchObject({ totalXof: 3950, deliveryFeeXof: 950 });

  patient = await server.addUser({ tier: 'vip' });
  ({ id } = await sendRequest(patient));
  await sendQuote(near.staff, id);
  expect(await quotes()).toMatchObject([
    { pharmacy: { name: 'Pharmacie Proche' }, deliveryFeeXof: 0, cheapest: false },
  ]);
});

test('the order holds the equivalent, and leaves out what is missing', async () => {
  const quote = await sendQuote(
    near.staff,
    id,
    { availability: 'equivalent', name: 'Paracétamol', priceXof: 400 },
    { availability: 'missing' },
  );
  expect((await quotes())[0]!.lines).toMatchObject([{ insteadOf: { name: 'Doliprane' } }, { priceXof: 0 }]);
  expect((await choose(quote)).data).toMatchObject({
    totalXof: 800,
    lines: [{ name: 'Paracétamol 500 mg', qty: 2 }],
  });
});

test('a quote answers every line, supplies one, and offers only the same substance', async () => {
  const short = { lines: [{ ...PRESCRIBED[0]!, availability: 'available' as const, priceXof: 500 }] };
  expect(
    await near.staff.attempt('PUT /quote-requests/:id/quote', { params: { id }, body: short }),
  ).toMatchObject({ error: 'quote_unanswered_line', details: { line: 2 } });
  await expect(sendQuote(near.staff, id, { priceXof: 0 })).rejects.toThrow('quote_unanswered_line');
  await expect(
    sendQuote(near.staff, id, { availability: 'missing' }, { availability: 'missing' }),
  ).rejects.toThrow('quote_empty');
  await expect(
    sendQuote(near.staff, id, { availability: 'equivalent', name: 'Amoxicilline' }),
  ).rejects.toThrow('quote_not_equivalent');
  await expect(sendQuote(near.staff, id, { priceXof: 10_000_000, qty: 99 })).rejects.toThrow('over_limit');
  expect(await status()).toBe('sent');
});

test('an imported product is pre-filled, however long its name', async () => {
  const name = `OMEZOL ${'GASTRO RESISTANT '.repeat(8)}`.trim();
  await server.services.transact((tx) =>
    importMedicines(tx, [{ name, substance: 'OMEPRAZOLE SODIQUE', strength: '20 mg', form: 'Gélule' }]),
  );
  const imported = await server.db
    .selectFrom('medicines')
    .select('id')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  await far.staff.call('PUT /pharmacy/stock/:id', { params: imported, body: { priceXof: 700 } });

  const { worksheet } = await far.staff.call('GET /quote-requests/:id', { params: { id } });
  await far.staff.call('DELETE /pharmacy/stock/:id', { params: imported });
  expect(worksheet[1]!.product).toMatchObject({ medicineId: imported.id, priceXof: 700 });
});

test('an equivalent is not refused for the way a file spells its substance', async () => {
  const row = { name: 'Ulcizol', substance: 'OMEPRAZOLE SODIQUE', strength: '20 mg', form: 'Gélule' };
  await server.services.transact((tx) => importMedicines(tx, [row]));
  await sendQuote(near.staff, id, {}, { availability: 'equivalent', name: row.name });
  expect((await quotes())[0]!.lines[1]).toMatchObject({ insteadOf: { name: 'Oméprazole' } });
});

test('a quote is revised or withdrawn until chosen, and only what the patient saw can be chosen', async () => {
  const first = await sendQuote(near.staff, id);
  const revised = await sendQuote(near.staff, id, { priceXof: 2000 });
  expect(await quotes()).toMatchObject([{ id: revised.id, totalXof: 5250 }]);
  expect((await choose(first)).error).toBe('quote_changed');

  await near.staff.call('DELETE /quote-requests/:id/quote', { params: { id } });
  expect([await status(), await quotes(), (await choose(revised)).error]).toEqual([
    'sent',
    [],
    'quote_changed',
  ]);

  await choose(await sendQuote(near.staff, id));
  expect((await near.staff.attempt('DELETE /quote-requests/:id/quote', { params: { id } })).error).toBe(
    'request_closed',
  );
  expect((await patient.attempt('POST /prescriptions/:id/cancel', { params: { id } })).error).toBe(
    'request_closed',
  );
});

test('when the pharmacy cancels the order, the other quotes can be chosen again', async () => {
  const [failed, other] = [await sendQuote(near.staff, id), await sendQuote(middle.staff, id)];
  const order = (await choose(failed)).data!;
  await payFor(patient, order);
  expect(await status()).toBe('chosen');

  await near.staff.call('POST /orders/:id/cancel', { params: order, body: { reason: 'Rupture de stock' } });
  expect([await status(), await quotes()]).toMatchObject(['quoted', [{ id: other.id }]]);
  expect((await choose(failed)).error).toBe('quote_changed');
  expect((await choose(other)).status).toBe(200);
});

test('once the only quote has fallen with its order, the patient waits again and is told of the next', async () => {
  const order = (await choose(await sendQuote(near.staff, id))).data!;
  await payFor(patient, order);
  await near.staff.call('POST /orders/:id/cancel', { params: order, body: { reason: 'Rupture de stock' } });
  expect(await status()).toBe('sent');

  await sendQuote(middle.staff, id);
  expect(await noticesAbout(patient, id)).toEqual(['quote_received', 'quote_received']);
});

test.each([0, 4, 8])(
  '20 callers choosing, withdrawing and expiring leave at most one order (expiry after %i answers)',
  async (answers) => {
    const both = [await sendQuote(near.staff, id), await sendQuote(middle.staff, id)];
    await server.advance(23 * 60);
    const withdrawal = near.staff.attempt('DELETE /quote-requests/:id/quote', { params: { id } });
    const choices = Array.from({ length: 18 }, (_, turn) => choose(both[turn % 2]!));
    await Promise.all(choices.slice(0, answers));
    await server.advance(60);

    const won = (await Promise.all(choices)).filter(({ data }) => data);
    const orders = await server.db
      .selectFrom('orders')
      .select(['id', 'quoteId'])
      .where('requestId', '=', id)
      .execute();
    expect((await Promise.all(choices)).filter(({ status }) => status === 409)).toHaveLength(18 - won.length);
    expect(orders.map((order) => order.id)).toEqual(won.map(({ data }) => data!.id));
    expect(orders.length).toBeOneOf(answers > 0 ? [1] : [0, 1]);
    expect(await status()).toBe(orders.length === 1 ? 'chosen' : 'expired');
    expect(orders[0]?.quoteId === both[0]!.id && (await withdrawal).status === 200).toBe(false);
  },
);
