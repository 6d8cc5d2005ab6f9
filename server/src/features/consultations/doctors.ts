import { MODES_BY_ROLE } from '@furasira/contract/rules/slots';
import type { Page, PageQuery } from '@furasira/contract/schemas';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/database/connect';
import { paginate } from '../../platform/database/paginate';
import type { DB, SlotMode } from '../../platform/database/tables';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { freeSlots } from '../slots/free-slots';
import { matchDoctors } from './match-doctor';

function allDoctors(db: Db): SelectQueryBuilder<DB, 'practitioners' | 'users', object> {
  return db
    .selectFrom('practitioners')
    .innerJoin('users', 'users.id', 'practitioners.userId')
    .where('users.role', '=', sql.lit('doctor'));
}

/** Those who can be seen soonest come first. */
async function readDoctors(
  { db, clock }: Services,
  ids: string[],
  page: PageQuery,
): Promise<Page<Answer<'GET /doctors/:id'>>> {
  const earliest = (mode: SlotMode): Expression<{ startsAt: Date }> =>
    freeSlots(db, clock.now())
      .select('startsAt')
      .where('practitionerId', '=', sql.ref<string>('practitioners.userId'))
      .where('mode', '=', mode)
      .orderBy('startsAt')
      .limit(1);

  const doctors = allDoctors(db)
    .select(['users.id', 'users.name', 'specialty', 'place'])
    .select([
      sql<Date | null>`${earliest('video')}`.as('videoAt'),
      sql<Date | null>`${earliest('in_person')}`.as('inPersonAt'),
    ])
    .where('users.id', '=', (eb) => eb.fn.any(eb.val(ids)));
  const { items, nextOffset } = await paginate(
    db
      .with(
        (cte) => cte('doctors').materialized(),
        () => doctors,
      )
      .selectFrom('doctors')
      .selectAll()
      .select(sql<Date | null>`least(video_at, in_person_at)`.as('nextSlotAt'))
      .orderBy('nextSlotAt')
      .orderBy('name')
      .orderBy('id'),
    page,
  );
  return {
    items: items.map(({ name, videoAt, inPersonAt, ...doctor }) => ({
      ...doctor,
      name: name ?? '',
      modes: MODES_BY_ROLE.doctor.filter((mode) => (mode === 'video' ? videoAt : inPersonAt)),
    })),
    nextOffset,
  };
}

export const searchDoctors = endpoint('GET /doctors', async (services, { query }) => {
  const candidates = await allDoctors(services.db)
    .select(['users.id', 'users.name', 'specialty'])
    .where((eb) => eb.and({ specialty: query.specialty }))
    .execute();
  const byName = new Map(matchDoctors(candidates, query.q).map((match) => [match.id, match.byName]));
  const page = await readDoctors(services, [...byName.keys()], query);
  return {
    ...page,
    items: page.items.map((doctor) => ({ ...doctor, byName: byName.get(doctor.id) ?? false })),
  };
});

export const getDoctor = endpoint('GET /doctors/:id', async (services, { params }) => {
  const { items } = await readDoctors(services, [params.id], { limit: 1, offset: 0 });
  if (!items[0]) throw notFound();
  return items[0];
});
