import { takeTurn } from '../../platform/database/lock';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';

// Booking is free, so without a cap one account could fill every agenda.
const MOST_OPEN = 10;

export async function requireRoomToBook(
  tx: Tx,
  userId: string,
  table: 'consultations' | 'visits',
): Promise<void> {
  await takeTurn(tx, `${table}:${userId}`);
  const open = await tx.db
    .selectFrom(table)
    .select('id')
    .where('userId', '=', userId)
    .where('status', 'not in', ['done', 'cancelled'])
    .execute();
  if (open.length >= MOST_OPEN) throw new Refusal(`too_many_${table}`, { limit: MOST_OPEN });
}
