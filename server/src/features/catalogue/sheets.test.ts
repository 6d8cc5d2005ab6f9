import type { Language } from '@furasira/contract/rules/accounts';
import { medicineNamed } from '@furasira/test/catalogue';
import { useServer } from '@furasira/test/use-server';
import { expect, it } from 'vitest';

const server = useServer();

async function openSheet(label: string) {
  const reviewer = await server.addUser({ role: 'reviewer' });
  const medicine = await medicineNamed(server, label);
  const queue = async (status?: 'draft' | 'missing' | 'approved') =>
    (await reviewer.call('GET /review/sheets', { query: { q: medicine.name, status } })).items;
  const { id } = (await queue())[0]!;
  return {
    id,
    reviewer,
    medicine,
    queue,
    write: (uses: string, revision: number, language: Language = 'fr') =>
      reviewer.attempt('PUT /review/sheets/:id/:language', {
        params: { id, language },
        body: { uses, warnings: 'Prudence.', revision },
      }),
    approve: (revision: number, language: Language = 'fr') =>
      reviewer.attempt('POST /review/sheets/:id/:language/approve', {
        params: { id, language },
        body: { revision },
      }),
    /** What a visitor reads, once the index, the sheet and the product are seen to agree. */
    async read(language: Language = 'fr') {
      const query = { language };
      const index = await server.nobody.call('GET /sheets', { query });
      const direct = await server.nobody.attempt('GET /sheets/:id', { params: { id }, query });
      const { sheet } = await server.nobody.call('GET /medicines/:id', { params: medicine, query });
      expect(direct.data?.sheet ?? null).toEqual(sheet);
      expect(index.items.some((item) => item.id === id)).toBe(sheet !== null);
      return sheet?.uses;
    },
  };
}

it('shows a sheet only while its present text is approved', async () => {
  const { id, reviewer, queue, write, approve, read } = await openSheet('Doliprane 500 mg');
  expect(await queue('missing')).toMatchObject([{ name: 'Paracétamol', sheets: [] }]);

  await write('Fièvre.', 0);
  expect(await read()).toBeUndefined();
  expect(await queue('draft')).toHaveLength(1);
  await approve(1);
  expect(await read()).toBe('Fièvre.');
  expect(await queue('approved')).toHaveLength(1);

  await write('Fièvre et douleur.', 1);
  expect(await read()).toBeUndefined();
  await approve(2);
  expect(await read()).toBe('Fièvre et douleur.');
  await reviewer.call('POST /review/sheets/:id/:language/withdraw', { params: { id, language: 'fr' } });
  expect(await read()).toBeUndefined();
});

it('falls back to French until a translation is approved', async () => {
  const { write, approve, read } = await openSheet('Coartem 20/120');
  await write('Paludisme.', 0);
  await approve(1);
  await write('Malaria.', 0, 'en');
  expect(await read('en')).toBe('Paludisme.');
  await approve(1, 'en');
  expect([await read('en'), await read('bm'), await read('fr')]).toEqual([
    'Malaria.',
    'Paludisme.',
    'Paludisme.',
  ]);
});

it('neither overwrites nor approves a text that the reviewer has not seen', async () => {
  const { write, approve, read } = await openSheet('Flagyl 250 mg');
  const outcomes = await Promise.all([write('Amibes.', 0), write('Parasites.', 0)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 409]);
  await write('Amibes et parasites.', 1);
  expect(await approve(1)).toMatchObject({ error: 'sheet_changed' });
  expect(await read()).toBeUndefined();
});

it('sorts the public index by family, with brands', async () => {
  for (const label of ['Amlor 5 mg', 'Topalgic 50 mg']) {
    const { write, approve } = await openSheet(label);
    await write('Usage.', 0);
    await approve(1);
  }
  const { items } = await server.nobody.call('GET /sheets');
  expect([items[0], items.at(-1)]).toMatchObject([
    { family: 'pain', name: 'Tramadol', brands: ['Topalgic', 'Trabar'] },
    { family: 'heart', name: 'Amlodipine', brands: ['Amlor'] },
  ]);
});

it('sets prescription-only for a whole substance, strength and form, and no further', async () => {
  const { id, reviewer, medicine } = await openSheet('Nurofen 400 mg');
  await reviewer.call('PUT /review/medicines/:id/prescription-only', {
    params: medicine,
    body: { prescriptionOnly: true },
  });
  const { groups } = await reviewer.call('GET /review/sheets/:id', { params: { id } });
  expect(groups.filter(({ prescriptionOnly }) => prescriptionOnly)).toMatchObject([
    { strength: '400 mg', form: 'tablet', names: ['Brufen', 'Ibuprofène', 'Nurofen'] },
  ]);
  expect(await medicineNamed(server, 'Brufen 400 mg')).toMatchObject({ prescriptionOnly: true });
});

it('keeps reviewing to reviewers', async () => {
  const { id } = await openSheet('Smecta');
  const patient = await server.addUser();
  for (const route of [
    'GET /review/sheets',
    'GET /review/sheets/:id',
    'PUT /review/sheets/:id/:language',
    'POST /review/sheets/:id/:language/approve',
    'POST /review/sheets/:id/:language/withdraw',
    'PUT /review/medicines/:id/prescription-only',
  ] as const) {
    const request = { params: { id, language: 'fr' } };
    expect((await server.nobody.fetch(route, request)).status).toBe(401);
    expect((await patient.fetch(route, request)).status).toBe(403);
  }
});
