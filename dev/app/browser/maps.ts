import type { Maps } from '@furasira/app/src/device/maps';

export const maps: Maps = {};
