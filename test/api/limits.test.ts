import type { RouteName } from '@furasira/contract/api';
import type { RouteSpec } from '@furasira/contract/route';
import { routes } from '@furasira/contract/routes/index';
import { LIMITS } from '@furasira/contract/rules/limits';
import { beforeAll, expect, test } from 'vitest';
import { PRESCRIBED } from '../support/prescriptions';
import { useServer } from '../support/use-server';
import { addOneOfEachRole } from './access/people';
import { TODAY } from './access/scenes';

const server = useServer();
let people: Awaited<ReturnType<typeof addOneOfEachRole>>;
beforeAll(async () => void (people = await addOneOfEachRole(server)));

// Limits are checked before anything is looked up, so one made-up request suits every route.
const id = crypto.randomUUID();
const params = { id, kind: 'record', language: 'fr' };
const line = () => ({
  ...PRESCRIBED[0],
  medicineId: crypto.randomUUID(),
  availability: 'available',
  priceXof: 500,
});
const VALID = {
  ...{ profileId: id, pharmacyId: id, slotId: id, lat: 12.6, lng: -8, mode: 'pickup', lines: [line()] },
  ...{ type: 'prescription', date: TODAY, revision: 0, subject: 'a', text: 'a', uses: 'a', warnings: 'a' },
};

function routesWith(part: 'body' | 'query', field = '') {
  return (Object.entries(routes) as [RouteName, RouteSpec][])
    .filter(([, spec]) =>
      JSON.stringify(spec[part]?.toJSONSchema({ io: 'input' }))?.includes(field && `"${field}":{`),
    )
    .map(([name]) => name);
}

async function refusalOf(name: RouteName, request: { body?: object; query?: object }) {
  const { access }: RouteSpec = routes[name];
  const caller = people[typeof access === 'string' ? 'patient' : access[0]!];
  return (await caller.fetch(name, { params, ...request })).json();
}

const overLimit = (field: string, limit: number) => ({ error: 'over_limit', details: { field, limit } });

test.each(routesWith('body'))('%s refuses a body past its size', async (name) => {
  expect(await refusalOf(name, { body: { padding: 'x'.repeat(LIMITS.jsonKilobytes * 1000) } })).toEqual({
    error: 'body_too_large',
    details: { limit: LIMITS.jsonKilobytes },
  });
});

test.each(routesWith('body', 'lines'))('%s refuses one line too many', async (name) => {
  const lines = Array.from({ length: LIMITS.lines + 1 }, line);
  expect(await refusalOf(name, { body: { ...VALID, lines } })).toEqual(overLimit('lines', LIMITS.lines));
});

const TEXTS = ['text', 'note', 'body', 'reason', 'reply', 'advice', 'uses', 'warnings'];

test.each(TEXTS.flatMap((field) => routesWith('body', field).map((name) => [name, field] as const)))(
  '%s refuses a %s one character too long',
  async (name, field) => {
    const body = { ...VALID, [field]: 'é'.repeat(LIMITS.textLength + 1) };
    expect(await refusalOf(name, { body })).toEqual(overLimit(field, LIMITS.textLength));
  },
);

test.each(routesWith('query', 'offset'))('%s refuses too long a page', async (name) => {
  const query = { lat: 12.6, lng: -8, limit: LIMITS.pageSize + 1 };
  expect(await refusalOf(name, { query })).toEqual(overLimit('limit', LIMITS.pageSize));
});
