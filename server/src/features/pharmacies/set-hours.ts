import type { DayHours } from '@furasira/contract/rules/opening-hours';
import { pharmacyOf } from '../../platform/caller';
import { takeTurn } from '../../platform/database/lock';
import { action } from '../../platform/http/endpoint';
import type { Tx } from '../../platform/transaction';

/** Replaces the whole week. A day left out is a closed day. */
export async function saveHours(tx: Tx, pharmacyId: string, hours: DayHours[]): Promise<void> {
  await takeTurn(tx, `hours of ${pharmacyId}`);
  await tx.db.deleteFrom('openingHours').where('pharmacyId', '=', pharmacyId).execute();
  if (hours.length > 0) {
    await tx.db
      .insertInto('openingHours')
      .values(hours.map((day) => ({ ...day, pharmacyId })))
      .execute();
  }
  tx.announce('pharmacy', `pharmacy:${pharmacyId}`);
}

export const setHours = action('PUT /pharmacy/hours', async (tx, { caller, body }) => {
  await saveHours(tx, pharmacyOf(caller), body.hours);
  return {};
});
