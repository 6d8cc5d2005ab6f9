import type { messagesErrors } from '@furasira/contract/routes/messages';
import type { Messages } from '../message';

export const messages = {} satisfies Messages;

export const messagesErrorMessages = {} satisfies Messages<keyof typeof messagesErrors>;
