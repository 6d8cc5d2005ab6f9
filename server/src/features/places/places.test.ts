import { useServer } from '@furasira/test/use-server';
import { describe, expect, test } from 'vitest';
import { DISTRICTS } from './districts';

const server = useServer();

describe('districts', () => {
  async function search(q: string) {
    const { items } = await (await server.addUser()).call('GET /districts', { query: { q } });
    return items.map(({ name }) => name);
  }

  test.each([
    ['bada', 'Badalabougou'],
    ['  BADALA BOUGOU ', 'Badalabougou'],
    ['Badalabugu', 'Badalabougou'],
    ['badalbougou', 'Badalabougou'],
    ['à Badalabougou, près du marché', 'Badalabougou'],
    ['Dielibougou', 'Djélibougou'],
    ['Jelibugu', 'Djélibougou'],
    ['Bacodjikoroni', 'Baco Djicoroni'],
    ['Bankoni', 'Banconi'],
    ['Faladjè', 'Faladié'],
    ['Falajɛ', 'Faladié'],
    ['Kalaban-Koura', 'Kalaban Coura'],
    ['kalaban koro', 'Kalabancoro'],
    ['Maɲanbugu', 'Magnambougou'],
    ['Wolofobougou', 'Ouolofobougou'],
    ["n'tominkorobougou", 'N’Tomikorobougou'],
    ['Sébéninkoro', 'Sébénikoro'],
    ['Sogoninko', 'Sogoniko'],
    ['Yirimadjo', 'Yirimadio'],
    ['Djoumanzana', 'Doumanzana'],
    ['hypodrome', 'Hippodrome'],
    ['Badialan II', 'Badialan'],
    ['hamdalaye aci', 'ACI 2000'],
    ['T.S.F.', 'TSF'],
    ['segu', 'Ségou'],
    ['Timbuktu', 'Tombouctou'],
  ])('%j finds %s first', async (typed, name) => {
    expect((await search(typed))[0]).toBe(name);
  });

  test('nothing typed gives suggestions, and a foreign city gives nothing', async () => {
    expect(await search('')).toHaveLength(6);
    expect(await search('Marseille')).toEqual([]);
  });

  test('every place is found by its own name and at its own centre', async () => {
    const user = await server.addUser();
    for (const { name, lat, lng } of DISTRICTS) {
      expect((await user.call('GET /districts', { query: { q: name } })).items[0]?.name).toBe(name);
      expect(await user.call('GET /districts/nearest', { query: { lat, lng } })).toEqual({ name });
    }
  });

  test.each([
    ['Paris', 48.86, 2.35],
    ['Ouagadougou', 12.37, -1.52],
    ['Néma', 16.62, -7.26],
    ['a GPS that knows nothing', 0, 0],
  ])('%s is outside Mali', async (_, lat, lng) => {
    const outcome = await (await server.addUser()).attempt('GET /districts/nearest', { query: { lat, lng } });
    expect(outcome.error).toBe('outside_mali');
  });
});

describe('addresses', () => {
  const home = { lat: 12.6215, lng: -7.9905, landmark: 'Porte bleue', phone: '76 12 34 56' };
  const work = { ...home, lat: 12.64, lng: -8.026, landmark: 'Au garage' };

  test('one saved twice, however typed, is kept once and comes first', async () => {
    const user = await server.addUser();
    await user.call('POST /addresses', { body: home });
    await user.call('POST /addresses', { body: work });
    await user.call('POST /addresses', {
      body: { ...home, landmark: ' Porte bleue ', phone: '00223 76.12.34.56' },
    });
    expect((await user.call('GET /addresses')).items).toMatchObject([
      { district: 'Badalabougou', landmark: 'Porte bleue', phone: '+22376123456' },
      { district: 'Hamdallaye' },
    ]);
  });

  test.each([
    [{ phone: '7612' }, 'phone_invalid'],
    [{ lat: 48.86, lng: 2.35 }, 'outside_mali'],
    [{ landmark: '  ' }, 'invalid_input'],
    [{ landmark: 'a'.repeat(301) }, 'over_limit'],
  ])('a refused change (%#) names its cause and leaves the address as it was', async (change, error) => {
    const user = await server.addUser();
    const saved = await user.call('POST /addresses', { body: home });
    expect(
      await user.attempt('PUT /addresses/:id', { params: saved, body: { ...home, ...change } }),
    ).toMatchObject({ status: 400, error });
    expect((await user.call('GET /addresses')).items).toEqual([saved]);
  });

  test('only its owner sees, changes or deletes one', async () => {
    const [owner, stranger] = [await server.addUser(), await server.addUser()];
    const params = await owner.call('POST /addresses', { body: home });
    expect((await server.nobody.attempt('GET /addresses')).status).toBe(401);
    expect((await stranger.call('GET /addresses')).items).toEqual([]);
    expect((await stranger.attempt('PUT /addresses/:id', { params, body: work })).status).toBe(404);
    expect((await stranger.attempt('DELETE /addresses/:id', { params })).status).toBe(404);

    const moved = await owner.call('PUT /addresses/:id', { params, body: work });
    expect((await owner.call('GET /addresses')).items).toEqual([moved]);
    await owner.call('DELETE /addresses/:id', { params: moved });
    expect((await owner.call('GET /addresses')).items).toEqual([]);
  });
});
