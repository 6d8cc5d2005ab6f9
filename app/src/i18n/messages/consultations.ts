import type { consultationsErrors } from '@furasira/contract/routes/consultations';
import type { Messages } from '../message';

export const consultations = {} satisfies Messages;

export const consultationsErrorMessages = {} satisfies Messages<keyof typeof consultationsErrors>;
