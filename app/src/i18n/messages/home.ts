import type { Messages } from '../message';

export const home = {} satisfies Messages;
