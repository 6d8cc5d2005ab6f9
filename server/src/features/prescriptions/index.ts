import type { Feature } from '../../platform/feature';

export const prescriptions: Feature = {};
