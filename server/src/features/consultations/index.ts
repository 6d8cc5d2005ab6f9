import type { Feature } from '../../platform/feature';

export const consultations: Feature = {};
