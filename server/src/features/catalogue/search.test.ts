import { medicineTitle } from '@furasira/contract/rules/medicines';
import { medicineNamed } from '@furasira/test/catalogue';
import { useServer } from '@furasira/test/use-server';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const server = useServer();
const search = async (q: string) => (await server.nobody.call('GET /medicines', { query: { q } })).items;

it.each([
  ['paracetamol', 'Paracétamol 500 mg'],
  ['  PARACÉTAMOL ', 'Paracétamol 500 mg'],
  ['doxycy', 'Doxycycline 100 mg'],
  ['doliprane 1000', 'Doliprane 1 g'],
  ['doliprane500mg', 'Doliprane 500 mg'],
  ['doliprane 500 m', 'Doliprane 500 mg'],
  ['doliprane 500m', 'Doliprane 500 mg'],
  ['doliprane compr', 'Doliprane 500 mg'],
  ['metformine 1g', 'Metformine 1000 mg'],
  ['coartem 80/480', 'Coartem 80 mg/480 mg'],
  ['sirop de paracétamol', 'Paracétamol 120 mg/5 ml'],
  ["tot'hema", 'Tot’héma'],
  ['tothema', 'Tot’héma'],
  ['vitamine c', 'Vitamine C 500 mg'],
])('finds %s as typed', async (typed, title) => {
  const [first] = await search(typed);
  expect(medicineTitle(first!)).toBe(title);
  expect(first!.approximate).toBeUndefined();
});

it.each([
  ['amoxiciline', 'Amoxicilline'],
  ['amoksiciline', 'Amoxicilline'],
  ['parasetamole', 'Paracétamol'],
  ['paraset', 'Paracétamol'],
  ['dolipran 500', 'Doliprane'],
  ['dloiprane', 'Doliprane'],
  ['koartem', 'Coartem'],
  ['flagil', 'Flagyl'],
  ['kinine', 'Quinine'],
  ['eferalgant', 'Efferalgan'],
])('forgives %s', async (typed, name) => {
  expect((await search(typed))[0]?.name).toBe(name);
});

it('says when it has corrected, and never adds a look-alike to a name typed right', async () => {
  expect(await search('prednisolome')).toMatchObject([{ approximate: true }, { approximate: true }]);
  expect((await search('prednisone')).map(({ name }) => name)).toEqual(['Prednisone', 'Cortancyl']);
});

it('finds nothing for what is no medicine, whatever is typed', async () => {
  for (const typed of [
    '',
    '   ',
    'chaussure',
    "' & !(:* \\",
    '%',
    '\0',
    '9'.repeat(120),
    'ﷺ'.repeat(120),
    '㌖'.repeat(120),
  ])
    expect(await search(typed)).toEqual([]);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 12 }), async (q) => {
      expect((await server.nobody.attempt('GET /medicines', { query: { q } })).status).toBe(200);
    }),
    { numRuns: 40 },
  );
});

it('pages through a family, with what needs no prescription first', async () => {
  const page = (offset: number, limit: number) =>
    server.nobody.call('GET /medicines', { query: { family: 'pain', offset, limit } });
  const [whole, first, rest] = await Promise.all([page(0, 100), page(0, 20), page(20, 100)]);
  expect(first.nextOffset).toBe(20);
  expect([...first.items, ...rest.items]).toEqual(whole.items);
  const restricted = whole.items.map(({ prescriptionOnly }) => prescriptionOnly);
  expect(restricted.lastIndexOf(false) + 1).toBe(restricted.indexOf(true));
});

it('gives as equivalents only the same substance, strength and form', async () => {
  const { id } = await medicineNamed(server, 'Doliprane 500 mg');
  const { equivalents } = await server.nobody.call('GET /medicines/:id', { params: { id } });
  expect(equivalents.map(medicineTitle)).toEqual(['Panadol 500 mg', 'Paracétamol 500 mg']);
});
