import type { SheetStatus } from '@furasira/contract/routes/catalogue';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { paginate } from '../../platform/database/paginate';
import { endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { forgivingQuery, selectSubstances } from './substances';

/** A draft in any language needs the reviewer, whatever is approved in the others. */
const sheetStatus = sql<SheetStatus>`(
  select case when count(*) = 0 then 'missing' when count(reviewed_at) < count(*) then 'draft' else 'approved' end
  from sheets where substance_id = substances.id)`;

/** The substances with the most products come first: their sheets serve the most patients. */
export const listQueue = endpoint('GET /review/sheets', async ({ db }, { query }) => {
  const substances = selectSubstances(db, await forgivingQuery(db, query.q))
    .select((eb) => [
      sql<number>`(select count(*) from medicines where substance_id = substances.id)`.as('products'),
      jsonArrayFrom(
        eb
          .selectFrom('sheets')
          .select(['language', sql<boolean>`reviewed_at is not null`.as('approved')])
          .whereRef('substanceId', '=', 'substances.id')
          .orderBy('language'),
      ).as('sheets'),
    ])
    .orderBy('products', 'desc')
    .orderBy('sortName')
    .orderBy('id');
  return paginate(query.status ? substances.where(sheetStatus, '=', query.status) : substances, query);
});

export const getForReview = endpoint('GET /review/sheets/:id', async ({ db }, { params: { id } }) => {
  const [substance, sheets, groups] = await Promise.all([
    selectSubstances(db).where('id', '=', id).executeTakeFirstOrThrow(notFound),
    db.selectFrom('sheets').selectAll().where('substanceId', '=', id).execute(),
    db
      .selectFrom('medicines')
      .select([
        'form',
        sql<string>`min(id::text)`.as('id'),
        sql<string>`mode() within group (order by strength)`.as('strength'),
        sql<boolean>`bool_or(prescription_only)`.as('prescriptionOnly'),
        sql<string[]>`array_agg(distinct name)`.as('names'),
      ])
      .where('substanceId', '=', id)
      .groupBy(['form', 'groupKey'])
      .orderBy('form')
      .orderBy(sql`length(group_key)`)
      .orderBy('groupKey')
      .execute(),
  ]);
  return { ...substance, sheets, groups };
});
