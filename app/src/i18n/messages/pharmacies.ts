import type { pharmaciesErrors } from '@furasira/contract/routes/pharmacies';
import type { Messages } from '../message';

export const pharmacies = {} satisfies Messages;

export const pharmaciesErrorMessages = {} satisfies Messages<keyof typeof pharmaciesErrors>;
