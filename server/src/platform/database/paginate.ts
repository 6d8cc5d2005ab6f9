import type { Page, PageQuery } from '@furasira/contract/schemas';
import type { SelectQueryBuilder, Simplify } from 'kysely';

/** `rows` start at the page's offset. If they run past its end, there is a next page. */
export function toPage<Row>(rows: Row[], { limit, offset }: PageQuery): Page<Row> {
  return { items: rows.slice(0, limit), nextOffset: rows.length > limit ? offset + limit : null };
}

export async function paginate<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  page: PageQuery,
): Promise<Page<Simplify<Row>>> {
  const oneMore = query.limit(page.limit + 1).offset(page.offset);
  return toPage(await oneMore.execute(), page);
}
