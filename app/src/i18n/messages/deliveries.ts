import type { deliveriesErrors } from '@furasira/contract/routes/deliveries';
import type { Messages } from '../message';

export const deliveries = {} satisfies Messages;

export const deliveriesErrorMessages = {} satisfies Messages<keyof typeof deliveriesErrors>;
