import { createAnnouncer } from '../platform/announcer';
import { systemClock } from '../platform/clock';
import { connect, type Database } from '../platform/database/connect';
import { disconnect } from '../platform/database/disconnect';
import { createLog } from '../platform/log';
import { createRealtime, type Realtime } from '../platform/realtime';
import { databaseSettings, readSettings } from '../platform/settings';
import { createTransact, type Tx } from '../platform/transaction';
import { prepareDatabase } from '../prepare-database';
import { describeFailure } from './failure';
import { withProgress } from './progress';

/** A command's work. It returns what to tell the operator once it has committed. */
type Work = (tx: Tx, realtime: Realtime) => Promise<string>;

class DryRunOver extends Error {}

async function transactOnce({ db, pool }: Database, work: Work, dryRun: boolean): Promise<string> {
  const realtime = await createRealtime(pool, createLog('warn'));
  const announcer = createAnnouncer(realtime);
  const transact = createTransact(db, systemClock, announcer);
  try {
    return await transact(async (tx) => {
      const report = await work(tx, realtime);
      if (dryRun) throw new DryRunOver(`${report}\nDry run: nothing was written.`);
      return report;
    });
  } catch (error) {
    if (error instanceof DryRunOver) return error.message;
    throw error;
  } finally {
    announcer.flush();
    await realtime.sockets.adapter.close();
  }
}

/** Brings the database up to date, then does the work in one transaction. */
export async function operate(work: Work, { dryRun = false }: { dryRun?: boolean } = {}): Promise<void> {
  const database = connect(readSettings(databaseSettings, process.env).DATABASE_URL);
  try {
    await database.pool.query('select').catch((cause: unknown) => {
      throw new Error(`cannot open the database at DATABASE_URL: ${describeFailure(cause)}`);
    });
    await withProgress('Preparing the database', () => prepareDatabase(database));
    console.log(await transactOnce(database, work, dryRun));
  } finally {
    await disconnect(database);
  }
}
