import { hash } from 'node:crypto';
import { ApiClient } from '@furasira/dev/server/api-client';
import { listen } from '@furasira/test/sockets';
import { useServer } from '@furasira/test/use-server';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseIdentifier } from './identifier';

const server = useServer();

async function askCode(identifier: string) {
  await server.nobody.call('POST /auth/code', { body: { identifier } });
  return server.codes.caught[0]!.code;
}
const verify = (identifier: string, code: string) =>
  server.nobody.attempt('POST /auth/verify', { body: { identifier, code } });

describe('identifiers', () => {
  test('a Malian number is the same however it is typed', () => {
    const pairs = fc
      .integer({ min: 60_000_000, max: 99_999_999 })
      .map((number) => String(number).match(/../g)!);
    const prefix = fc.constantFrom('', '+223', '+223 ', '00223', '00 223 ', '(+223) ', '223 ');
    fc.assert(
      fc.property(
        prefix,
        pairs,
        fc.constantFrom('', ' ', '.', '-', '\u00a0', '\u202f'),
        (start, digits, separator) => {
          expect(parseIdentifier(` ${start}${digits.join(separator)} `).value).toBe(`+223${digits.join('')}`);
        },
      ),
    );
  });

  test.each(['', '7000', 'awa@', 'bonjour'])('%j is refused', async (identifier) => {
    expect(await server.nobody.attempt('POST /auth/code', { body: { identifier } })).toMatchObject({
      status: 400,
      error: 'identifier_invalid',
    });
  });

  test('SMS goes to Mali only', async () => {
    const { error } = await server.nobody.attempt('POST /auth/code', {
      body: { identifier: '+33 6 12 34 56 78' },
    });
    expect(error).toBe('sms_mali_only');
  });
});

describe('codes', () => {
  test('an e-mailed code signs a new patient up, once', async () => {
    await server.nobody.call('POST /auth/code', {
      body: { identifier: ' Awa@Example.ORG ', language: 'bm' },
    });
    const { code, text } = server.codes.caught[0]!;
    expect(text).toContain('kɔdi');

    const { data } = await verify('awa@example.org', code);
    expect(await new ApiClient(server.url, data!.token).call('GET /me')).toMatchObject({
      role: 'patient',
      tier: 'none',
      email: 'awa@example.org',
    });
    expect((await verify('awa@example.org', code)).error).toBe('code_expired');
  });

  test('the first code still works after asking again', async () => {
    const first = await askCode('71 00 00 01');
    await askCode('71 00 00 01');
    expect((await verify('71000001', first)).status).toBe(200);
  });

  test('a code lasts ten minutes', async () => {
    const code = await askCode('71000002');
    await server.advance(10);
    expect((await verify('71000002', code)).error).toBe('code_expired');
  });

  test('twenty parallel guesses get five tries', async () => {
    const code = await askCode('71000003');
    const guesses = await Promise.all(Array.from({ length: 20 }, () => verify('71000003', '1')));
    expect(guesses.filter(({ error }) => error === 'code_wrong')).toHaveLength(5);
    expect((await verify('71000003', code)).error).toBe('code_expired');
  });

  test('new codes do not reset the fifteen failures of a day', async () => {
    let code = '';
    for (const misses of [4, 4, 4, 3]) {
      code = await askCode('71000004');
      for (let miss = 0; miss < misses; miss += 1) await verify('71000004', '1');
    }
    expect((await verify('71000004', code)).error).toBe('too_many_failures');
    await server.advance(24 * 60);
    expect((await verify('71000004', await askCode('71000004'))).status).toBe(200);
  });

  test('an identifier gets five codes an hour and ten a day', async () => {
    const granted = [];
    for (let hour = 0; hour < 3; hour += 1) {
      const asks = Array.from({ length: 7 }, () =>
        server.nobody.attempt('POST /auth/code', { body: { identifier: '71000005' } }),
      );
      granted.push((await Promise.all(asks)).filter(({ status }) => status === 200).length);
      await server.advance(61);
    }
    expect(granted).toEqual([5, 5, 0]);
  });
});

describe.each([
  ['no SMS sender', { replace: { sms: undefined } }],
  ['the daily SMS total spent', { environment: { SMS_DAILY_TOTAL: '0' } }],
])('with %s', (_, options) => {
  const limited = useServer(options);

  test('phones are told so, and e-mail works', async () => {
    const ask = (identifier: string) => limited.nobody.attempt('POST /auth/code', { body: { identifier } });
    expect((await ask('71000006')).error).toBe('sms_unavailable');
    expect((await ask('oumar@example.org')).status).toBe(200);
  });
});

describe('sessions', () => {
  test('signing out revokes the token and closes its socket', async () => {
    const user = await server.addUser();
    const { socket } = await listen(user);
    await user.call('POST /auth/sign-out');
    expect((await user.attempt('GET /me')).error).toBe('signed_out');
    await expect.poll(() => socket.connected).toBe(false);
    await expect(listen(user)).rejects.toThrow('signed_out');
  });

  test('a token’s digest ends its session and no other, and opens nothing', async () => {
    const [user, other] = [await server.addUser(), await server.addUser()];
    const { socket } = await listen(user);
    const tokenDigest = hash('sha256', user.token!);
    expect((await new ApiClient(server.url, tokenDigest).attempt('GET /me')).status).toBe(401);

    await server.nobody.call('POST /auth/revoke', { body: { tokenDigest } });
    expect((await user.attempt('GET /me')).status).toBe(401);
    expect((await other.attempt('GET /me')).status).toBe(200);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('a token ends after thirty days unused, and use keeps it alive', async () => {
    const [idle, active] = [await server.addUser(), await server.addUser()];
    await server.advance(20 * 24 * 60);
    await active.call('GET /me');
    await server.advance(11 * 24 * 60);
    expect((await idle.attempt('GET /me')).status).toBe(401);
    expect((await active.attempt('GET /me')).status).toBe(200);
  });
});
