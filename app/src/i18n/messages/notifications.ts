import type { Messages } from '../message';

export const notifications = {} satisfies Messages;
