import type { Feature } from '../../platform/feature';

export const pharmacies: Feature = {};
