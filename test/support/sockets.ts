import type { ApiClient } from '@furasira/dev/server/api-client';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as this user and records every event until the test ends. */
export async function listen({ url, token }: Pick<ApiClient, 'url' | 'token'>) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  const events: [name: string, payload: unknown][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  onTestFinished(() => void socket.close());
  await new Promise<void>((connected, refused) =>
    socket.on('connect', connected).on('connect_error', refused),
  );
  return {
    socket,
    events,
    topics: () => events.flatMap(([name, topics]) => (name === 'changed' ? topics : [])),
  };
}
