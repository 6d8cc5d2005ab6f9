import type { NotificationKind } from '@furasira/contract/rules/notifications';
import type { Notice } from '../../platform/providers/push-service';
import type { Tx } from '../../platform/transaction';

/** The same notice about an order for each of these people who is there. */
export function notices(kind: NotificationKind, orderId: string, ...userIds: (string | null)[]): Notice[] {
  return userIds.filter((userId) => userId !== null).map((userId) => ({ userId, kind, subjectId: orderId }));
}

export async function staffOf(tx: Tx, pharmacyId: string): Promise<string[]> {
  const staff = await tx.db.selectFrom('users').select('id').where('pharmacyId', '=', pharmacyId).execute();
  return staff.map(({ id }) => id);
}
