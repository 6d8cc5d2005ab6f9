import type { meErrors } from '@furasira/contract/routes/me';
import type { Messages } from '../message';

export const account = {} satisfies Messages;

export const accountErrorMessages = {
  birth_date_invalid: {
    fr: 'Cette date de naissance n’est pas possible.',
    bm: 'Nin bangedon tɛ se ka kɛ.',
    en: 'That date of birth is not possible.',
  },
  birth_date_fixed: {
    fr: 'Seul le support peut corriger une date de naissance.',
    bm: 'Dɛmɛbagaw dɔrɔn de bɛ se ka bangedon yɛlɛma.',
    en: 'Only support can correct a date of birth.',
  },
} satisfies Messages<keyof typeof meErrors>;
