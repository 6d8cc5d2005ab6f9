import { isOver, startOfShift, type DutyShift } from '@furasira/contract/rules/duty';
import { sql } from 'kysely';
import { pharmacyOf } from '../../platform/caller';
import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';

export async function takeShifts(tx: Tx, pharmacyId: string, shifts: DutyShift[]): Promise<void> {
  await tx.db
    .insertInto('dutyShifts')
    .columns(['pharmacyId', 'startsAt'])
    .expression(sql`select ${pharmacyId}, unnest(${shifts.map(startOfShift)}::timestamptz[])`)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function requirePhoneToCall(tx: Tx, pharmacyId: string): Promise<void> {
  const { phone } = await tx.db
    .selectFrom('pharmacies')
    .select('phone')
    .where('id', '=', pharmacyId)
    .executeTakeFirstOrThrow();
  if (!phone) throw new Refusal('duty_needs_phone');
}

export const setDuty = action('PATCH /pharmacy/duty', async (tx, { caller, body: { shifts, onDuty } }) => {
  const pharmacyId = pharmacyOf(caller);
  if (shifts.some((shift) => isOver(shift, tx.now))) throw new Refusal('duty_in_past');

  if (onDuty) {
    await requirePhoneToCall(tx, pharmacyId);
    await takeShifts(tx, pharmacyId, shifts);
  } else {
    await tx.db
      .deleteFrom('dutyShifts')
      .where('pharmacyId', '=', pharmacyId)
      .where('startsAt', 'in', shifts.map(startOfShift))
      .execute();
  }
  tx.announce('pharmacy', `pharmacy:${pharmacyId}`);
  return {};
});
