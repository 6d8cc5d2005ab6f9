import type { TestUser } from '@furasira/test/server';
import { useServer } from '@furasira/test/use-server';
import { describe, expect, test } from 'vitest';

const server = useServer();
const present = (user: TestUser, ...receipts: string[]) =>
  user.attempt('POST /purchases', { body: { receipts } });

async function standing(user: TestUser) {
  const { tier, tierExpiresAt } = await user.call('GET /me');
  return [tier, tierExpiresAt?.slice(0, 10)];
}

test('a receipt grants its tier once, whoever presents it and however often', async () => {
  const [buyer, other] = [await server.addUser(), await server.addUser()];
  const answers = await Promise.all(Array.from({ length: 20 }, () => present(buyer, 'paid:premium:1')));
  expect(answers.filter(({ data }) => data?.granted)).toHaveLength(1);
  expect(await standing(buyer)).toEqual(['premium', '2027-07-14']);

  await present(other, 'paid:premium:1', 'made up');
  expect(await standing(other)).toEqual(['none', undefined]);
});

test('renewing adds to the time left, and a lower tier never replaces a higher one', async () => {
  const user = await server.addUser();
  await present(user, 'paid:freemium:2', 'paid:freemium:3');
  expect(await standing(user)).toEqual(['freemium', '2027-06-14']);
  await present(user, 'paid:freemium:4', 'paid:vip:5');
  expect(await standing(user)).toEqual(['vip', '2028-04-14']);
});

test('a subscription lapses at its end', async () => {
  const user = await server.addUser();
  await present(user, 'paid:freemium:6');
  await server.advance(29 * 24 * 60);
  expect((await standing(user))[0]).toBe('freemium');
  await server.advance(24 * 60);
  expect((await standing(user))[0]).toBe('none');
});

describe.each([
  ['purchases_unavailable', undefined],
  ['store_unreachable', { verify: () => Promise.reject(new Error('down')) }],
])('%s', (error, purchases) => {
  const limited = useServer({ replace: { purchases } });

  test('changes nothing and says so', async () => {
    const user = await limited.addUser();
    expect((await present(user, 'paid:vip:7')).error).toBe(error);
    expect((await standing(user))[0]).toBe('none');
  });
});
