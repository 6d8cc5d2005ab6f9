import { shiftAt, startOfShift } from '@furasira/contract/rules/duty';
import { dayOf } from '@furasira/contract/rules/time';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { pharmacyOf } from '../../platform/caller';
import { endpoint } from '../../platform/http/endpoint';
import { endOfDuty } from './duty-periods';
import { isOnDutyAt, isOpenAt } from './nearby';

export const getPharmacy = endpoint('GET /pharmacy', async ({ db, clock }, { caller }) => {
  const id = pharmacyOf(caller);
  const now = clock.now();
  const hours = db
    .selectFrom('openingHours')
    .select(['weekday', 'opens', 'closes'])
    .where('pharmacyId', '=', id);
  const holiday = db.selectFrom('holidays').select('day').where('day', '=', dayOf(now));

  const [pharmacy, duty, stock] = await Promise.all([
    db
      .selectFrom('pharmacies')
      .select(['id', 'name', 'district', 'lat', 'lng', 'phone'])
      .select((eb) => [
        isOpenAt(now).as('open'),
        isOnDutyAt(now).as('onDuty'),
        jsonArrayFrom(hours.orderBy('weekday')).as('hours'),
        eb.exists(holiday).$castTo<boolean>().as('isHoliday'),
      ])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('dutyShifts')
      .select(['startsAt as start', endOfDuty.as('end')])
      .where('pharmacyId', '=', id)
      .where('startsAt', '>=', startOfShift(shiftAt(now)))
      .orderBy('startsAt')
      .limit(1)
      .executeTakeFirst(),
    db
      .selectFrom('stock')
      .select(({ fn }) => [
        fn.countAll<number>().filterWhere('available', '=', true).as('available'),
        fn.countAll<number>().filterWhere('available', '=', false).as('unavailable'),
      ])
      .where('pharmacyId', '=', id)
      .executeTakeFirstOrThrow(),
  ]);
  return { ...pharmacy, ...stock, duty };
});
