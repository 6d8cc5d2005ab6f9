import { HOME } from '../../support/orders';
import type { TestServer, TestUser } from '../../support/server';
import { ANYONE, common, nothing, ownChange, owned, ownView, PHARMACY, SIGNED_IN, type Rows } from './row';
import { aMedicine, formWith, TODAY } from './scenes';

const REVIEWER = ['reviewer'] as const;
const SHEET = { uses: 'Contre la douleur.', warnings: 'Ne dépassez pas la dose.' };
const NIGHT = { day: '2027-04-21', part: 'night' } as const;
const STOCK_FILE = Buffer.from('Désignation;Prix\nDoliprane 500 mg cpr;900');

async function anApprovedSheet(server: TestServer) {
  const reviewer = await server.addUser({ role: 'reviewer' });
  const { items } = await reviewer.call('GET /review/sheets', { query: { status: 'missing' } });
  const params = { id: items[0]!.id, language: 'fr' } as const;
  const { revision } = await reviewer.call('PUT /review/sheets/:id/:language', {
    params,
    body: { ...SHEET, revision: 0 },
  });
  await reviewer.call('POST /review/sheets/:id/:language/approve', { params, body: { revision } });
  return { params, body: { ...SHEET, revision } };
}

async function aPharmacy(_server: TestServer, staff: TestUser) {
  const watch = () => staff.call('GET /pharmacy');
  return { watch, secret: (await watch()).id };
}

async function aNightOnDuty(_server: TestServer, staff: TestUser) {
  const query = { from: TODAY };
  await staff.call('PATCH /pharmacy/duty', { body: { shifts: [NIGHT], onDuty: true } });
  return { query, secret: NIGHT.day, watch: () => staff.call('GET /pharmacy/duty', { query }) };
}

async function aStockedMedicine(server: TestServer, staff: TestUser) {
  const { params } = await aMedicine(server);
  await staff.call('PUT /pharmacy/stock/:id', { params, body: { priceXof: 900 } });
  return { params, body: { priceXof: 950 }, watch: () => staff.call('GET /pharmacy/stock') };
}

async function aStockImport(_server: TestServer, staff: TestUser) {
  const { data } = await staff.upload('POST /pharmacy/stock-imports', STOCK_FILE);
  return { params: { id: data!.id }, refusal: 'import_expired' } as const;
}

export const medicineRows: Rows = {
  'GET /medicines': common(ANYONE, nothing, { query: { q: 'doliprane' } }),
  'GET /medicines/:id': common(ANYONE, aMedicine),
  'GET /sheets': common(ANYONE),
  'GET /sheets/:id': common(ANYONE, anApprovedSheet),
  'GET /review/sheets': common(REVIEWER),
  'GET /review/sheets/:id': common(REVIEWER, anApprovedSheet),
  'PUT /review/sheets/:id/:language': common(REVIEWER, anApprovedSheet),
  'POST /review/sheets/:id/:language/approve': common(REVIEWER, anApprovedSheet),
  'POST /review/sheets/:id/:language/withdraw': common(REVIEWER, anApprovedSheet),
  'PUT /review/medicines/:id/prescription-only': common(REVIEWER, aMedicine, {
    body: { prescriptionOnly: false },
  }),

  'GET /medicines/:id/offers': common(SIGNED_IN, aMedicine, { query: HOME }),
  'GET /pharmacies/on-duty': common(SIGNED_IN, nothing, { query: HOME }),
  'GET /pharmacy': ownView(PHARMACY, aPharmacy),
  'PATCH /pharmacy': ownChange(PHARMACY, aPharmacy, { body: { phone: '20 22 33 44' } }),
  'PUT /pharmacy/hours': ownChange(PHARMACY, aPharmacy, { body: { hours: [] } }),
  'GET /pharmacy/duty': ownView(PHARMACY, aNightOnDuty),
  'PATCH /pharmacy/duty': ownChange(PHARMACY, aNightOnDuty, { body: { shifts: [NIGHT], onDuty: false } }),
  'GET /pharmacy/stock': ownView(PHARMACY, aStockedMedicine),
  'PUT /pharmacy/stock/:id': ownChange(PHARMACY, aStockedMedicine),
  'PATCH /pharmacy/stock/:id': owned(PHARMACY, aStockedMedicine),
  'DELETE /pharmacy/stock/:id': ownChange(PHARMACY, aStockedMedicine),
  'POST /pharmacy/stock-imports': common(PHARMACY, nothing, { body: formWith(STOCK_FILE) }),
  'GET /pharmacy/stock-imports/:id/lines': owned(PHARMACY, aStockImport, { query: { show: 'matched' } }),
  'POST /pharmacy/stock-imports/:id/apply': owned(PHARMACY, aStockImport),
};
