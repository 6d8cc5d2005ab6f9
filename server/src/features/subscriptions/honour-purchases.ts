import { tierRank } from '@furasira/contract/rules/tiers';
import { endpoint } from '../../platform/http/endpoint';
import type { Purchase } from '../../platform/providers/purchase-verifier';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { grantTier, hasTierAbove } from './grant-tier';

async function honour(tx: Tx, userId: string, { id, tier }: Purchase): Promise<boolean> {
  // Left unspent, it can be restored once the higher tier has ended.
  if (await hasTierAbove(tx, userId, tier)) return false;

  const fresh = await tx.db
    .insertInto('purchases')
    .values({ id, userId, tier, grantedAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (fresh) await grantTier(tx, userId, tier);
  return fresh !== undefined;
}

export const honourPurchases = endpoint(
  'POST /purchases',
  async ({ purchases: store, transact, log }, { caller, body }) => {
    if (!store) throw new Refusal('purchases_unavailable');
    const verified = await Promise.all(body.receipts.map((receipt) => store.verify(receipt))).catch(
      (err: unknown) => {
        log.warn({ err }, 'store unreachable');
        throw new Refusal('store_unreachable');
      },
    );
    const highestFirst = verified
      .filter((purchase) => purchase !== undefined)
      .sort((a, b) => tierRank(b.tier) - tierRank(a.tier));

    return transact(async (tx) => {
      const grants = [];
      for (const purchase of highestFirst) grants.push(await honour(tx, caller.userId, purchase));
      return { granted: grants.includes(true) };
    });
  },
);
