import { pharmacyOf } from '../../platform/caller';
import { paginate } from '../../platform/database/paginate';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { hasTerms } from '../catalogue/terms';
import { findCorrections, typedQuery } from '../catalogue/typed-query';

export const listStock = endpoint('GET /pharmacy/stock', async ({ db }, { caller, query }) => {
  const findPage = (terms: string): Promise<Answer<'GET /pharmacy/stock'>> =>
    paginate(
      db
        .selectFrom('stock')
        .innerJoin('medicines', 'medicines.id', 'stock.medicineId')
        .select(['id', 'name', 'strength', 'form', 'pack', 'priceXof', 'available'])
        .where('pharmacyId', '=', pharmacyOf(caller))
        .$if(query.show === 'unavailable', (stock) => stock.where('available', '=', false))
        .$if(terms !== '', (stock) => stock.where(hasTerms(terms)))
        .orderBy('sortName')
        .orderBy('id'),
      query,
    );

  const asTyped = await findPage(typedQuery(query.q));
  return asTyped.items.length > 0
    ? asTyped
    : findPage(typedQuery(query.q, await findCorrections(db, query.q)));
});
