import type { Calls } from '@furasira/app/src/device/calls';

export const calls: Calls = {};
