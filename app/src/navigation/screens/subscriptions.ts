import type { PaidTier } from '@furasira/contract/rules/tiers';
import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Subscription: { wanted: PaidTier } | undefined;
  }
}

export const subscriptionsScreens = {
  Subscription: {
    for: ['patient'],
    load: () => require('../../screens/patient/subscriptions/SubscriptionScreen').SubscriptionScreen,
  },
} satisfies ScreenTable;
