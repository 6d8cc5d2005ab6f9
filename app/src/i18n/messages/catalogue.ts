import type { catalogueErrors } from '@furasira/contract/routes/catalogue';
import type { Messages } from '../message';

export const catalogue = {} satisfies Messages;

export const catalogueErrorMessages = {} satisfies Messages<keyof typeof catalogueErrors>;
