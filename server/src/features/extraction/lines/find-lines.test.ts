import { prescribedLine } from '@furasira/contract/routes/catalogue';
import { normaliseStrength } from '@furasira/contract/rules/medicines';
import { PRODUCTS, readTypedPaper, readTypedPrescription as read } from '@furasira/test/extraction';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('how prescribers write', () => {
  test.each([
    ['1) Paracétamol 500 mg cp .......... 02 btes', 'Paracétamol', '500 mg', 2],
    ['- AMOXICILLINE sp 250mg/5ml 1 fl', 'Amoxicilline', '250 mg/5 ml', 1],
    ['3/ Coartem 80/480 IV plaq', 'Coartem', '80/480', 4],
    ['2 Oméprazole gél 20mg 1 gél x 2/j pdt 7 jrs 3 boîtes', 'Oméprazole', '20 mg', 3],
    ['Doliprane 1000 mg, 2 boîtes : 1 cp matin et soir', 'Doliprane', '1000 mg', 2],
    ['2 boîtes de Paracétamol 500', 'Paracétamol', '500', 2],
    ['Paracétamol 500 mg cp B/16 Qté : 3', 'Paracétamol', '500 mg', 3],
    ['Paracétamol 500 mg 1 boîte de 30 comprimés', 'Paracétamol', '500 mg', 1],
    ['Amoxicilline/acide clavulanique 1g/125mg 2 btes', 'Amoxicilline + acide clavulanique', '1 g/125 mg', 2],
    ['b) Doliprane 1gr deux boîtes', 'Doliprane', '1 g', 2],
    ['-KETOCONAZOLEcreme2%02tubes', 'Kétoconazole', '2%', 2],
    ['Amoxicilline 5OOmg O1 bte', 'Amoxicilline', '500 mg', 1],
  ])('%s', async (row, name, dose, qty) => {
    expect(await read(row)).toMatchObject([{ name, dose, qty, sure: true }]);
  });

  test.each([
    '2 sachets x 3/j',
    '2 amp en IM matin et soir',
    '3 cp par jour pendant 10 jours',
    '2 càc x 3/j',
    "2 sachets dans 1 litre d'eau",
    '2 comprimés à sucer lentement 3 fois par jour',
  ])('the directions "%s" are neither a quantity nor a line', async (directions) => {
    expect(await read('- SRO', directions)).toMatchObject([{ name: 'SRO', qty: 1 }]);
  });

  test('a strength or a quantity may stand on the next row', async () => {
    const lines = await read(
      '1. Paracétamol 500 mg',
      '1 cp x 3/j 2 btes',
      '2. Amoxicilline',
      '500 mg gélules 3 btes',
    );
    expect(lines).toMatchObject([
      { name: 'Paracétamol', qty: 2 },
      { name: 'Amoxicilline', dose: '500 mg', qty: 3 },
    ]);
  });

  test('a quantity may follow the directions on a row of its own', async () => {
    expect(await read('Paracétamol 500 mg', '1 cp x 3/j', 'Qté : 2 boîtes')).toMatchObject([{ qty: 2 }]);
  });

  test.each([
    ['Amoxicilline sp 250 mg', 'syrup'],
    ['Amoxicilline gél 500 mg', 'capsule'],
    ['Kétoconazole gel 2%', 'gel'],
    ['Doliprane 1 g cp eff', 'effervescent'],
    ['Doliprane 1 g', undefined],
  ])('the form of "%s" is %s', async (row, form) => {
    expect((await read(row)).map((line) => line.form)).toEqual([form]);
  });

  test("the form's own fields and the doctor's remarks are no lines", async () => {
    const rows = [
      'Âge : 5 ans Poids : 20 kg',
      'TDR palu : positif',
      'Allergie : amoxicilline',
      "Boire 2 litres d'eau par jour",
      'Tél : 20 00 00 30',
    ];
    expect(await read(...rows)).toEqual([]);
  });
});

