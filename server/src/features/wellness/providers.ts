import { sql, type SelectQueryBuilder } from 'kysely';
import { paginate } from '../../platform/database/paginate';
import type { DB } from '../../platform/database/tables';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { freeSlots } from '../slots/free-slots';

function providers({
  db,
  clock,
}: Services): SelectQueryBuilder<DB, 'practitioners' | 'users', Answer<'GET /providers/:id'>> {
  const nextSlot = freeSlots(db, clock.now())
    .select('startsAt')
    .where('practitionerId', '=', sql.ref<string>('practitioners.userId'))
    .where('mode', '=', 'wellness')
    .orderBy('startsAt')
    .limit(1);
  return db
    .selectFrom('practitioners')
    .innerJoin('users', 'users.id', 'practitioners.userId')
    .select((eb) => [
      'users.id',
      eb.fn.coalesce('name', sql.lit('')).as('name'),
      'specialty',
      'place',
      'homeVisits',
      nextSlot.as('nextSlotAt'),
    ])
    .where('users.role', '=', sql.lit('provider'));
}

export const listProviders = endpoint('GET /providers', (services, { query }) =>
  paginate(providers(services).orderBy('specialty').orderBy('users.id'), query),
);

export const getProvider = endpoint('GET /providers/:id', (services, { params }) =>
  providers(services).where('users.id', '=', params.id).executeTakeFirstOrThrow(notFound),
);
