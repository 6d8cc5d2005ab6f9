import type { RequestParts, RouteName } from '@furasira/contract/api';
import { routes } from '@furasira/contract/routes/index';
import { shiftAt } from '@furasira/contract/rules/duty';
import type { PaidTier } from '@furasira/contract/rules/tiers';
import { ApiClient } from '@furasira/dev/server/api-client';
import { beforeAll, expect, test } from 'vitest';
import { medicineNamed } from '../support/catalogue';
import { HOME, payFor } from '../support/orders';
import { addPharmacy, type TestPharmacy } from '../support/pharmacies';
import { sendQuote, sendRequest, SENT_FROM } from '../support/prescriptions';
import { TEST_START, type TestUser } from '../support/server';
import { listen } from '../support/sockets';
import { useServer } from '../support/use-server';

const PLANTED = { name: 'Pharmacie Zzyzx', district: 'Qwxbougou', lat: 12.623457, lng: -7.998761 };
const SHELF_PRICE = 987_655;
const QUOTED_PRICE = 876_545;
const DECLINED_PHONE = '99 99 99 91';

// A position is recognised by its first decimals, so that a rounded one is found too. 12.623Z ends a time.
const MARKERS = {
  name: /zzyzx/i,
  district: /qwxbougou/i,
  latitude: /12\.623(?!Z|\+)/,
  longitude: /-7\.99[89]/,
  shelfPrice: new RegExp(`\\b${SHELF_PRICE}\\b`),
  quotedPrice: new RegExp(`\\b${QUOTED_PRICE}\\b`),
};
const EVERYTHING = Object.keys(MARKERS);

const server = useServer();
let pharmacy: TestPharmacy;
let browsedId: string;
let orderedId: string;

beforeAll(async () => {
  browsedId = (await medicineNamed(server, 'Advil 200 mg')).id;
  orderedId = (await medicineNamed(server, 'Doliprane 500 mg')).id;
  pharmacy = await addPharmacy(server, {
    ...PLANTED,
    duty: [shiftAt(TEST_START)],
    stock: [
      { medicineId: browsedId, priceXof: SHELF_PRICE },
      { medicineId: orderedId, priceXof: 900 },
    ],
  });
});

/** Keeps every answer that the client gets from now on, refusals and headers included. */
function overhear(client: ApiClient) {
  const answers: string[] = [];
  const send = client.fetch.bind(client);
  client.fetch = async (name: RouteName, request?: RequestParts) => {
    const response = await send(name, request);
    answers.push(JSON.stringify([...response.headers]), await response.clone().text());
    return response;
  };
  return answers;
}

function markersIn(texts: string[]) {
  return Object.entries(MARKERS).flatMap(([marker, sign]) =>
    texts.some((text) => sign.test(text)) ? marker : [],
  );
}

/** Calls each GET route of the contract, with each of these ids where it takes one. */
async function readEverything(client: ApiClient, ids: string[]) {
  const reads = (Object.keys(routes) as RouteName[]).filter((name) => name.startsWith('GET'));
  for (const name of reads) {
    const tried = name.includes(':id') ? [browsedId, pharmacy.id, ...ids] : [undefined];
    await Promise.all(tried.map((id) => client.fetch(name, { params: { id }, query: SENT_FROM })));
  }
}

/** Browses, fills a cart, gets a quote and fails to pay: all that can be done short of paying the pharmacy. */
async function shopWithoutPaying(patient: TestUser) {
  const { profileId } = patient;
  const cart = { profileId, pharmacyId: pharmacy.id, mode: 'pickup' as const, point: SENT_FROM };
  await patient.call('POST /cart/check', { body: { ...cart, medicineIds: [browsedId, orderedId] } });
  const guess = await patient.attempt('POST /orders', {
    body: { ...cart, lines: [{ medicineId: browsedId, qty: 1, priceXof: 5 }] },
  });
  expect(guess.error).toBe('price_changed');

  const dropped = await patient.call('POST /orders', {
    body: { ...cart, lines: [{ medicineId: orderedId, qty: 1 }] },
  });
  await patient.call('PATCH /orders/:id', { params: dropped, body: { mode: 'delivery', address: HOME } });
  await patient.call('POST /orders/:id/cancel', { params: dropped });

  const request = await sendRequest(patient);
  const quote = await sendQuote(pharmacy.staff, request.id, { priceXof: QUOTED_PRICE });
  await readEverything(patient, [request.id]);

  const order = await patient.call('POST /quotes/:id/choose', { params: quote, body: { mode: 'pickup' } });
  const { payments } = await patient.call('POST /orders/:id/pay', {
    params: order,
    body: { method: 'mobile_money', phone: DECLINED_PHONE, totalXof: order.totalXof },
  });
  expect(payments).toMatchObject([{ status: 'failed' }]);
  await patient.call('POST /orders/:id/check-payment', { params: order });
  await patient.attempt('POST /orders/:id/switch-to-pickup', { params: order });
  const complaint = await patient.call('POST /complaints', {
    body: { subject: 'Paiement', text: 'Refusé.', orderId: order.id },
  });
  await readEverything(patient, [request.id, order.id, dropped.id, complaint.id]);
  return order;
}

const tiers: { who: string; tier?: PaidTier; lapsed?: boolean; sees: string[] }[] = [
  { who: 'a free user', sees: ['quotedPrice'] },
  { who: 'a lapsed VIP', tier: 'vip', lapsed: true, sees: ['quotedPrice'] },
  { who: 'Freemium', tier: 'freemium', sees: EVERYTHING.filter((marker) => marker !== 'name') },
  { who: 'Premium', tier: 'premium', sees: EVERYTHING },
  { who: 'VIP', tier: 'vip', sees: EVERYTHING },
];

test.each(tiers)('$who learns only what the tier allows, until paying', async ({ tier, lapsed, sees }) => {
  const patient = await server.addUser({ tier });
  if (lapsed)
    await server.db
      .updateTable('subscriptions')
      .set({ expiresAt: TEST_START })
      .where('userId', '=', patient.userId)
      .execute();
  const answers = overhear(patient);
  const { events, topics } = await listen(patient);

  const order = await shopWithoutPaying(patient);
  await expect.poll(topics).toEqual(expect.arrayContaining(['requests', 'orders', 'complaints']));
  expect(answers.join()).toContain('quote_received');
  expect(markersIn([...answers, JSON.stringify(events)])).toEqual(sees);

  expect((await payFor(patient, order)).data?.status).toBe('paid');
  expect(markersIn(answers.slice(-1))).toEqual(['name', 'district', 'latitude', 'longitude', 'quotedPrice']);

  // Paying opens that order, and not the pharmacy's other appearances.
  answers.length = 0;
  await patient.call('GET /medicines/:id/offers', { params: { id: browsedId }, query: SENT_FROM });
  await patient.call('GET /pharmacies/on-duty', { query: SENT_FROM });
  expect(markersIn(answers)).toEqual(sees.filter((marker) => marker !== 'quotedPrice'));
});

test('someone who is not signed in learns none of it', async () => {
  const visitor = new ApiClient(server.url);
  const answers = overhear(visitor);
  await readEverything(visitor, []);
  expect(answers.join()).toContain('Advil');
  expect(markersIn(answers)).toEqual([]);
});