describe('never a silent guess', () => {
  test.each(['Oméprazole', 'Ésoméprazole'])('%s is not taken for its neighbour', async (name) => {
    expect(await read(`5 ${name} 20 mg 1 bte`)).toMatchObject([{ name, sure: true }]);
  });

  test('a name between two medicines is unsure, and offers both', async () => {
    const [line] = await read('[B|D]é[t|x]améthasone 4 mg 1 bte');
    expect(line).toMatchObject({ sure: false, suggestions: ['Bétaméthasone', 'Dexaméthasone'] });
  });

  test('a strength that the medicine does not come in stays as read, and is unsure', async () => {
    expect(await read('Métronidazole 50 mg 1 bte')).toMatchObject([{ dose: '50 mg', sure: false }]);
    expect(await read('Oméprazole 120 mg 1 bte')).toMatchObject([{ dose: '120 mg', sure: false }]);
  });

  test("the medicine's strengths settle a faint digit", async () => {
    expect(await read('Métronidazole [|2]50 mg 1 bte')).toMatchObject([{ dose: '250 mg' }]);
  });

  test.each(['45 btes', '[4|9] btes', '2 btes 3 btes'])('the quantity "%s" is unsure', async (quantity) => {
    expect(await read(`Paracétamol 500 mg ${quantity}`)).toMatchObject([{ dose: '500 mg', sure: false }]);
  });

  test.each([
    'Rabéprazole',
    'Doliprone',
    'Paracétamol codéine',
    'Co Doliprane',
    'Métronidazole LP',
    'Vitamine B6',
  ])('the unlisted %s passes through as read', async (name) => {
    expect(await read(`- ${name} 500 mg 2 btes`)).toMatchObject([
      { name, dose: '500 mg', qty: 2, sure: false },
    ]);
  });

  test('a number of tablets is no number of packs', async () => {
    expect(await read('Paracétamol 500 mg 30 comprimés')).toMatchObject([{ qty: 1, sure: false }]);
  });

  test('a quantity or a strength that is not found is taken on trust only in spotless print', async () => {
    expect(await read('Doliprane 1 g')).toMatchObject([{ qty: 1, sure: true }]);
    expect(await read('Dolipra[n|m]e 1 g')).toMatchObject([{ qty: 1, sure: false }]);
    expect(await read('Dolipra[n|m]e 2 btes')).toMatchObject([{ dose: '', sure: false }]);
  });

  test("a catalogue's strength without a unit confirms no other unit", async () => {
    expect(await read('Kétoconazole 2 g 1 tube')).toMatchObject([{ dose: '2 g', sure: false }]);
  });

  test('a smudge does not turn 4 packs into 45', async () => {
    expect(await read('Paracétamol 500 mg 4[5|] btes')).toMatchObject([{ qty: 4 }]);
    expect(await read('SRO 45achets')).toMatchObject([{ qty: 4 }]);
  });

  test('a listed name close to an unlisted one is offered', async () => {
    expect(await read('Doliprone 1 g 1 bte')).toMatchObject([{ suggestions: ['Doliprane'] }]);
  });

  test.each([
    ['a receipt', ['PHARMACIE DU PONT', 'Paracétamol 500 mg 2 btes 1500', 'TOTAL 1500 FCFA']],
    [
      'a receipt that cites a prescription',
      ['Facture 12', 'Ordonnance du Dr Sy', 'Doliprane 1 g 1 bte', 'Total 900 FCFA'],
    ],
    ['a lab result', ['ANTIBIOGRAMME', 'Amoxicilline 500 mg Résistant', 'Glycémie 0,95 g/l']],
    ['a shopping list', ['1) Lait en poudre 400 g 2 btes', '2) Huile 500 ml 1 fl']],
  ])('%s gives no lines', async (_, rows) => {
    expect(await readTypedPaper(...rows)).toEqual([]);
  });

  test('a prescription needs no title', async () => {
    expect(await readTypedPaper('Doliprane 1 g 1 bte', 'Balembo sirop 2 fl')).toHaveLength(2);
  });
});

describe('properties', () => {
  const written = fc.record({
    marker: fc.constantFrom('', '- ', '1) ', '2. ', '3- ', '4/ ', '5 '),
    product: fc.constantFrom(...PRODUCTS),
    form: fc.constantFrom('', 'cp', 'gélules', 'sp', 'inj'),
    leader: fc.constantFrom(' ', ' ........ ', ', ', ' : '),
    zero: fc.constantFrom('', '0'),
    qty: fc.integer({ min: 1, max: 9 }),
    pack: fc.constantFrom('bte', 'boîte', 'flacon', 'tube', 'plaquette'),
    capitals: fc.boolean(),
  });

  test('a line reads back as it was written', () =>
    fc.assert(
      fc.asyncProperty(written, async ({ marker, product, form, leader, zero, qty, pack, capitals }) => {
        const row = `${marker}${product.name} ${form} ${product.strength}${leader}${zero}${qty} ${pack}${qty > 1 ? 's' : ''}`;
        const lines = await read(
          capitals ? row.replace(/[a-zé]/g, (letter) => letter.toUpperCase()) : row,
          '1 cp x 3/j',
        );
        expect(lines).toMatchObject([{ name: product.name, qty }]);
        expect(normaliseStrength(lines[0].dose)).toBe(normaliseStrength(product.strength));
      }),
    ));

  test('a legible strength is never changed, and is sure only if the medicine has it', () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.integer({ min: 1, max: 3000 }), fc.constantFrom(25, 250, 1250, 2500)),
        async (figure) => {
          const dose = `${figure} mg`;
          expect(await read(`Métronidazole ${dose} 2 btes`)).toMatchObject([{ dose, sure: figure === 250 }]);
        },
      ),
    ));

  test('any text gives only lines that a request accepts, and sure ones only of the catalogue', () => {
    const word = fc.oneof(
      fc.string(),
      fc.constantFrom('Doliprane', '1 g', '0', '100', 'btes', 'cp', 'x', '/'),
    );
    const row = fc.array(word, { maxLength: 8 }).map((words) => words.join(' '));
    return fc.assert(
      fc.asyncProperty(fc.array(row, { maxLength: 4 }), async (rows) => {
        const [first, ...others] = await read('Norlevo 1,5 mg 1 bte', ...rows);
        expect(first).toMatchObject({ name: 'Norlevo', dose: '1,5 mg', qty: 1 });
        expect(others.filter((line) => !prescribedLine.safeParse(line).success)).toEqual([]);
        expect(others.filter((line) => line.sure && line.name !== 'Doliprane')).toEqual([]);
      }),
    );
  });
});
