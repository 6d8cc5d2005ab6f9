import { ageAt, DAY, dayOf, shift } from '@furasira/contract/rules/time';
import type { Page, PageQuery } from '@furasira/contract/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { paginate } from '../../platform/database/paginate';
import type { DB } from '../../platform/database/tables';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { practitionerCard } from '../slots/practitioners';
import { isPartyTo } from './access';

export type ConsultationView = Answer<'GET /consultations/:id'>;
type Consultations = SelectQueryBuilder<DB, 'consultations', object>;

export function consultationsOf(db: Db, caller: Caller): Consultations {
  return db.selectFrom('consultations').where(isPartyTo('consultations', caller));
}

async function readPage(
  consultations: Consultations,
  page: PageQuery,
  now: Date,
): Promise<Page<ConsultationView>> {
  const { items, nextOffset } = await paginate(
    consultations
      .innerJoin('profiles', 'profiles.id', 'consultations.profileId')
      .select([
        'consultations.id',
        'status',
        'statusAt',
        'cancellation',
        'mode',
        'startsAt',
        'reason',
        'callId',
      ])
      .select((eb) => [
        'profiles.name',
        'profiles.birthDate',
        practitionerCard(eb.ref('consultations.doctorId')).as('doctor'),
        jsonObjectFrom(
          eb
            .selectFrom('doctorPrescriptions as issued')
            .select(['issued.id', 'issued.status'])
            .whereRef('issued.consultationId', '=', 'consultations.id')
            .orderBy('issued.statusAt', 'desc')
            .orderBy('issued.status')
            .limit(1),
        ).as('prescription'),
      ])
      .orderBy('consultations.id'),
    page,
  );
  return {
    items: items.map(({ name, birthDate, ...row }) => ({
      ...row,
      patient: { name, age: ageAt(birthDate, now) },
    })),
    nextOffset,
  };
}

export async function readConsultation(
  db: Db,
  caller: Caller,
  id: string,
  now: Date,
): Promise<ConsultationView> {
  const { items } = await readPage(
    consultationsOf(db, caller).where('consultations.id', '=', id),
    { limit: 1, offset: 0 },
    now,
  );
  if (!items[0]) throw notFound();
  return items[0];
}

export const getConsultation = endpoint('GET /consultations/:id', ({ db, clock }, { caller, params }) =>
  readConsultation(db, caller, params.id, clock.now()),
);

export const listConsultations = endpoint('GET /consultations', ({ db, clock }, { caller, query }) =>
  readPage(
    consultationsOf(db, caller)
      .orderBy(sql`case when status in ('booked', 'waiting', 'live') then starts_at end`)
      .orderBy('startsAt', 'desc'),
    query,
    clock.now(),
  ),
);

export const getAgenda = endpoint('GET /agenda', ({ db, clock }, { caller, query }) => {
  const now = clock.now();
  const agenda = consultationsOf(db, caller).where((eb) => {
    const onTheDay = eb('startsAt', '>=', new Date(query.day)).and('startsAt', '<', shift(query.day, DAY));
    return query.day === dayOf(now)
      ? eb.or([onTheDay, sql<boolean>`status in ('waiting', 'live')`])
      : onTheDay;
  });
  return readPage(
    agenda.orderBy(sql`array_position('{live,waiting,booked}', status)`).orderBy('startsAt'),
    query,
    now,
  );
});

export const listAgendaDays = endpoint('GET /agenda/days', async ({ db, clock }, { caller }) => {
  const rows = await consultationsOf(db, caller)
    .select(sql<string>`starts_at::date`.as('day'))
    .distinct()
    .where('startsAt', '>=', shift(dayOf(clock.now()), -7 * DAY))
    .where('status', '<>', 'cancelled')
    .orderBy('day')
    .execute();
  return { days: rows.map(({ day }) => day) };
});
