import { sql, type SelectQueryBuilder, type Simplify } from 'kysely';
import type { DB } from './database/tables';
import type { Services } from './services';
import type { Tx } from './transaction';

/** Acts on each row that is due in a transaction of its own, so that one which keeps failing holds up no other. */
export async function sweepEach<Table extends keyof DB, Row extends { id: string }>(
  { transact, log }: Services,
  lockDue: (tx: Tx) => SelectQueryBuilder<DB, Table, Row>,
  act: (tx: Tx, row: Simplify<Row>) => Promise<void>,
): Promise<void> {
  for (const { id } of await transact((tx) => lockDue(tx).skipLocked().execute())) {
    await transact(async (tx) => {
      const [stillDue] = await lockDue(tx)
        .where(sql<boolean>`id = ${id}`)
        .skipLocked()
        .execute();
      if (stillDue) await act(tx, stillDue);
    }).catch((err: unknown) => log.error({ err, id }, 'row not swept'));
  }
}
