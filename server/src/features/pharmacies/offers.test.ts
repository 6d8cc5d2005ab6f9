import { medicineNamed } from '@furasira/test/catalogue';
import { addPharmacy } from '@furasira/test/pharmacies';
import { useServer } from '@furasira/test/use-server';
import { beforeAll, expect, test } from 'vitest';

const server = useServer();
const HERE = { lat: 12.6, lng: -8 };
let params: { id: string };

beforeAll(async () => {
  params = { id: (await medicineNamed(server, 'Doliprane 500 mg')).id };
  for (const [name, lat, priceXof, available] of [
    ['Dear', 12.601, 1975, true],
    ['Cheap and far', 12.68, 1225, true],
    ['Cheap and near', 12.6177, 1225, true],
    ['Sold out', 12.6, 500, false],
    ['Too far', 12.691, 500, true],
  ] as const) {
    await addPharmacy(server, {
      name,
      lat,
      lng: -8,
      stock: [{ medicineId: params.id, priceXof, available }],
    });
  }
});

test('offers are those in stock within 10 km, by price then distance, in pages', async () => {
  const user = await server.addUser({ tier: 'premium' });
  const page = (offset: number) =>
    user.call('GET /medicines/:id/offers', { params, query: { ...HERE, limit: 2, offset } });
  expect(await page(0)).toMatchObject({
    nextOffset: 2,
    items: [
      { priceXof: 1225, open: true, onDuty: false, pharmacy: { name: 'Cheap and near', distanceKm: 2 } },
      { priceXof: 1225, pharmacy: { name: 'Cheap and far', distanceKm: 8.9 } },
    ],
  });
  expect(await page(2)).toMatchObject({ nextOffset: null, items: [{ pharmacy: { name: 'Dear' } }] });
});

test('what a tier may not see is absent from the answer', async () => {
  const best = async (tier?: 'freemium') =>
    (await (await server.addUser({ tier })).call('GET /medicines/:id/offers', { params, query: HERE }))
      .items[0];
  const pharmacy = { id: expect.any(String), number: 3, distanceKm: 2 };

  expect(await best()).toEqual({ pharmacy, open: true, onDuty: false });
  expect(await best('freemium')).toEqual({
    pharmacy: { ...pharmacy, position: { lat: 12.6177, lng: -8 } },
    priceXof: 1225,
    open: true,
    onDuty: false,
  });
  expect((await server.nobody.attempt('GET /medicines/:id/offers', { params, query: HERE })).status).toBe(
    401,
  );
});
