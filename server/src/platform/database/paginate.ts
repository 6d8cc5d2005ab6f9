import type { Page, PageQuery } from '@furasira/contract/schemas';
import type { SelectQueryBuilder, Simplify } from 'kysely';

export async function paginate<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { limit, offset }: PageQuery,
): Promise<Page<Simplify<Row>>> {
  const rows = await query
    .limit(limit + 1)
    .offset(offset)
    .execute();
  return { items: rows.slice(0, limit), nextOffset: rows.length > limit ? offset + limit : null };
}
