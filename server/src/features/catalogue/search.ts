import type { Medicine } from '@furasira/contract/routes/catalogue';
import type { Page } from '@furasira/contract/schemas';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connect';
import { paginate } from '../../platform/database/paginate';
import { endpoint, type Call } from '../../platform/http/endpoint';
import { MEDICINE_COLUMNS } from './columns';
import { hasTerms } from './terms';
import { findCorrections, typedName, typedQuery, type Correction } from './typed-query';

type Search = Call<'GET /medicines'>['query'];

/** Products found by their own name come before those found by their substance. */
async function findPage(db: Db, search: Search, corrections: Correction[]): Promise<Page<Medicine>> {
  const tsquery = typedQuery(search.q, corrections);
  if (!tsquery && !search.family) return { items: [], nextOffset: null };

  let products = db.selectFrom('medicines').select(MEDICINE_COLUMNS);
  if (search.family) products = products.where('family', '=', search.family);
  products = tsquery
    ? products
        .where(hasTerms(tsquery))
        .orderBy(sql`starts_with(sort_name, ${typedName(search.q, corrections)})`, 'desc')
    : products.orderBy('prescriptionOnly');
  return paginate(products.orderBy('sortName').orderBy('id'), search);
}

export const searchMedicines = endpoint('GET /medicines', async ({ db }, { query }) => {
  const asTyped = await findPage(db, query, []);
  if (asTyped.items.length > 0) return asTyped;

  const corrections = await findCorrections(db, query.q);
  if (corrections.length === 0) return asTyped;
  const { items, nextOffset } = await findPage(db, query, corrections);
  return { items: items.map((item) => ({ ...item, approximate: true as const })), nextOffset };
});
