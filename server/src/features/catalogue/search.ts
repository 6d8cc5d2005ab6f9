import type { Medicine } from '@furasira/contract/routes/catalogue';
import type { Page } from '@furasira/contract/schemas';
import { sql } from 'kysely';
import { compileOnce, type Given } from '../../platform/database/compile-once';
import type { Db } from '../../platform/database/connect';
import { paginate, toPage } from '../../platform/database/paginate';
import { endpoint, type Call } from '../../platform/http/endpoint';
import { MEDICINE_COLUMNS } from './columns';
import { hasTerms } from './terms';
import { findCorrections, typedName, typedQuery, type Correction } from './typed-query';

type Search = Call<'GET /medicines'>['query'];

/** Products found by their own name come before those found by their substance. */
const selectMatches = compileOnce((db, given: Given<Omit<Search, 'q'> & { tsquery: string; name: string }>) =>
  db
    .selectFrom('medicines')
    .select(MEDICINE_COLUMNS)
    .where(hasTerms(given('tsquery')))
    .where(sql<boolean>`coalesce(family = ${given('family')}, true)`)
    .orderBy(sql`starts_with(sort_name, ${given('name')})`, 'desc')
    .orderBy('sortName')
    .orderBy('id')
    .limit(given('limit'))
    .offset(given('offset')),
);

async function findPage(db: Db, search: Search, corrections: Correction[]): Promise<Page<Medicine>> {
  const { q, family, limit, offset } = search;
  const tsquery = typedQuery(q, corrections);
  if (tsquery) {
    const name = typedName(q, corrections);
    return toPage(await selectMatches(db, { tsquery, name, family, offset, limit: limit + 1 }), search);
  }
  if (!family) return toPage([], search);
  const inFamily = db.selectFrom('medicines').select(MEDICINE_COLUMNS).where('family', '=', family);
  return paginate(inFamily.orderBy('prescriptionOnly').orderBy('sortName').orderBy('id'), search);
}

export const searchMedicines = endpoint('GET /medicines', async ({ db }, { query }) => {
  const asTyped = await findPage(db, query, []);
  if (asTyped.items.length > 0) return asTyped;

  const corrections = await findCorrections(db, query.q);
  if (corrections.length === 0) return asTyped;
  const { items, nextOffset } = await findPage(db, query, corrections);
  return { items: items.map((item) => ({ ...item, approximate: true as const })), nextOffset };
});
