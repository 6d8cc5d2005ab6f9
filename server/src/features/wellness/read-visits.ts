import type { Visit } from '@furasira/contract/routes/wellness';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { paginate } from '../../platform/database/paginate';
import type { DB } from '../../platform/database/tables';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { practitionerCard } from '../slots/practitioners';

type VisitAnswer = Answer<'GET /visits/:id'>;

function visitsOf(
  db: Db,
  { role, userId, profileId }: Caller,
): SelectQueryBuilder<DB, 'visits' | 'profiles', VisitAnswer> {
  return db
    .selectFrom('visits')
    .innerJoin('profiles', 'profiles.id', 'visits.profileId')
    .select(['visits.id', 'status', 'startsAt', 'note', 'profiles.name as patientName'])
    .select((eb) => [
      eb.ref('address').$castTo<Visit['address']>().as('address'),
      practitionerCard(eb.ref('visits.providerId')).as('provider'),
    ])
    .where((eb) =>
      role === 'provider'
        ? eb('providerId', '=', userId)
        : eb('userId', '=', userId).or('profileId', '=', profileId),
    );
}

export function readVisit(db: Db, caller: Caller, id: string): Promise<VisitAnswer> {
  return visitsOf(db, caller).where('visits.id', '=', id).executeTakeFirstOrThrow(notFound);
}

export const getVisit = endpoint('GET /visits/:id', ({ db }, { caller, params }) =>
  readVisit(db, caller, params.id),
);

export const listVisits = endpoint('GET /visits', ({ db }, { caller, query }) =>
  paginate(
    visitsOf(db, caller)
      .orderBy(sql`least(status, 'done')`)
      .orderBy(sql`case when status < 'done' then starts_at end`)
      .orderBy('startsAt', 'desc')
      .orderBy('visits.id'),
    query,
  ),
);
