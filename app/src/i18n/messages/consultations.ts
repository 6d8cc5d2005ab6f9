import type { consultationsErrors } from '@furasira/contract/routes/consultations';
import type { Messages } from '../message';

export const consultations = {} satisfies Messages;

export const consultationsErrorMessages = {
  too_many_consultations: {
    fr: 'Vous avez déjà {{limit}} rendez-vous. Annulez-en un d’abord.',
    bm: 'Ɲɔgɔnkunbɛn {{limit}} b’i bolo kaban. Kelen dankari fɔlɔ.',
    en: 'You already have {{limit}} appointments. Cancel one first.',
  },
  consultation_too_early: {
    fr: 'C’est trop tôt. Revenez {{minutes}} minutes avant l’heure.',
    bm: 'Waati ma se fɔlɔ. Segin miniti {{minutes}} ka kɔn waati ɲɛ.',
    en: 'It is too early. Come back {{minutes}} minutes before the time.',
  },
  consultation_not_held: {
    fr: 'Cette consultation n’a pas eu lieu.',
    bm: 'Nin lajɛli ma kɛ.',
    en: 'This consultation has not taken place.',
  },
  prescription_already_issued: {
    fr: 'Cette consultation a déjà son ordonnance.',
    bm: 'Furasansɛbɛn dira nin lajɛli la kaban.',
    en: 'This consultation already has its prescription.',
  },
  prescription_used: {
    fr: 'Cette ordonnance a déjà été utilisée.',
    bm: 'Nin furasansɛbɛn furaw dira kaban.',
    en: 'This prescription has already been used.',
  },
  prescription_revoked: {
    fr: 'Le médecin a révoqué cette ordonnance.',
    bm: 'Dɔgɔtɔrɔ ye nin furasansɛbɛn dankari.',
    en: 'The doctor has revoked this prescription.',
  },
  prescription_code_unknown: {
    fr: 'Aucune ordonnance n’a ce code. Il a 4 lettres, puis 4 chiffres.',
    bm: 'Nin kɔdi tɛ furasansɛbɛn si la. A ye sigini 4 ni jate 4 ye.',
    en: 'No prescription has this code. It has 4 letters, then 4 digits.',
  },
} satisfies Messages<keyof typeof consultationsErrors>;
