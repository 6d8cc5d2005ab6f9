import type { Feature } from '../../platform/feature';
import { honourPurchases } from './honour-purchases';

export const subscriptions: Feature = { endpoints: [honourPurchases] };
