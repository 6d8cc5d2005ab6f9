import type { recordsErrors } from '@furasira/contract/routes/records';
import type { Messages } from '../message';

export const records = {} satisfies Messages;

export const recordsErrorMessages = {} satisfies Messages<keyof typeof recordsErrors>;
