import type { Topic } from '@furasira/contract/events';
import { sql } from 'kysely';
import pg from 'pg';
import type { Clock } from './clock';
import type { Db } from './database/connect';
import type { Realtime, Room } from './realtime';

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

/** Each emit costs a NOTIFY, so rooms with the same news share one. */
function emitChanges(realtime: Realtime, changes: Map<Room, Set<Topic>>): void {
  const events = new Map<string, { topics: Topic[]; rooms: Room[] }>();
  for (const [room, [...topics]] of changes) {
    const event = events.get(topics.join()) ?? { topics, rooms: [] };
    event.rooms.push(room);
    events.set(topics.join(), event);
  }
  for (const { topics, rooms } of events.values()) realtime.to(rooms).emit('changed', topics);
}

/** Erasing someone locks their rows in whatever order the cascade meets them. The loser can simply go again. */
function lostDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}

export function createTransact(database: Db, clock: Clock, realtime: Realtime): Transact {
  const attempt: Transact = async (work) => {
    const changes = new Map<Room, Set<Topic>>();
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
        announce(topic, ...rooms) {
          for (const room of rooms) changes.set(room, (changes.get(room) ?? new Set<Topic>()).add(topic));
        },
        afterCommit: (effect) => void effects.push(effect),
      }),
    );

    emitChanges(realtime, changes);
    for (const effect of effects) effect();
    return result;
  };
  return (work) =>
    attempt(work).catch((error: unknown) => {
      if (lostDeadlock(error)) return attempt(work);
      throw error;
    });
}
