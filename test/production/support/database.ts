import { randomUUID } from 'node:crypto';
import { createThrowawayDatabase, dropDatabase } from '@furasira/dev/server/databases';
import pg from 'pg';

async function query(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** An empty database whose owner is no superuser. Where the tests' own role is one, a plain role is made for it. */
export async function createEmptyDatabase() {
  const created = await createThrowawayDatabase();
  const name = new URL(created).pathname.slice(1);
  const variant = (parts: Partial<URL>) => Object.assign(new URL(created), parts).href;
  const administer = (statement: string) => query(variant({ pathname: 'postgres' }), statement);

  const [{ is_superuser: superuser }] = await administer('show is_superuser');
  const needsRole = superuser === 'on';
  const password = randomUUID();
  if (needsRole)
    await administer(
      `create role ${name} login password '${password}'; alter database ${name} owner to ${name}`,
    );
  const url = needsRole ? variant({ username: name, password }) : created;

  return {
    url,
    query: (statement: string) => query(url, statement),

    /** Ends every connection to this one database, and refuses new ones until `meanwhile` is done. */
    async cut(meanwhile?: () => Promise<unknown>) {
      await administer(`alter database ${name} allow_connections false`);
      await administer(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and backend_type = 'client backend'`,
      );
      await meanwhile?.();
      await administer(`alter database ${name} allow_connections true`);
    },

    async drop() {
      await dropDatabase(created);
      if (needsRole) await administer(`drop role ${name}`);
    },
  };
}
