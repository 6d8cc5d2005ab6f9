import type { Feature } from '../../platform/feature';

export const subscriptions: Feature = {};
