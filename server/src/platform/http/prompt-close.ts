import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * A `close` that waits for the requests under way and nothing else. Node's own also waits for a connection that is
 * kept alive after such a request, and for one that has yet to send its first.
 */
export function promptClose(api: FastifyInstance): () => Promise<void> {
  const connections = new Set<Socket>();
  api.server.on('connection', (socket) =>
    connections.add(socket.once('close', () => connections.delete(socket))),
  );

  function hangUpOnIdle(): void {
    api.server.closeIdleConnections();
    for (const socket of connections) if (socket.bytesRead === 0) socket.destroy();
  }

  return () => {
    const hangingUp = setInterval(hangUpOnIdle, 50);
    return api.close().finally(() => clearInterval(hangingUp));
  };
}
