import { HOUR, MINUTE, shift } from '@furasira/contract/rules/time';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db } from '../../platform/database/connect';
import type { Payments } from '../../platform/database/tables';
import type { Verdict } from '../../platform/providers/payment-gateway';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { askGateway } from './ask-gateway';

export type Attempt = Selectable<Payments>;

/** By then, a charge that the provider has not heard of is no longer on its way there. */
const LONGEST_JOURNEY = 2 * MINUTE;
/** A failed attempt is looked up once more by then, in case the money moved after all. */
const LAST_LOOK = HOUR;

/** Undefined when this very request has already had its attempt. */
export function openAttempt(
  tx: Tx,
  attempt: Pick<Insertable<Payments>, 'orderId' | 'requestKey' | 'method' | 'phone' | 'amountXof'>,
): Promise<Attempt | undefined> {
  return tx.db
    .insertInto('payments')
    .values({ ...attempt, createdAt: tx.now, pollAt: tx.now })
    .onConflict((conflict) => conflict.columns(['orderId', 'requestKey']).doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** A failed attempt counts too, since a provider can take the money after reporting a failure. */
export function findUnpaidAttempt(db: Db, id: string): Promise<Attempt | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .where('status', '<>', 'succeeded')
    .executeTakeFirst();
}

export function lookUpAttempt(services: Services, attempt: Attempt): Promise<Verdict | undefined> {
  const overdue = services.clock.now() > shift(attempt.createdAt, LONGEST_JOURNEY);
  return askGateway(
    services,
    async (gateway) => (await gateway.lookUp(attempt)) ?? (overdue ? { status: 'failed' } : undefined),
  );
}

function changesFor(verdict: Verdict, { createdAt }: Attempt, now: Date): Updateable<Payments> {
  const lastLook = shift(createdAt, LAST_LOOK);
  switch (verdict.status) {
    case 'pending':
      return verdict;
    case 'failed':
      return { status: 'failed', pageUrl: null, pollAt: now < lastLook ? lastLook : null };
    case 'succeeded':
      return { ...verdict, pageUrl: null, pollAt: null };
  }
}

/** Undefined when the verdict has been overtaken. A success is final, and overrules a failure. */
export function recordVerdict(tx: Tx, attempt: Attempt, verdict: Verdict): Promise<Attempt | undefined> {
  return tx.db
    .updateTable('payments')
    .set(changesFor(verdict, attempt, tx.now))
    .where('id', '=', attempt.id)
    .where('status', 'in', verdict.status === 'pending' ? ['pending'] : ['pending', 'failed'])
    .returningAll()
    .executeTakeFirst();
}

export async function forgetPayerPhones(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('payments')
    .set({ phone: null })
    .where('orderId', 'in', tx.db.selectFrom('orders').select('id').where('userId', '=', userId))
    .execute();
}
