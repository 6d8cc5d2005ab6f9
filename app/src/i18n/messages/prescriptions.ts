import type { prescriptionsErrors } from '@furasira/contract/routes/prescriptions';
import type { Messages } from '../message';

export const prescriptions = {} satisfies Messages;

export const prescriptionsErrorMessages = {} satisfies Messages<keyof typeof prescriptionsErrors>;
