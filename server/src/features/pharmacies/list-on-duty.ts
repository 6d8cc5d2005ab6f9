import { shiftAt, startOfShift } from '@furasira/contract/rules/duty';
import type { NotNull } from 'kysely';
import { paginate } from '../../platform/database/paginate';
import { endpoint } from '../../platform/http/endpoint';
import { maskPharmacy } from '../subscriptions/masks';
import { endOfDuty } from './duty-periods';
import { distanceFrom } from './nearby';

/** At night people go much further than for an ordinary order. */
const REACH_KM = 50;

export const listOnDuty = endpoint('GET /pharmacies/on-duty', async ({ db, clock }, { caller, query }) => {
  const current = shiftAt(clock.now());
  const firstShifts = db
    .selectFrom('dutyShifts')
    .select((eb) => ['pharmacyId', eb.fn.min('startsAt').as('startsAt')])
    .where('startsAt', 'in', [startOfShift(current), startOfShift({ ...current, part: 'night' })])
    .groupBy('pharmacyId');

  const { items, nextOffset } = await paginate(
    db
      .selectFrom(firstShifts.as('dutyShifts'))
      .innerJoin('pharmacies', 'pharmacies.id', 'dutyShifts.pharmacyId')
      .select([
        'id',
        'publicNumber as number',
        'name',
        'district',
        'lat',
        'lng',
        'phone',
        'startsAt as start',
      ])
      .select([distanceFrom(query).as('distanceKm'), endOfDuty.as('end')])
      .where(distanceFrom(query), '<=', REACH_KM)
      .where('phone', 'is not', null)
      .$narrowType<{ phone: NotNull }>()
      .orderBy('start')
      .orderBy('distanceKm')
      .orderBy('number'),
    query,
  );
  return {
    nextOffset,
    items: items.map(({ phone, start, end, district, ...row }) => {
      const pharmacy = maskPharmacy(caller.tier, row);
      return { ...pharmacy, phone, start, end, district: pharmacy.position && district };
    }),
  };
});
