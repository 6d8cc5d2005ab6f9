import { sql, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { paginate } from '../../platform/database/paginate';
import type { DB, UserRole } from '../../platform/database/tables';
import { action, endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';

export type ThreadRow = Answer<'GET /threads/:id'> & { otherRole: UserRole };
type Side = 'patient' | 'doctor';

export function sidesOf({ role }: Caller): { own: Side; other: Side } {
  return role === 'doctor' ? { own: 'doctor', other: 'patient' } : { own: 'patient', other: 'doctor' };
}

function threadsOf(
  db: Db,
  caller: Caller,
): SelectQueryBuilder<DB, 'threads' | 'users' | 'practitioners', ThreadRow> {
  const { own, other } = sidesOf(caller);
  return db
    .selectFrom('threads')
    .innerJoin('users', 'users.id', `threads.${other}Id`)
    .innerJoin('practitioners', 'practitioners.userId', 'threads.doctorId')
    .select([
      'threads.id',
      'users.id as otherId',
      'role as otherRole',
      'emergency',
      'onCall as doctorOnCall',
      'lastSentAt',
    ])
    .select((eb) => [
      eb.fn.coalesce('users.name', sql.lit('')).as('name'),
      eb.ref(`${own}Unread`).as('unread'),
      eb
        .selectFrom('messages')
        .select(sql<string>`left(body, 80)`.as('start'))
        .whereRef('threadId', '=', 'threads.id')
        .orderBy('position', 'desc')
        .limit(1)
        .as('preview'),
    ])
    .where(`${own}Id`, '=', caller.userId);
}

export function readThread(db: Db, caller: Caller, id: string): Promise<ThreadRow> {
  return threadsOf(db, caller).where('threads.id', '=', id).executeTakeFirstOrThrow(notFound);
}

export const getThread = endpoint('GET /threads/:id', ({ db }, { caller, params }) =>
  readThread(db, caller, params.id),
);

export const listThreads = endpoint('GET /threads', ({ db }, { caller, query }) =>
  paginate(
    threadsOf(db, caller)
      .where('lastSentAt', 'is not', null)
      .orderBy(sql`emergency and doctor_unread > 0`, 'desc')
      .orderBy('lastSentAt', 'desc')
      .orderBy('threads.id'),
    query,
  ),
);

export const listMessages = endpoint(
  'GET /threads/:id/messages',
  async ({ db }, { caller, params, query }) => {
    const { id } = await readThread(db, caller, params.id);
    return paginate(
      db
        .selectFrom('messages')
        .select(['id', 'senderId', 'body', 'sentAt'])
        .where('threadId', '=', id)
        .orderBy('position', 'desc'),
      query,
    );
  },
);

export const markThreadRead = action('POST /threads/:id/read', async (tx, { caller, params }) => {
  const { id } = await readThread(tx.db, caller, params.id);
  await tx.db
    .updateTable('threads')
    .set(`${sidesOf(caller).own}Unread`, 0)
    .where('id', '=', id)
    .execute();
  tx.announce('messages', `user:${caller.userId}`);
  return {};
});
