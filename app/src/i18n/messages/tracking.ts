import type { Messages } from '../message';

export const tracking = {} satisfies Messages;
