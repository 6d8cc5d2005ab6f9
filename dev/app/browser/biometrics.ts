import type { Biometrics } from '@furasira/app/src/device/biometrics';

export const biometrics: Biometrics = {};
