export const TIERS = ['none', 'freemium', 'premium', 'vip'] as const;
export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'none'>;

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

export function hasPerk(tier: Tier, perk: Perk): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(PERK_TIERS[perk]);
}

export function tierAt(subscription: { tier: Tier | null; expiresAt: Date | null }, now: Date): Tier {
  return subscription.tier && subscription.expiresAt && subscription.expiresAt > now
    ? subscription.tier
    : 'none';
}
