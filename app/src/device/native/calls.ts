import type { Calls } from '../calls';

export const calls: Calls = {};
