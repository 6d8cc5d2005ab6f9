import type { Biometrics } from '../biometrics';

export const biometrics: Biometrics = {};
