import type { subscriptionsErrors } from '@furasira/contract/routes/subscriptions';
import type { Messages } from '../message';

export const subscriptions = {} satisfies Messages;

export const subscriptionsErrorMessages = {} satisfies Messages<keyof typeof subscriptionsErrors>;
