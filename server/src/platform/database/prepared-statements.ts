import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

const MOST_STATEMENTS = 1000;
const LONGEST_STATEMENT = 12_000;
/** What PostgreSQL says of a prepared statement whose columns a migration has since changed. */
const OUTDATED = '0A000';

/** Names each statement so that PostgreSQL plans it once per connection: planning outweighs our short queries. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  let named = 0;

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_STATEMENTS && text.length <= LONGEST_STATEMENT) {
      names.set(text, `s${named++}`);
    }
    return names.get(text);
  }

  function forgetIfOutdated(error: unknown): never {
    if (error instanceof pg.DatabaseError && error.code === OUTDATED) names.clear();
    throw error;
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[] = []): unknown =>
        client
          .query({ name: values.length > 0 ? nameOf(text) : undefined, text, values })
          .catch(forgetIfOutdated);
      return {
        query: query as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
  };
}
