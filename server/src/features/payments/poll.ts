import { HOUR, MINUTE, shift } from '@furasira/contract/rules/time';
import { sql } from 'kysely';
import type { Job } from '../../platform/feature';
import type { Services } from '../../platform/services';

const EAGER_PERIOD = HOUR;
const LATER_INTERVAL = 15 * MINUTE;

/** Runs `job` on each transfer still open: at every sweep in its first hour, then four times an hour. */
export function pollTransfers(
  { transact }: Services,
  table: 'payments' | 'refunds',
  job: Job,
): Promise<void> {
  return transact(async (tx) => {
    const due = await tx.db
      .updateTable(table)
      .set({
        pollAt: sql`case when created_at < ${shift(tx.now, -EAGER_PERIOD)} then ${shift(tx.now, LATER_INTERVAL)} else poll_at end`,
      })
      .where('pollAt', '<=', tx.now)
      .returning('id')
      .execute();
    for (const { id } of due) await tx.enqueue(job, id);
  });
}
