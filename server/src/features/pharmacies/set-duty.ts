import { startOfShift, type DutyShift } from '@furasira/contract/rules/duty';
import { sql } from 'kysely';
import type { Tx } from '../../platform/transaction';

export async function takeShifts(tx: Tx, pharmacyId: string, shifts: DutyShift[]): Promise<void> {
  await tx.db
    .insertInto('dutyShifts')
    .columns(['pharmacyId', 'startsAt'])
    .expression(sql`select ${pharmacyId}, unnest(${shifts.map(startOfShift)}::timestamptz[])`)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
