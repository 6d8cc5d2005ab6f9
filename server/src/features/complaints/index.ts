import type { Feature } from '../../platform/feature';

export const complaints: Feature = {};
