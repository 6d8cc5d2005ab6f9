import type { placesErrors } from '@furasira/contract/routes/places';
import type { Messages } from '../message';

export const places = {} satisfies Messages;

export const placesErrorMessages = {} satisfies Messages<keyof typeof placesErrors>;
