import type { Feature } from '../../platform/feature';

export const slots: Feature = {};
