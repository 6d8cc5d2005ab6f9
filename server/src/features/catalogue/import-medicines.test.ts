import { medicineNamed } from '@furasira/test/catalogue';
import { useServer } from '@furasira/test/use-server';
import { expect, it } from 'vitest';
import type { MedicineRow } from './describe-product';
import { equivalentsOf } from './equivalents';
import { importMedicines } from './import-medicines';
import { loadStarterCatalogue, readStarterRows } from './starter-catalogue';

const server = useServer();
const importRows = (...rows: MedicineRow[]) => server.services.transact((tx) => importMedicines(tx, rows));
const isRestricted = async (name: string) => (await medicineNamed(server, name)).prescriptionOnly;

const paracetamol = { substance: 'PARACETAMOL', strength: '0,5 g', form: 'Comprimé', pack: 'Boîte de 10' };

it('takes the status from the file, else from an equivalent, else asks for a prescription', async () => {
  await importRows(
    { ...paracetamol, name: 'Alphamol' },
    { ...paracetamol, name: 'Betamol', strength: '650 mg' },
    { ...paracetamol, name: 'Gammamol', strength: '325 mg', prescriptionOnly: false },
    { ...paracetamol, name: 'Deltamol', pack: 'Comprimé à libération prolongée, boîte de 10' },
  );
  expect(await Promise.all(['Alphamol', 'Betamol', 'Gammamol', 'Deltamol'].map(isRestricted))).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

it('knows a product again however it is spelled, and changes only a stated status', async () => {
  const row = { ...paracetamol, name: 'DOLIPRANE', pack: 'Comprimé sécable, boite/16' };
  expect(await importRows(row, row)).toEqual({ added: 0, updated: 0, unchanged: 2 });
  expect(await importRows({ ...row, prescriptionOnly: true })).toMatchObject({ updated: 1 });
  expect(await importRows({ ...row, prescriptionOnly: true })).toMatchObject({ unchanged: 1 });
  expect(await importRows({ ...row, pack: 'Boîte de 100' })).toMatchObject({ added: 1 });
});

it('does not take products of unknown strength for equivalents', async () => {
  await importRows(
    { ...paracetamol, name: 'Unomol', strength: '' },
    { ...paracetamol, name: 'Duomol', strength: '' },
  );
  expect(await equivalentsOf(server.db, (await medicineNamed(server, 'Unomol')).id)).toEqual([]);
});

it('makes a new product findable, typos included, in the family of its category', async () => {
  await importRows({ name: 'TENSIOKALM', family: 'Médicaments > Cardiologie-angéiologie' });
  const { items } = await server.nobody.call('GET /medicines', { query: { q: 'tensiocalme' } });
  expect(items).toMatchObject([{ name: 'TENSIOKALM', family: 'heart', form: 'other' }]);
});

it('loads the starter catalogue once when processes start together, and only into an empty one', async () => {
  const count = async () => (await server.db.selectFrom('medicines').select('id').execute()).length;
  await server.db.deleteFrom('medicines').where('name', '<>', 'Maalox').execute();
  await loadStarterCatalogue(server.db);
  expect(await count()).toBe(1);

  await server.db.deleteFrom('medicines').execute();
  await Promise.all([1, 2, 3].map(() => loadStarterCatalogue(server.db)));
  expect(await count()).toBe((await readStarterRows()).length);
});
