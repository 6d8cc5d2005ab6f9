import { SHIFT_LENGTH } from '@furasira/contract/rules/duty';
import { sql } from 'kysely';

const oneShift = sql`interval ${sql.lit(`${SHIFT_LENGTH} milliseconds`)}`;

/** For a row of `dutyShifts`: when the pharmacy goes off duty, after any shifts that follow without a break. */
export const endOfDuty = sql<Date>`(
  select last.starts_at + ${oneShift} from duty_shifts last
  where last.pharmacy_id = duty_shifts.pharmacy_id and last.starts_at >= duty_shifts.starts_at
    and not exists (select from duty_shifts next
      where next.pharmacy_id = last.pharmacy_id and next.starts_at = last.starts_at + ${oneShift})
  order by last.starts_at limit 1)`;
