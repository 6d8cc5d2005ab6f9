import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from './connect';

/** An ending pool drops the queries that still wait for a connection, such as events for other processes. */
export async function disconnect({ pool }: Database): Promise<void> {
  do await pause(1);
  while (pool.waitingCount > 0);
  await pool.end();
}
