import type { ordersErrors } from '@furasira/contract/routes/orders';
import type { Messages } from '../message';

export const orders = {} satisfies Messages;

export const ordersErrorMessages = {} satisfies Messages<keyof typeof ordersErrors>;
