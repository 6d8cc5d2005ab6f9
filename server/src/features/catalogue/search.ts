import type { Medicine } from '@furasira/contract/routes/catalogue';
import type { Page } from '@furasira/contract/schemas';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connect';
import { paginate } from '../../platform/database/paginate';
import { endpoint, type Call } from '../../platform/http/endpoint';
import { MEDICINE_COLUMNS } from './columns';
import { wordsIn } from './read-label';
import { hasTerms } from './terms';
import { findCorrections, typedQuery } from './typed-query';

type Search = Call<'GET /medicines'>['query'];

/** Products whose own name starts with `lead` come before those found by their substance. */
function findPage(db: Db, search: Search, tsquery: string, lead: string): Promise<Page<Medicine>> {
  let products = db.selectFrom('medicines').select(MEDICINE_COLUMNS);
  if (search.family) products = products.where('family', '=', search.family);
  products = tsquery
    ? products.where(hasTerms(tsquery)).orderBy(sql`starts_with(sort_name, ${lead})`, 'desc')
    : products.orderBy('prescriptionOnly');
  return paginate(products.orderBy('sortName').orderBy('id'), search);
}

export const searchMedicines = endpoint('GET /medicines', async ({ db }, { query }) => {
  const tsquery = typedQuery(query.q);
  if (!tsquery && !query.family) return { items: [], nextOffset: null };

  const [lead = ''] = wordsIn(query.q);
  const asTyped = await findPage(db, query, tsquery, lead);
  if (asTyped.items.length > 0) return asTyped;

  const corrections = await findCorrections(db, query.q);
  if (corrections.length === 0) return asTyped;
  const correctedLead = corrections.find(({ typed }) => typed === lead)?.word ?? lead;
  const { items, nextOffset } = await findPage(db, query, typedQuery(query.q, corrections), correctedLead);
  return { items: items.map((item) => ({ ...item, approximate: true as const })), nextOffset };
});
