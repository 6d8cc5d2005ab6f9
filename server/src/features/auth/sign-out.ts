import { endpoint } from '../../platform/http/endpoint';
import type { Room } from '../../platform/realtime';

export const signOut = endpoint('POST /auth/sign-out', async ({ db, realtime }, { caller, body }) => {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', caller.userId)
    .$if(!body.everywhere, (query) => query.where('id', '=', caller.sessionId))
    .execute();
  const room: Room = body.everywhere ? `user:${caller.userId}` : `session:${caller.sessionId}`;
  realtime.in(room).disconnectSockets(true);
  return {};
});

export const revokeSession = endpoint('POST /auth/revoke', async ({ db, realtime }, { body }) => {
  const session = await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', Buffer.from(body.tokenDigest, 'hex').toString('base64url'))
    .returning('id')
    .executeTakeFirst();
  if (session) realtime.in(`session:${session.id}`).disconnectSockets(true);
  return {};
});
