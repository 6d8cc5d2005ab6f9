import type { Feature } from '../../platform/feature';

export const deliveries: Feature = {};
