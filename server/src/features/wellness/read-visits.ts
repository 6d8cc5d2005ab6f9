import type { Visit } from '@furasira/contract/routes/wellness';
import { dayOf } from '@furasira/contract/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../platform/caller';
import { paginate } from '../../platform/database/paginate';
import type { DB } from '../../platform/database/tables';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { isOnPatientSide } from '../family/patient-side';
import type { Reading } from '../records/record-gate';
import { practitionerCard } from '../slots/practitioners';

type VisitAnswer = Answer<'GET /visits/:id'>;

// Once a link has ended, the patient is called rather than whoever booked.
const phoneWhileOpen = sql<string | null>`case when status in ('requested', 'confirmed') then coalesce(
  address ->> 'phone',
  (select phone from users where users.id = case relation when 'self' then owner_user_id else visits.user_id end)
) end`;

function visitsOf(
  { db, now }: Reading,
  caller: Caller,
): SelectQueryBuilder<DB, 'visits' | 'profiles', VisitAnswer> {
  const isProvider = caller.role === 'provider';
  return db
    .selectFrom('visits')
    .innerJoin('profiles', 'profiles.id', 'visits.profileId')
    .select(['visits.id', 'status', 'startsAt', 'note', 'profiles.name as patientName'])
    .select((eb) => [
      sql<number>`extract(year from age(${dayOf(now)}::date, birth_date))::int`.as('patientAge'),
      (isProvider ? phoneWhileOpen : sql<string | null>`null`).as('patientPhone'),
      eb.ref('address').$castTo<Visit['address']>().as('address'),
      practitionerCard(eb.ref('visits.providerId')).as('provider'),
    ])
    .where((eb) => (isProvider ? eb('providerId', '=', caller.userId) : isOnPatientSide('visits', caller)));
}

export function readVisit(reading: Reading, caller: Caller, id: string): Promise<VisitAnswer> {
  return visitsOf(reading, caller).where('visits.id', '=', id).executeTakeFirstOrThrow(notFound);
}

export const getVisit = endpoint('GET /visits/:id', ({ db, clock }, { caller, params }) =>
  readVisit({ db, now: clock.now() }, caller, params.id),
);

export const listVisits = endpoint('GET /visits', ({ db, clock }, { caller, query }) =>
  paginate(
    visitsOf({ db, now: clock.now() }, caller)
      .orderBy(sql`least(status, 'done')`)
      .orderBy(sql`case when status < 'done' then starts_at end`)
      .orderBy('startsAt', 'desc')
      .orderBy('visits.id'),
    query,
  ),
);
