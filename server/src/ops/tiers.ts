import type { PaidTier } from '@furasira/contract/rules/tiers';
import { dayOf } from '@furasira/contract/rules/time';
import { grantTier, hasTierAbove, revokeTier } from '../features/subscriptions/grant-tier';
import { describeAccount, ensureAccount, requireAccount } from './accounts';
import { operate } from './operate';

export function giveTier(who: string, tier: PaidTier, { months }: { months?: number }): Promise<void> {
  return operate(async (tx) => {
    const account = await ensureAccount(tx, who);
    if (await hasTierAbove(tx, account.id, tier))
      throw new Error(
        `${describeAccount(tx, account)} has a higher tier, which this would end: revoke it first`,
      );
    const end = await grantTier(tx, account.id, tier, months);
    return `${describeAccount(tx, account)} has ${tier} until ${dayOf(end)}.`;
  });
}

export function takeTier(who: string): Promise<void> {
  return operate(async (tx) => {
    const account = await requireAccount(tx, who);
    await revokeTier(tx, account.id);
    return `${describeAccount(tx, account)} has no subscription.`;
  });
}
