export const PAID_TIERS = ['freemium', 'premium', 'vip'] as const;
export const TIERS = ['none', ...PAID_TIERS] as const;
export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'none'>;

export const TIER_MONTHS: Record<PaidTier, number> = { freemium: 1, premium: 3, vip: 12 };

/** The lowest tier that has each perk. Every higher tier has it too. */
export const PERK_TIERS = {
  prices: 'freemium',
  multiLineCart: 'freemium',
  pharmacyLocations: 'freemium',
  dependants: 'freemium',
  messages: 'premium',
  emergencyChat: 'premium',
  pharmacyNames: 'premium',
  priorityDelivery: 'vip',
  freeDelivery: 'vip',
  bulkOrders: 'vip',
  scheduledDelivery: 'vip',
} as const satisfies Record<string, PaidTier>;
export type Perk = keyof typeof PERK_TIERS;

export function tierRank(tier: Tier): number {
  return TIERS.indexOf(tier);
}

export function hasPerk(tier: Tier, perk: Perk): boolean {
  return tierRank(tier) >= tierRank(PERK_TIERS[perk]);
}

export function tierAt(subscription: { tier: Tier | null; expiresAt: Date | null }, now: Date): Tier {
  return subscription.tier && subscription.expiresAt && subscription.expiresAt > now
    ? subscription.tier
    : 'none';
}
