import type { Feature } from '../../platform/feature';

export const cart: Feature = {};
