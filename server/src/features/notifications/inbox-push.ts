import { sql } from 'kysely';
import type { PushService } from '../../platform/providers/push-service';
import type { Services } from '../../platform/services';

/** Push without a vendor: a stored inbox that connected phones are told to read. */
export const inboxPush: PushService = {
  register(device) {
    device.emit('changed', ['notifications']);
  },

  async schedule(tx, ...notices) {
    if (notices.length === 0) return;
    // One parameter however many are told, so that it stays one prepared statement.
    await sql`
      insert into notifications (user_id, kind, subject_id, at, delivered)
      select "userId", kind, "subjectId", coalesce(at, ${tx.now}), at is null or at <= ${tx.now}
      from json_to_recordset(${JSON.stringify(notices)})
        as notices ("userId" uuid, kind text, "subjectId" uuid, at timestamptz)
    `.execute(tx.db);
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
