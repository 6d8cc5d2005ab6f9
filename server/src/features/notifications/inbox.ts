import { LIMITS } from '@furasira/contract/rules/limits';
import { paginate } from '../../platform/database/paginate';
import { action, endpoint } from '../../platform/http/endpoint';

const COLUMNS = ['id', 'kind', 'subjectId', 'at', 'delivered', 'read'] as const;

export const listNotifications = endpoint('GET /notifications', ({ db }, { caller, query }) =>
  paginate(
    db
      .selectFrom('notifications')
      .select(COLUMNS)
      .where('userId', '=', caller.userId)
      .where('delivered', '=', true)
      .orderBy('at', 'desc')
      .orderBy('id'),
    query,
  ),
);

export const listPending = endpoint('GET /notifications/pending', async ({ db }, { caller }) => ({
  items: await db
    .selectFrom('notifications')
    .select(COLUMNS)
    .where('userId', '=', caller.userId)
    .where('read', '=', false)
    .orderBy('at', 'desc')
    .limit(LIMITS.pageSize)
    .execute(),
}));

export const markRead = action('POST /notifications/read', async (tx, { caller, query }) => {
  await tx.db
    .updateTable('notifications')
    .set({ read: true })
    .where((eb) => eb.and({ ...query, userId: caller.userId, delivered: true, read: false }))
    .execute();
  tx.announce('notifications', `user:${caller.userId}`);
  return {};
});
