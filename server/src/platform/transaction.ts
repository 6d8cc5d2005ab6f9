import type { Topic } from '@furasira/contract/events';
import { sql } from 'kysely';
import pg from 'pg';
import type { Announcer } from './announcer';
import type { Clock } from './clock';
import type { Db } from './database/connect';
import type { Room } from './realtime';

/** One action's unit of work. Its jobs commit with it, and its events go out only once it has. */
export interface Tx {
  db: Db;
  now: Date;
  /** Runs a job for one row. Enqueuing the same pair again replaces the waiting job, or frees a stuck one. */
  enqueue: (job: { name: string }, id: string) => Promise<void>;
  announce: (topic: Topic, ...rooms: Room[]) => void;
  afterCommit: (effect: () => void) => void;
}

export type Transact = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

/** Erasing someone locks their rows in whatever order the cascade meets them. The loser can simply go again. */
function lostDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}

export function createTransact(database: Db, clock: Clock, announcer: Announcer): Transact {
  const attempt: Transact = async (work) => {
    const effects: (() => void)[] = [];

    const result = await database.transaction().execute((db) =>
      work({
        db,
        now: clock.now(),
        async enqueue({ name }, id) {
          await sql`select 1 from graphile_worker.add_job(${name}, ${{ id }}, job_key => ${`${name}:${id}`})`.execute(
            db,
          );
        },
        announce: (topic, ...rooms) => void effects.push(() => announcer.announce(topic, rooms)),
        afterCommit: (effect) => void effects.push(effect),
      }),
    );

    for (const effect of effects) effect();
    return result;
  };
  return (work) =>
    attempt(work).catch((error: unknown) => {
      if (lostDeadlock(error)) return attempt(work);
      throw error;
    });
}
