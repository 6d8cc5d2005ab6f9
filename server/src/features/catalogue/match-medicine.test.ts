import { medicineTitle } from '@furasira/contract/rules/medicines';
import { useServer } from '@furasira/test/use-server';
import { describe, expect, it } from 'vitest';
import { importMedicines } from './import-medicines';
import { createMatcher, matchMedicines } from './match-medicine';

const server = useServer();
const match = async (name: string, dose: string) =>
  (await matchMedicines(server.db, { name, dose })).map((found) => `${medicineTitle(found)} ${found.form}`);

describe('a prescribed line', () => {
  it.each([
    ['Artésunate inj', '60 mg', 'Artésunate 60 mg injection'],
    ['Maalox susp buv', '', 'Maalox suspension'],
    ['Quinine', '400 mg', 'Quinine 400 mg/4 ml injection'],
    ['CIPROFLOXACINE cp', '500mg', 'Ciprofloxacine 500 mg tablet'],
    ['OMEPRAZOLE gélules 20mg', '', 'Oméprazole 20 mg capsule'],
    ['BALEMBO', 'sirop', 'Balembo syrup'],
    ['KETOCONAZOLE crème', '2%', 'Kétoconazole 2 % cream'],
    ['DICLOFENAC comp', '50mg', 'Diclofénac 50 mg tablet'],
    ['TRAMADOL gél', '50mg', 'Tramadol 50 mg capsule'],
    ['Coartem', '80/480', 'Coartem 80 mg/480 mg tablet'],
    ['Amoxycillin sirop', '250 mg', 'Amoxicilline 250 mg/5 ml suspension'],
    ['Doliprane cp eff 0,5 g', '500 mg', 'Doliprane 500 mg effervescent'],
  ])('%s %s names %s', async (name, dose, product) => {
    expect((await match(name, dose))[0]).toBe(product);
  });

  it('names a brand alone, and a generic before its brands', async () => {
    expect(await match('Doliprane', '1000 mg')).toEqual(['Doliprane 1 g tablet']);
    expect(await match('Paracétamol', '1000 mg')).toEqual(['Paracétamol 1 g tablet', 'Doliprane 1 g tablet']);
  });

  it.each([
    ['Amlodipine', '50 mg'],
    ['Amlodipine', ''],
    ['Amlodipine 10 mg', '5 mg'],
    ['Amlodipine 10', '5 mg'],
    ['Doxycycline', '2OOmg'],
    ['Coartem', '80 mg'],
    ['Levothyrox', '100 mg'],
    ['Metformine LP', '500 mg'],
    ['Ciprofloxacine inj', '500 mg'],
    ['Predniso', '20 mg'],
    ['', '500 mg'],
  ])('"%s %s" names nothing rather than something else', async (name, dose) => {
    expect(await match(name, dose)).toEqual([]);
  });
});

describe('a spreadsheet row', () => {
  it('tells an adult’s syrup from a child’s when only the pack says which', async () => {
    const rows = ['Sirop adulte, fl/100 ml', 'Sirop enfant, fl/100 ml'].map((pack) => ({
      name: 'KALMATOU',
      pack,
    }));
    await server.services.transact((tx) => importMedicines(tx, rows));
    const matchRow = createMatcher(server.db);
    expect(await Promise.all(rows.map(matchRow))).toMatchObject(rows.map((medicine) => ({ medicine })));
    expect((await matchRow({ name: 'Kalmatou sirop' })).outcome).toBe('ambiguous');
  });

  it('does not let one cell hide what another says', async () => {
    const matchRow = createMatcher(server.db);
    const cells = { dose: '500 mg', form: 'Comprimé', pack: 'Boîte de 30' };
    const outcomes = ['GLUCOPHAGE 500', 'GLUCOPHAGE LP', 'GLUCOPHAGE 850'].map(
      async (name) => (await matchRow({ ...cells, name })).outcome,
    );
    expect(await Promise.all(outcomes)).toEqual(['matched', 'other_form', 'other_strength']);
  });

  it('is unknown when its name is too long to look for', async () => {
    expect((await createMatcher(server.db)({ name: 'ɲa'.repeat(1900) })).outcome).toBe('unknown');
  });

  it('finds every product by its own label', async () => {
    const matchRow = createMatcher(server.db);
    for (const { id, name, strength, form, pack } of await server.db
      .selectFrom('medicines')
      .selectAll()
      .execute()) {
      expect(await matchRow({ name: name.toUpperCase(), dose: strength, form, pack })).toMatchObject({
        medicine: { id },
      });
    }
  });

  it.each([
    ['DOLIPRANE 500MG CPR B/16', 'matched'],
    ['Doliprane500 boîte de 2 x 8', 'matched'],
    ['PARACETAMOL SIROP 120MG/5ML FL/100ML', 'matched'],
    ['KETODERM 2% CREME T/15G', 'matched'],
    ['DOLIPRANE 500MG CPR B/100', 'other_pack'],
    ['DOLIPRANE 750MG', 'other_strength'],
    ['DOLIPRANE 500MG SUPPO', 'other_form'],
    ['DOLIPRANE', 'ambiguous'],
    ['KETODERM CREME T/15G', 'ambiguous'],
    ['BALEMBO SIROP', 'matched'],
    ['Savon de Koulikoro', 'unknown'],
  ])('%s is %s', async (name, outcome) => {
    expect((await createMatcher(server.db)({ name })).outcome).toBe(outcome);
  });
});
