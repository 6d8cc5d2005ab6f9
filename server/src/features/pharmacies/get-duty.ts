import { shiftAt } from '@furasira/contract/rules/duty';
import { DAY, dayOf, shift } from '@furasira/contract/rules/time';
import { pharmacyOf } from '../../platform/caller';
import { endpoint } from '../../platform/http/endpoint';

const SPAN = 6 * 7 * DAY;

export const getDuty = endpoint('GET /pharmacy/duty', async ({ db }, { caller, query: { from } }) => {
  const until = shift(from, SPAN);
  const [shifts, holidays] = await Promise.all([
    db
      .selectFrom('dutyShifts')
      .select('startsAt')
      .where('pharmacyId', '=', pharmacyOf(caller))
      .where('startsAt', '>=', new Date(from))
      .where('startsAt', '<', until)
      .orderBy('startsAt')
      .execute(),
    db
      .selectFrom('holidays')
      .selectAll()
      .where('day', '>=', from)
      .where('day', '<', dayOf(until))
      .orderBy('day')
      .execute(),
  ]);
  return { shifts: shifts.map(({ startsAt }) => shiftAt(startsAt)), holidays };
});
