import type { complaintsErrors } from '@furasira/contract/routes/complaints';
import type { Messages } from '../message';

export const complaints = {} satisfies Messages;

export const complaintsErrorMessages = {} satisfies Messages<keyof typeof complaintsErrors>;
