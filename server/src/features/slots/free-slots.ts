import { DAY, shift } from '@furasira/contract/rules/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/database/connect';
import type { DB } from '../../platform/database/tables';
import { endpoint } from '../../platform/http/endpoint';
import { practitionerCard } from './practitioners';

type Slots = SelectQueryBuilder<DB, 'slots', object>;

/**
 * The practitioner has a booking at this slot's time, in this mode or another. Bookings never overlap, so only the
 * last one to start before this slot ends can: one index probe.
 */
export const isEngaged: RawBuilder<boolean> = sql`coalesce((
  select booking.ends_at > slots.starts_at
  from slots as booking
  where booking.booked_by is not null
    and booking.practitioner_id = slots.practitioner_id
    and booking.starts_at < slots.ends_at
  order by booking.starts_at desc
  limit 1
), false)`;

/** The one definition of a slot that can be booked. */
export function freeSlots(db: Db, now: Date): Slots {
  return db
    .selectFrom('slots')
    .where('slots.bookedBy', 'is', null)
    .where('slots.startsAt', '>', now)
    .where((eb) => eb.not(isEngaged));
}

export async function daysOf(slots: Slots): Promise<string[]> {
  const rows = await slots
    .select(sql<string>`starts_at::date`.as('day'))
    .distinct()
    .orderBy('day')
    .execute();
  return rows.map(({ day }) => day);
}

export function onDay(slots: Slots, day: string): Slots {
  return slots.where('startsAt', '>=', new Date(day)).where('startsAt', '<', shift(day, DAY));
}

export const listFreeSlots = endpoint(
  'GET /practitioners/:id/slots',
  async ({ db, clock }, { params, query }) => {
    const slots = freeSlots(db, clock.now())
      .where('practitionerId', '=', params.id)
      .where('mode', '=', query.mode);
    const days = await daysOf(slots);
    const day = days.find((candidate) => candidate === query.day) ?? days[0];
    if (!day) return { days, items: [] };
    return {
      days,
      items: await onDay(slots, day)
        .select(['id', 'mode', 'startsAt', 'endsAt'])
        .orderBy('startsAt')
        .execute(),
    };
  },
);

export const getEarliestSlot = endpoint(
  'GET /slots/earliest',
  async ({ db, clock }, { query: { from, ...wanted } }) => {
    const now = clock.now();
    const slot = await freeSlots(db, now)
      .select(['id', 'mode', 'startsAt', 'endsAt'])
      .select((eb) => practitionerCard(eb.ref('slots.practitionerId')).as('practitioner'))
      .where((eb) => eb.and(wanted))
      .where('startsAt', '>=', new Date(from ?? now))
      .orderBy('startsAt')
      .orderBy('mode')
      .limit(1)
      .executeTakeFirst();
    return { slot: slot ?? null };
  },
);
