import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { logins, type DemoPerson, type LoginName } from '@furasira/dev/demo/logins';
import { addPerson } from '@furasira/dev/demo/people';
import { ApiClient } from '@furasira/dev/server/api-client';
import { createThrowawayDatabase, dropDatabase } from '@furasira/dev/server/databases';
import { startDevServer, type DevServerOptions } from '@furasira/dev/server/start-dev-server';

/** An ordinary Wednesday morning. */
export const TEST_START = new Date('2027-04-14T09:00:00Z');

export interface TestServerOptions extends Partial<DevServerOptions> {
  /** Start from the demo city instead of a database that holds only the starter catalogue. */
  demo?: boolean;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['addUser']>>;

/** The dev server on a database of its own. Jobs wait until `advance` runs them. */
export async function startTestServer({ demo, environment, ...options }: TestServerOptions = {}) {
  const databaseUrl = await createThrowawayDatabase(
    demo ? process.env.DEMO_TEMPLATE_URL : process.env.BARE_TEMPLATE_URL,
  );
  const filesDir = await mkdtemp(join(tmpdir(), 'furasira-'));
  const server = await startDevServer({
    startAt: TEST_START,
    ...options,
    environment: {
      DATABASE_URL: databaseUrl,
      FILES_DIR: filesDir,
      PORT: '0',
      LOG_LEVEL: 'error',
      ...environment,
    },
  });

  async function dev(path: string, payload: object) {
    const response = await server.api.inject({ method: 'POST', url: `/dev/${path}`, payload });
    if (response.statusCode !== 200) throw new Error(`/dev/${path} failed: ${response.body}`);
    return response.json();
  }

  async function signIn(phone: string) {
    const client = new ApiClient(server.url, (await dev('sessions', { identifier: phone })).token);
    const { id, profileId } = await client.call('GET /me');
    return Object.assign(client, { userId: id, profileId: profileId!, phone });
  }

  let people = 0;
  return {
    ...server,
    db: server.services.db,
    nobody: new ApiClient(server.url),

    /** A new signed-in user: an adult patient with no subscription, unless told otherwise. */
    async addUser({ role = 'patient', ...rest }: Partial<DemoPerson> = {}) {
      people += 1;
      const birthDate = role === 'patient' ? '1990-01-15' : undefined;
      const person = {
        role,
        birthDate,
        phone: `+223${76_000_000 + people}`,
        name: `Person ${people}`,
        ...rest,
      };
      await server.services.transact((tx) => addPerson(tx, person));
      return signIn(person.phone);
    },

    /** One of the demo's test logins. */
    login: (name: LoginName) => signIn(logins[name].phone),

    /** Moves the clock, then runs the sweeps and jobs that are due. */
    advance: (advanceMinutes = 0) => dev('clock', { advanceMinutes }),

    async close() {
      await server.close();
      await Promise.all([dropDatabase(databaseUrl), rm(filesDir, { recursive: true })]);
    },
  };
}
