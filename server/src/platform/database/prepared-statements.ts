import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MOST_STATEMENTS = 1000;
const LONGEST_STATEMENT = 12_000;

/** Names each statement so that PostgreSQL plans it once per connection: planning outweighs our short queries. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_STATEMENTS && text.length <= LONGEST_STATEMENT) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[] = []): unknown =>
        client.query({ name: values.length > 0 ? nameOf(text) : undefined, text, values });
      return {
        query: query as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
  };
}
