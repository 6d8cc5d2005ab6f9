import type pg from 'pg';

/**
 * The pool as Socket.IO's adapter is given it. The adapter replaces a broken LISTEN connection in silence, and
 * never gives the old one back, which would shrink the pool at each cut and keep it from ending.
 */
export function listeningPool(pool: pg.Pool, onListening: () => void): pg.Pool {
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    return client.once('drain', onListening).once('end', () => client.release(true));
  }
  return { query: pool.query.bind(pool), connect } as pg.Pool;
}
