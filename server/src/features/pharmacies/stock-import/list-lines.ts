import type { NotNull } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { pharmacyOf } from '../../../platform/caller';
import { paginate } from '../../../platform/database/paginate';
import { endpoint } from '../../../platform/http/endpoint';
import { Refusal } from '../../../platform/refusal';

export const listImportLines = endpoint(
  'GET /pharmacy/stock-imports/:id/lines',
  async ({ db }, { caller, params, query }) => {
    await db
      .selectFrom('stockImports')
      .select('id')
      .where((eb) => eb.and({ id: params.id, pharmacyId: pharmacyOf(caller) }))
      .executeTakeFirstOrThrow(() => new Refusal('import_expired'));

    const lines = db
      .selectFrom('stockImportLines')
      .select(['line', 'text', 'outcome', 'hint', 'previousPriceXof'])
      .select((eb) => {
        const products = eb.selectFrom('medicines').select(['id', 'name', 'strength', 'form', 'pack']);
        const match = products.select(['priceXof', 'available']).whereRef('id', '=', 'medicineId');
        const candidates = products.where('id', '=', eb.fn.any('candidateIds')).orderBy('sortName');
        return [
          jsonObjectFrom(match.$narrowType<{ priceXof: NotNull; available: NotNull }>()).as('match'),
          jsonArrayFrom(candidates).as('candidates'),
        ];
      })
      .where('importId', '=', params.id)
      .where('medicineId', query.show === 'matched' ? 'is not' : 'is', null);
    // Outcomes are declared in the order in which they deserve a look.
    return paginate(lines.orderBy('outcome').orderBy('line'), query);
  },
);
