import type { SlotMode } from '@furasira/contract/rules/slots';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../platform/caller';
import { paginate } from '../../platform/database/paginate';
import type { DB } from '../../platform/database/tables';
import { action, endpoint } from '../../platform/http/endpoint';
import type { Services } from '../../platform/services';
import { daysOf, isEngaged, onDay } from './free-slots';

function comingSlots({ db, clock }: Services, { userId }: Caller): SelectQueryBuilder<DB, 'slots', object> {
  return db.selectFrom('slots').where('practitionerId', '=', userId).where('startsAt', '>', clock.now());
}

export const listOwnDays = endpoint('GET /practice/days', async (services, { caller }) => ({
  days: await daysOf(comingSlots(services, caller)),
}));

export const listOwnTimes = endpoint('GET /practice/slots', (services, { caller, query }) =>
  paginate(
    onDay(comingSlots(services, caller), query.day)
      .select([
        'startsAt',
        'endsAt',
        sql<string>`min(id::text)`.as('id'),
        sql<SlotMode[]>`coalesce(
          json_agg(mode) filter (where booked_by is not null),
          json_agg(mode order by mode)
        )`.as('modes'),
        sql<boolean>`bool_or(${isEngaged})`.as('booked'),
      ])
      .groupBy(['startsAt', 'endsAt'])
      .orderBy('startsAt')
      .orderBy('endsAt'),
    query,
  ),
);

export const removeSlots = action('DELETE /practice/slots', async (tx, { caller, query }) => {
  const { numDeletedRows } = await tx.db
    .deleteFrom('slots')
    .where('practitionerId', '=', caller.userId)
    .where('bookedBy', 'is', null)
    .where('startsAt', '>=', new Date(query.from))
    .where('endsAt', '<=', new Date(query.to))
    .executeTakeFirstOrThrow();
  tx.announce('slots', `user:${caller.userId}`);
  return { removed: Number(numDeletedRows) };
});

export async function forgetUnbookedSlots({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('slots').where('bookedBy', 'is', null).where('startsAt', '<', clock.now()).execute();
}
