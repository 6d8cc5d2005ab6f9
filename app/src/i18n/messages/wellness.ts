import type { wellnessErrors } from '@furasira/contract/routes/wellness';
import type { Messages } from '../message';

export const wellness = {} satisfies Messages;

export const wellnessErrorMessages = {} satisfies Messages<keyof typeof wellnessErrors>;
