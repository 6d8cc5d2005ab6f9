import { expressionBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';

const eb = expressionBuilder<DB, 'complaints'>();

export const SUMMARY_COLUMNS = [
  'id',
  'subject',
  'status',
  'orderId',
  'createdAt',
  eb.selectFrom('users').select('name').whereRef('users.id', '=', 'complaints.userId').as('authorName'),
  eb.selectFrom('orders').select('number').whereRef('orders.id', '=', 'complaints.orderId').as('orderNumber'),
] as const;

export const COMPLAINT_COLUMNS = [...SUMMARY_COLUMNS, 'text', 'reply', 'closedAt'] as const;

export async function lockOpenComplaint(tx: Tx, id: string): Promise<{ userId: string }> {
  const complaint = await tx.db
    .selectFrom('complaints')
    .select(['userId', 'status'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (complaint.status === 'closed') throw new Refusal('complaint_closed');
  return complaint;
}

export function announceComplaint(tx: Tx, authorId: string): void {
  tx.announce('complaints', `user:${authorId}`, 'role:support');
}
