import { endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { MEDICINE_COLUMNS } from './columns';
import { equivalentsOf } from './equivalents';
import { reviewedSheetOf } from './reviewed-sheet';

export const getMedicine = endpoint('GET /medicines/:id', async ({ db }, { params, query }) => {
  const [medicine, equivalents] = await Promise.all([
    db
      .selectFrom('medicines')
      .select(MEDICINE_COLUMNS)
      .select((eb) => reviewedSheetOf(eb.ref('medicines.substanceId'), query.language).as('sheet'))
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(notFound),
    equivalentsOf(db, params.id),
  ]);
  return { ...medicine, equivalents };
});
