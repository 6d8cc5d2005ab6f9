import type { AppEvents, ServerEvents } from '@furasira/contract/events';
import type { Role } from '@furasira/contract/rules/accounts';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Authenticate, Caller } from './caller';
import { listeningPool } from './database/listening-pool';

export type Room = `${'user' | 'session' | 'pharmacy'}:${string}` | `role:${Role}`;

export type Realtime = Server<AppEvents, ServerEvents, DefaultEventsMap, Caller>;
export type CallerSocket = Socket<AppEvents, ServerEvents, DefaultEventsMap, Caller>;

/** Resolves once it hears the other processes. */
export function createRealtime(pool: pg.Pool, log: Logger): Promise<Realtime> {
  return new Promise((resolve) => {
    const realtime: Realtime = new Server({
      adapter: createAdapter(listeningPool(pool, onListening), {
        errorHandler: (err) => log.warn({ err }, 'event not shared'),
      }),
      // Long polling would tie a phone to one process.
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: 100_000,
    });

    // After a cut, events and sign-outs have been missed. A phone that reconnects is checked anew, and reloads.
    function onListening(): void {
      for (const socket of realtime.sockets.sockets.values()) socket.conn.close();
      resolve(realtime);
    }
  });
}

function roomsOf({ userId, sessionId, role, pharmacyId }: Caller): Room[] {
  const rooms: Room[] = [`user:${userId}`, `session:${sessionId}`, `role:${role}`];
  return pharmacyId ? [...rooms, `pharmacy:${pharmacyId}`] : rooms;
}

/** A socket's rooms follow from its token alone: it cannot ask to join one. */
export function admitSockets(realtime: Realtime, authenticate: Authenticate): void {
  realtime.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticate(typeof token === 'string' ? token : '').then(
      (caller) => {
        if (caller) socket.data = caller;
        next(caller ? undefined : new Error('signed_out'));
      },
      () => next(new Error('internal')),
    );
  });
  realtime.on('connection', (socket) => void socket.join(roomsOf(socket.data)));
}
