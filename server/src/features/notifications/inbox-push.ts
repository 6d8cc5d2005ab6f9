import type { PushService } from '../../platform/providers/push-service';
import type { Services } from '../../platform/services';

/** Push without a vendor: a stored inbox that connected phones are told to read. */
export const inboxPush: PushService = {
  register(device) {
    device.emit('changed', ['notifications']);
  },

  async schedule(tx, ...notices) {
    if (notices.length === 0) return;
    await tx.db
      .insertInto('notifications')
      .values(
        notices.map(({ userId, kind, subjectId, at = tx.now }) => ({
          userId,
          kind,
          subjectId,
          at,
          delivered: at <= tx.now,
        })),
      )
      .execute();
    for (const { userId } of notices) tx.announce('notifications', `user:${userId}`);
  },

  async cancel(tx, subjectId) {
    const withdrawn = await tx.db
      .deleteFrom('notifications')
      .where('subjectId', '=', subjectId)
      .where((eb) => eb.not(eb.ref('delivered')))
      .returning('userId')
      .execute();
    for (const { userId } of withdrawn) tx.announce('notifications', `user:${userId}`);
  },
};

export function deliverDueNotifications({ transact }: Services): Promise<void> {
  return transact(async (tx) => {
    const due = await tx.db
      .updateTable('notifications')
      .set({ delivered: true })
      .where((eb) => eb.not(eb.ref('delivered')))
      .where('at', '<=', tx.now)
      .returning('userId')
      .execute();
    for (const { userId } of due) tx.announce('notifications', `user:${userId}`);
  });
}
