import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

export const devDatabaseUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/furasira_dev`;

export class DatabaseUnreachable extends Error {}

function nameOf(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

function sibling(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

async function runOnce(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: unknown) => {
    throw new DatabaseUnreachable(
      `Cannot sign in to PostgreSQL at ${new URL(url).host}: start it, or set DATABASE_URL=postgres://user:password@host:5432/furasira_dev`,
      { cause },
    );
  });
  await client.query(statement).finally(() => client.end());
}

function administer(url: string, statement: string): Promise<void> {
  return runOnce(sibling(url, 'postgres'), statement);
}

const NO_SUCH_DATABASE = '3D000';

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runOnce(url, 'select').catch((error: unknown) => {
    const cause = error instanceof DatabaseUnreachable ? error.cause : undefined;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== NO_SUCH_DATABASE) throw error;
    return administer(
      url,
      `create database ${pg.escapeIdentifier(nameOf(url))} template template0 encoding 'UTF8'`,
    );
  });
}

/** A new database on the dev database's server: empty, or a copy of the one at `templateUrl`. */
export async function createThrowawayDatabase(templateUrl?: string): Promise<string> {
  const name = `furasira_tmp_${randomBytes(6).toString('hex')}`;
  const template = pg.escapeIdentifier(templateUrl ? nameOf(templateUrl) : 'template0');
  await administer(devDatabaseUrl, `create database ${name} template ${template} encoding 'UTF8'`);
  return sibling(devDatabaseUrl, name);
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, `drop database if exists ${pg.escapeIdentifier(nameOf(url))} with (force)`);
}
