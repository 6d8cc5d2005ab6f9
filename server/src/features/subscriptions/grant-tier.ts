import { TIER_MONTHS, type PaidTier } from '@furasira/contract/rules/tiers';
import { sql } from 'kysely';
import type { Tx } from '../../platform/transaction';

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
