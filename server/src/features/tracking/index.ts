import type { Feature } from '../../platform/feature';

export const tracking: Feature = {};
