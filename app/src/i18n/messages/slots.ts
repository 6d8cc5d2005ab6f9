import type { slotsErrors } from '@furasira/contract/routes/slots';
import type { Messages } from '../message';

export const slots = {} satisfies Messages;

export const slotsErrorMessages = {} satisfies Messages<keyof typeof slotsErrors>;
