import type { cartErrors } from '@furasira/contract/routes/cart';
import type { Messages } from '../message';

export const cart = {} satisfies Messages;

export const cartErrorMessages = {} satisfies Messages<keyof typeof cartErrors>;
