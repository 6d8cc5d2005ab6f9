import type { familyErrors } from '@furasira/contract/routes/family';
import type { Messages } from '../message';

export const family = {} satisfies Messages;

export const familyErrorMessages = {} satisfies Messages<keyof typeof familyErrors>;
