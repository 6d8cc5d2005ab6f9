import type pg from 'pg';

/**
 * The pool as Socket.IO's adapter is given it. The adapter replaces a broken LISTEN connection in silence, and
 * never gives the old one back, which would shrink the pool at each cut and keep it from ending.
 */
export function listeningPool(pool: pg.Pool, onListening: () => void): pg.Pool {
  let isLent = false;

  async function connect(): Promise<pg.PoolClient> {
    // A cut during its LISTEN makes the adapter reconnect twice, and hear every event twice. One try is left waiting.
    if (isLent) return new Promise(() => undefined);
    isLent = true;
    const client = await pool.connect().catch((error: unknown) => {
      isLent = false;
      throw error;
    });
    return client.once('drain', onListening).once('end', () => {
      isLent = false;
      client.release(true);
    });
  }

  return { query: pool.query.bind(pool), connect } as pg.Pool;
}
