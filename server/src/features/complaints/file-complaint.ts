import { action } from '../../platform/http/endpoint';
import { notFound, Refusal } from '../../platform/refusal';
import { announceComplaint, COMPLAINT_COLUMNS } from './complaint-rows';

const MOST_OPEN = 10;

export const fileComplaint = action('POST /complaints', async (tx, { caller: { userId }, body }) => {
  const open = await tx.db
    .selectFrom('complaints')
    .select('id')
    .where('userId', '=', userId)
    .where('closedAt', 'is', null)
    .execute();
  if (open.length >= MOST_OPEN) throw new Refusal('too_many_complaints', { limit: MOST_OPEN });
  if (body.orderId) {
    await tx.db
      .selectFrom('orders')
      .select('id')
      .where('id', '=', body.orderId)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(notFound);
  }

  announceComplaint(tx, userId);
  return tx.db
    .insertInto('complaints')
    .values({ ...body, userId, createdAt: tx.now })
    .returning(COMPLAINT_COLUMNS)
    .executeTakeFirstOrThrow();
});
