import { action } from '../../platform/http/endpoint';
import { notFound, Refusal } from '../../platform/refusal';
import { requirePerk } from '../subscriptions/masks';
import { readThread, sidesOf } from './read-threads';

export const sendMessage = action(
  'POST /threads/:id/messages',
  async (tx, { caller, params, body, services }) => {
    const {
      id: threadId,
      otherId,
      otherRole,
      emergency,
      doctorOnCall,
    } = await readThread(tx.db, caller, params.id);
    if (caller.role === 'patient') {
      requirePerk(caller, emergency ? 'emergencyChat' : 'messages');
      // An emergency must not wait unread in the inbox of someone who has gone off call.
      if (emergency && !doctorOnCall) throw new Refusal('nobody_on_call');
      if (otherRole !== 'doctor') throw notFound();
    }

    const stored = await tx.db
      .insertInto('messages')
      .values({ ...body, threadId, senderId: caller.userId, sentAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!stored) return {};

    const othersUnread = `${sidesOf(caller).other}Unread` as const;
    const counts = await tx.db
      .updateTable('threads')
      .set('lastSentAt', tx.now)
      .set(othersUnread, (eb) => eb(othersUnread, '+', 1))
      .where('id', '=', threadId)
      .returning(['patientUnread', 'doctorUnread'])
      .executeTakeFirstOrThrow();
    if (counts[othersUnread] === 1 || emergency)
      await services.push.schedule(tx, { userId: otherId, kind: 'message_received', subjectId: threadId });
    tx.announce('messages', `user:${caller.userId}`, `user:${otherId}`);
    return {};
  },
);
