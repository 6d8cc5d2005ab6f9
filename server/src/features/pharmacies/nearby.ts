import { shiftAt, startOfShift } from '@furasira/contract/rules/duty';
import { KM_PER_DEGREE, type Point } from '@furasira/contract/rules/geo';
import { HOLIDAY, MINUTES_A_DAY } from '@furasira/contract/rules/opening-hours';
import { DAY, dayOf, shift } from '@furasira/contract/rules/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/database/connect';
import type { DB } from '../../platform/database/tables';

// These expressions are for any query that has `pharmacies` among its tables.

/** In kilometres: the same arithmetic as the contract's `distanceKm`. */
export function distanceFrom({
  lat,
  lng,
}: Record<keyof Point, number | RawBuilder<number>>): RawBuilder<number> {
  return sql`(${sql.lit(KM_PER_DEGREE)} * (point(0, 0) <-> point(
    pharmacies.lat - ${lat}, (pharmacies.lng - ${lng}) * cos(radians((pharmacies.lat + ${lat}) / 2)))))`;
}

export function isOnDutyAt(now: Date): RawBuilder<boolean> {
  return sql`exists (select from duty_shifts duty
    where duty.pharmacy_id = pharmacies.id and duty.starts_at = ${startOfShift(shiftAt(now))})`;
}

function weekdayOrHoliday(moment: Date): RawBuilder<number> {
  return sql`coalesce(
    (select ${sql.lit(HOLIDAY)} from holidays where holidays.day = ${dayOf(moment)}), ${moment.getUTCDay()})`;
}

/** Within today's hours, within yesterday's if they run past midnight, or on duty. */
export function isOpenAt(now: Date): RawBuilder<boolean> {
  const minute = now.getUTCHours() * 60 + now.getUTCMinutes();
  return sql`(exists (select from opening_hours hours where hours.pharmacy_id = pharmacies.id and (
      (hours.weekday = ${weekdayOrHoliday(now)} and hours.opens <= ${minute} and hours.closes > ${minute})
      or (hours.weekday = ${weekdayOrHoliday(shift(now, -DAY))} and hours.closes > ${minute + MINUTES_A_DAY})
    )) or ${isOnDutyAt(now)})`;
}

interface NearbyPharmacy extends Point {
  id: string;
  number: number;
  name: string;
  distanceKm: number;
  open: boolean;
  onDuty: boolean;
}

/** Each pharmacy as someone at `point` finds it now, with what `maskPharmacy` needs. */
export function pharmaciesSeenFrom(
  db: Db,
  point: Point,
  now: Date,
): SelectQueryBuilder<DB, 'pharmacies', NearbyPharmacy> {
  return db
    .selectFrom('pharmacies')
    .select(['id', 'publicNumber as number', 'name', 'lat', 'lng'])
    .select([distanceFrom(point).as('distanceKm'), isOpenAt(now).as('open'), isOnDutyAt(now).as('onDuty')]);
}

/** Nearest first. */
export function pharmaciesWithin(db: Db, point: Point, km: number, now: Date): Promise<NearbyPharmacy[]> {
  return pharmaciesSeenFrom(db, point, now)
    .where(distanceFrom(point), '<=', km)
    .orderBy('distanceKm')
    .execute();
}
