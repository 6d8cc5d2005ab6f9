import { medicineNamed } from '@furasira/test/catalogue';
import { addPharmacy } from '@furasira/test/pharmacies';
import { listen } from '@furasira/test/sockets';
import { useServer } from '@furasira/test/use-server';
import { expect, test } from 'vitest';

const server = useServer();

test('a medicine is added, found, repriced, sold out and removed, and the offers follow at once', async () => {
  const { staff, lat, lng } = await addPharmacy(server);
  const patient = await server.addUser({ tier: 'freemium' });
  const { topics } = await listen(staff);
  const params = { id: (await medicineNamed(server, 'Doliprane 500 mg')).id };
  const offered = async () =>
    (await patient.call('GET /medicines/:id/offers', { params, query: { lat, lng } })).items.map(
      ({ priceXof }) => priceXof,
    );
  const found = async (q: string, show?: 'unavailable') =>
    (await staff.call('GET /pharmacy/stock', { query: { q, show } })).items;

  await staff.call('PUT /pharmacy/stock/:id', { params, body: { priceXof: 1500 } });
  for (const typed of ['', 'DOLI', 'paracétamol 500', 'dolipranne'])
    expect(await found(typed), typed).toMatchObject([params]);
  expect([await found('advil'), await found('', 'unavailable')]).toEqual([[], []]);
  await expect.poll(topics).toContain('stock');

  await staff.call('PATCH /pharmacy/stock/:id', { params, body: { priceXof: 1650 } });
  expect(await offered()).toEqual([1650]);

  await staff.call('PATCH /pharmacy/stock/:id', { params, body: { available: false } });
  expect(await offered()).toEqual([]);
  expect(await found('', 'unavailable')).toMatchObject([{ priceXof: 1650 }]);

  await staff.call('DELETE /pharmacy/stock/:id', { params });
  expect(await staff.call('GET /pharmacy')).toMatchObject({ available: 0, unavailable: 0 });
});

test('a stock belongs to its pharmacy, and a price is whole francs above zero', async () => {
  const params = { id: (await medicineNamed(server, 'Advil 200 mg')).id };
  const own = await addPharmacy(server, { stock: [{ medicineId: params.id, priceXof: 900 }] });
  const other = await addPharmacy(server);
  const reprice = async (user: typeof server.nobody, priceXof: number) =>
    (await user.attempt('PATCH /pharmacy/stock/:id', { params, body: { priceXof } })).status;

  expect(await reprice(server.nobody, 5)).toBe(401);
  expect(await reprice(await server.addUser(), 5)).toBe(403);
  expect(await reprice(other.staff, 5)).toBe(404);
  expect([await reprice(own.staff, 0), await reprice(own.staff, 12.5)]).toEqual([400, 400]);
  await other.staff.call('DELETE /pharmacy/stock/:id', { params });
  expect((await own.staff.call('GET /pharmacy/stock')).items).toMatchObject([{ priceXof: 900 }]);
});
