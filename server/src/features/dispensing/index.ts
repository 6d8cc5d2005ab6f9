import type { Feature } from '../../platform/feature';

export const dispensing: Feature = {};
