import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { serverPath } from '../paths';
import type { Database } from './connect';

async function getMigrations(): Promise<Record<string, Migration>> {
  const folder = serverPath('migrations');
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(folder)) {
    const statements = sql.raw(await readFile(join(folder, file), 'utf8'));
    migrations[basename(file, '.sql')] = { up: async (db) => void (await statements.execute(db)) };
  }
  return migrations;
}

/** Applies what is new in one transaction, under a lock, so processes may start together. */
export async function migrate({ db, pool }: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error instanceof Error) throw error;
  await db.transaction().execute(async (lockHolder) => {
    await sql`select pg_advisory_xact_lock(hashtext('job tables'))`.execute(lockHolder);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  });
}
