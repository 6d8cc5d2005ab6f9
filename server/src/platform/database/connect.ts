import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { withPreparedStatements } from './prepared-statements';
import type { DB } from './tables';

export type Db = Kysely<DB>;

export interface Database {
  pool: pg.Pool;
  db: Db;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

// A broken connection fails its query and leaves the pool; unheard, the event would end the process.
const survive = (): void => undefined;

export function connect(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: 12,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    options: '-c timezone=UTC -c jit=off',
    types,
  });
  pool.on('error', survive).on('connect', (client) => client.on('error', survive));
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
  return { pool, db };
}
