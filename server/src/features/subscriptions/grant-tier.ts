import { TIER_MONTHS, tierAt, tierRank, type PaidTier } from '@furasira/contract/rules/tiers';
import { sql } from 'kysely';
import { takeTurn } from '../../platform/database/lock';
import type { Tx } from '../../platform/transaction';

/** Whether granting this tier would end a higher one. The answer holds until the transaction ends. */
export async function hasTierAbove(tx: Tx, userId: string, tier: PaidTier): Promise<boolean> {
  await takeTurn(tx, `subscription:${userId}`);
  const current = await tx.db
    .selectFrom('subscriptions')
    .select(['tier', 'expiresAt'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return current !== undefined && tierRank(tierAt(current, tx.now)) > tierRank(tier);
}

/** Gives a tier for its usual length, or for `months`, and returns its end. Time left on that same tier is kept. */
export async function grantTier(
  tx: Tx,
  userId: string,
  tier: PaidTier,
  months: number = TIER_MONTHS[tier],
): Promise<Date> {
  const length = sql`make_interval(months => ${months})`;
  const { expiresAt } = await tx.db
    .insertInto('subscriptions')
    .values({ userId, tier, expiresAt: sql`${tx.now}::timestamptz + ${length}` })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({
        tier,
        expiresAt: sql`greatest(excluded.expires_at,
          case when subscriptions.tier = excluded.tier then subscriptions.expires_at + ${length} end)`,
      }),
    )
    .returning('expiresAt')
    .executeTakeFirstOrThrow();
  tx.announce('me', `user:${userId}`);
  return expiresAt;
}

export async function revokeTier(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom('subscriptions').where('userId', '=', userId).execute();
  tx.announce('me', `user:${userId}`);
}
