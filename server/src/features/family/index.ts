import type { Feature } from '../../platform/feature';

export const family: Feature = {};
