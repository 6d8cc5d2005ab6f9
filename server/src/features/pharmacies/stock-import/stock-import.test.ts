import { medicineTitle } from '@furasira/contract/rules/medicines';
import { addPharmacy } from '@furasira/test/pharmacies';
import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { workbookOf } from '@furasira/test/workbooks';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

// One test breaks a write on purpose.
const server = useServer({ environment: { LOG_LEVEL: 'silent' } });
const csv = (...rows: string[]) => Buffer.from(['Désignation;Prix;Stock', ...rows].join('\r\n'), 'latin1');

async function preview(staff: TestUser, file: Buffer) {
  const { id, ...counts } = (await staff.upload('POST /pharmacy/stock-imports', file)).data!;
  const params = { id };
  return {
    counts,
    lines: (show: 'matched' | 'leftOut', user = staff) =>
      user.attempt('GET /pharmacy/stock-imports/:id/lines', { params, query: { show } }),
    apply: (user = staff) => user.attempt('POST /pharmacy/stock-imports/:id/apply', { params }),
  };
}

async function stockOf(staff: TestUser) {
  const { items } = await staff.call('GET /pharmacy/stock');
  return items.map((item) => `${medicineTitle(item)}: ${item.priceXof}${item.available ? '' : ', sold out'}`);
}

test('a preview says what matched and why the rest did not, and changes nothing until applied', async () => {
  const { staff } = await addPharmacy(server);
  const rows = [
    ['DOLIPRANE 1000MG CPR B/8;1 500 F;12', 'added'],
    ['Advil 200 mg;900;0', 'repeated'],
    ['ADVIL 200MG;900,00;oui', 'added'],
    ['Brufen 400 mg;1.925;Rupture', 'added'],
    ['Doliprane 750 mg;1800;1', 'other_strength'],
    ['Doliprane 500 mg injectable;1800;1', 'other_form'],
    ['Doliprane 500 mg cpr B/100;6000;1', 'other_pack'],
    ['Doliprane;1800;1', 'ambiguous'],
    ['Savon de Koulikoro;500;1', 'unknown'],
    ['Panadol 500 mg;12,5;1', 'bad_price'],
    ['Nurofen 400 mg;2000;bientôt', 'bad_quantity'],
    ['Aspégic 1 g;2500;1', 'conflicting'],
    ['Aspegic 1000 mg;2600;1', 'conflicting'],
  ] as const;
  const { counts, lines, apply } = await preview(staff, csv(...rows.map(([row]) => row)));

  const shown = [...(await lines('matched')).data!.items, ...(await lines('leftOut')).data!.items].sort(
    (a, b) => a.line - b.line,
  );
  expect(shown.map(({ outcome }) => outcome)).toEqual(rows.map(([, outcome]) => outcome));
  expect(shown[0]).toMatchObject({ line: 2, match: { name: 'Doliprane', strength: '1 g', priceXof: 1500 } });
  expect(shown[4]?.candidates.map(medicineTitle)).toContain('Doliprane 500 mg');
  expect(counts).toEqual({ added: 3, changed: 0, unchanged: 0, leftOut: 10 });
  expect(await stockOf(staff)).toEqual([]);

  await apply();
  expect(await stockOf(staff)).toEqual([
    'Advil 200 mg: 900',
    'Brufen 400 mg: 1925, sold out',
    'Doliprane 1 g: 1500',
  ]);
});

test('a later file changes only what it names, and the same file again changes nothing', async () => {
  const { staff } = await addPharmacy(server);
  await (
    await preview(staff, csv('Advil 200 mg;900;', 'Brufen 400 mg;1900;', 'Doliprane 1 g;1500;'))
  ).apply();

  const workbook = await workbookOf([
    ['Quantité', 'Prix public', 'Dosage', 'Produit'],
    [4, 950, '200 mg', 'Advil'],
    [0, null, '400 mg', 'Brufen'],
  ]);
  const { lines, apply } = await preview(staff, workbook);
  expect((await lines('matched')).data?.items[0]).toMatchObject({
    outcome: 'changed',
    previousPriceXof: 900,
  });
  await apply();
  expect(await stockOf(staff)).toEqual([
    'Advil 200 mg: 950',
    'Brufen 400 mg: 1900, sold out',
    'Doliprane 1 g: 1500',
  ]);
  expect((await preview(staff, workbook)).counts).toEqual({ added: 0, changed: 0, unchanged: 2, leftOut: 0 });
});

test('if one line cannot be written, none is', async () => {
  const { staff } = await addPharmacy(server);
  const { apply } = await preview(staff, csv('Advil 200 mg;900;1', 'Brufen 400 mg;1313;1'));
  await sql`alter table stock add constraint fault check (price_xof <> 1313)`.execute(server.db);
  expect((await apply()).status).toBe(500);
  expect(await stockOf(staff)).toEqual([]);

  await sql`alter table stock drop constraint fault`.execute(server.db);
  await apply();
  expect(await stockOf(staff)).toHaveLength(2);
});

test('a preview serves its own pharmacy, once, until the next one or the next day', async () => {
  const [{ staff }, { staff: stranger }] = [await addPharmacy(server), await addPharmacy(server)];
  const first = await preview(staff, csv('Advil 200 mg;900;1'));
  expect([(await first.apply(stranger)).status, (await first.lines('matched', stranger)).status]).toEqual([
    404, 404,
  ]);

  const second = await preview(staff, csv('Advil 200 mg;950;1'));
  expect((await first.apply()).error).toBe('import_expired');
  expect((await Promise.all([second.apply(), second.apply()])).map(({ status }) => status).sort()).toEqual([
    200, 404,
  ]);

  const third = await preview(staff, csv('Advil 200 mg;975;1'));
  await server.advance(25 * 60);
  expect((await third.apply()).error).toBe('import_expired');
  expect(await stockOf(staff)).toEqual(['Advil 200 mg: 950']);
});

test('a file over 10 MB is refused, naming the limit', async () => {
  const { staff } = await addPharmacy(server);
  expect(await staff.upload('POST /pharmacy/stock-imports', Buffer.alloc(10_000_001, 'a'))).toMatchObject({
    error: 'file_too_large',
    details: { limit: 10 },
  });
});
