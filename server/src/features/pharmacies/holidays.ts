import { sql } from 'kysely';
import type { Tx } from '../../platform/transaction';

/** Adds each day, or renames it. */
export async function saveHolidays(tx: Tx, holidays: { day: string; name: string }[]): Promise<void> {
  await tx.db
    .insertInto('holidays')
    .expression(sql`select * from json_populate_recordset(null::holidays, ${JSON.stringify(holidays)})`)
    .onConflict((conflict) => conflict.column('day').doUpdateSet((eb) => ({ name: eb.ref('excluded.name') })))
    .execute();
  tx.announce('pharmacy', 'role:pharmacy');
}

/** False if the day was not a holiday. */
export async function deleteHoliday(tx: Tx, day: string): Promise<boolean> {
  const { numDeletedRows } = await tx.db.deleteFrom('holidays').where('day', '=', day).executeTakeFirst();
  tx.announce('pharmacy', 'role:pharmacy');
  return numDeletedRows > 0;
}
