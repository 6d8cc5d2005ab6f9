import { splitRoute, type RouteName } from '@furasira/contract/api';
import { errorStatuses, type ErrorCode } from '@furasira/contract/errors';
import { routes } from '@furasira/contract/routes/index';
import { ROLES } from '@furasira/contract/rules/accounts';
import type { ApiClient } from '@furasira/dev/server/api-client';
import { features } from '@furasira/server/features/index';
import { beforeAll, describe, expect, test } from 'vitest';
import { addPharmacy } from '../../support/pharmacies';
import { useServer } from '../../support/use-server';
import { accountRows } from './account-rows';
import { careRows } from './care-rows';
import { medicineRows } from './medicine-rows';
import { orderRows } from './order-rows';
import { addOneOfEachRole, addPersonOf } from './people';
import type { Row, Scene } from './row';

const server = useServer();
const rows = { ...accountRows, ...careRows, ...medicineRows, ...orderRows };
const routeNames = Object.keys(routes).sort() as RouteName[];

let strangers: Awaited<ReturnType<typeof addOneOfEachRole>>;
let signedOut: ApiClient;
beforeAll(async () => {
  await addPharmacy(server);
  strangers = await addOneOfEachRole(server);
  signedOut = await server.addUser();
  await signedOut.call('POST /auth/sign-out');
});

test('every route of the contract has a row here, and exactly one handler', () => {
  const handled = features.flatMap(({ endpoints = [] }) => endpoints.map(({ name }) => name));
  expect(Object.keys(rows).sort()).toEqual(routeNames);
  expect(handled.sort()).toEqual(routeNames);
});

test('/openapi.json describes every route, with its body and its answer', async () => {
  const { paths } = (await server.api.inject('/openapi.json')).json();
  for (const name of routeNames) {
    const { method, pattern } = splitRoute(name);
    const operation = paths[pattern.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect(operation?.responses[200].content, name).toBeDefined();
    expect('requestBody' in operation, name).toBe('body' in routes[name]);
  }
});

describe.each(Object.entries(rows) as [RouteName, Row][])('%s', (name, row) => {
  async function expectRefused(client: ApiClient, scene: Scene, error: ErrorCode, who: string) {
    const response = await client.fetch(name, scene);
    expect([response.status, await response.text()], who).toEqual([
      errorStatuses[error],
      JSON.stringify({ error }),
    ]);
  }

  async function expectServed(client: ApiClient, scene: Scene) {
    const response = await client.fetch(name, scene);
    const answer = await response.text();
    expect(response.status, answer).toBe(200);
    return answer;
  }

  const isPublic = row.admits.includes('nobody');
  const owners = row.owners ?? ROLES.filter((role) => row.admits.includes(role));

  if (isPublic) {
    test('serves someone who is not signed in', async () => {
      await expectServed(server.nobody, await row.arrange(server, await server.addUser()));
    });
    return;
  }

  // The rightful caller goes last, with the very request that the others were refused.
  test.each(owners)('serves the rightful %s alone', async (role) => {
    const newcomer = await addPersonOf(server, role);
    const scene = await row.arrange(server, newcomer);
    const rightful = scene[role] ?? newcomer;

    await expectRefused(server.nobody, scene, 'signed_out', 'nobody');
    await expectRefused(signedOut, scene, 'signed_out', 'a revoked token');
    for (const wrong of ROLES.filter((other) => !row.admits.includes(other)))
      await expectRefused(scene[wrong] ?? strangers[wrong], scene, 'forbidden', wrong);

    if (row.kind === 'ownView') {
      const secret = scene.secret ?? (scene.params as { id: string }).id;
      expect(await expectServed(strangers[role], scene)).not.toContain(secret);
      expect(await expectServed(rightful, scene)).toContain(secret);
    } else if (row.kind === 'ownChange') {
      const before = await scene.watch!();
      await expectServed(await addPersonOf(server, role), scene);
      expect(await scene.watch!()).toEqual(before);
      await expectServed(rightful, scene);
      expect(await scene.watch!()).not.toEqual(before);
    } else {
      // Support agents share one desk, so none is a stranger to another's work.
      if (row.kind === 'owned' && role !== 'support')
        await expectRefused(strangers[role], scene, scene.refusal ?? 'not_found', 'a stranger');
      await expectServed(rightful, scene);
    }
  });
});
