import { sql } from 'kysely';
import { paginate } from '../../platform/database/paginate';
import { endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { reviewedSheetOf } from './reviewed-sheet';
import { forgivingQuery, selectSubstances } from './substances';

const substanceId = sql.ref<string>('substances.id');

const mainBrands = sql<string[]>`array(
  select min(medicines.name) from medicines
  where substance_id = substances.id and not starts_with(medicines.sort_name, substances.sort_name)
  group by split_part(medicines.sort_name, ' ', 1) order by count(*) desc, 1 limit 4)`.as('brands');

export const listSheets = endpoint('GET /sheets', async ({ db }, { query }) =>
  paginate(
    selectSubstances(db, await forgivingQuery(db, query.q))
      .select(mainBrands)
      .where('substances.id', 'in', db.selectFrom('sheets').select('substanceId'))
      .where(reviewedSheetOf(substanceId, query.language), 'is not', null)
      .orderBy('family')
      .orderBy('sortName')
      .orderBy('id'),
    query,
  ),
);

export const getSheet = endpoint('GET /sheets/:id', async ({ db }, { params, query }) => {
  const { sheet, ...substance } = await selectSubstances(db)
    .select([mainBrands, reviewedSheetOf(substanceId, query.language).as('sheet')])
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  if (!sheet) throw notFound();
  return { ...substance, sheet };
});
