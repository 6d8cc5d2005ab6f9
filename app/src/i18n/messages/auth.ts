import type { authErrors } from '@furasira/contract/routes/auth';
import type { Messages } from '../message';

export const auth = {
  language: { fr: 'Langue', bm: 'Kan', en: 'Language' },
  tagline: {
    fr: 'Vos médicaments et votre médecin, jusqu’à votre porte.',
    bm: 'I ka furaw n’i ka dɔgɔtɔrɔ, fo i ka so da la.',
    en: 'Your medicines and your doctor, right to your door.',
  },
  signIn: { fr: 'Connexion', bm: 'Donni', en: 'Sign in' },
  identifier: { fr: 'Téléphone ou e-mail', bm: 'Telefɔni nimɔrɔ walima e-mail', en: 'Phone or e-mail' },
  email: { fr: 'E-mail', bm: 'I ka e-mail', en: 'E-mail' },
  getCode: { fr: 'Recevoir mon code', bm: 'Kɔdi ci n ma', en: 'Send me a code' },
  noPassword: {
    fr: 'Un code à 6 chiffres, sans mot de passe.',
    bm: 'Kɔdi bɛ na i ma: jateden 6.',
    en: 'A 6-digit code, no password.',
  },
  emailOnly: {
    fr: 'La connexion par SMS n’est pas disponible.',
    bm: 'Kɔdi tɛ se ka ci SMS la.',
    en: 'Sign-in by SMS is not available.',
  },
  sheets: {
    fr: 'Consulter les fiches médicaments',
    bm: 'Furaw kunnafoniw lajɛ',
    en: 'Browse the medicine sheets',
  },
  spokenSignIn: {
    fr: 'Bienvenue sur Furasira. Pour de grandes images lues à voix haute, touchez le haut-parleur jaune. Puis écrivez votre numéro et touchez le bouton bleu.',
    bm: 'I danse Furasira la. N’i b’a fɛ ka jaw ye ani ka kumakan lamɛn, digi ja nɛrɛmuguman kan. O kɔ, i ka nimɔrɔ sɛbɛn, ka digi butɔn bulaman kan.',
    en: 'Welcome to Furasira. For big pictures read aloud, touch the yellow loudspeaker. Then type your number and touch the blue button.',
  },
  codeTitle: { fr: 'Votre code', bm: 'I ka kɔdi', en: 'Your code' },
  codeSentTo: {
    fr: 'Nous avons envoyé 6 chiffres à',
    bm: 'An ye jateden 6 ci nin ma:',
    en: 'We sent 6 digits to',
  },
  code: { fr: 'Code à 6 chiffres', bm: 'Kɔdi, jateden 6', en: '6-digit code' },
  verify: { fr: 'Me connecter', bm: 'Ka don', en: 'Sign me in' },
  resend: { fr: 'Renvoyer un code', bm: 'Kɔdi wɛrɛ ci', en: 'Send another code' },
  resent: { fr: 'Un nouveau code est parti.', bm: 'Kɔdi kura cira.', en: 'A new code is on its way.' },
  spokenCode: {
    fr: 'Vous allez recevoir un message avec six chiffres. Écrivez-les ici.',
    bm: 'Bataki bɛna se i ma ni jateden wɔɔrɔ ye. U sɛbɛn yan.',
    en: 'You will get a message with six digits. Type them here.',
  },
  welcome: { fr: 'Bienvenue', bm: 'I danse', en: 'Welcome' },
  introduce: { fr: 'Faisons connaissance', bm: 'An ka ɲɔgɔn dɔn', en: 'Let’s get to know you' },
  whyAge: {
    fr: 'Le pharmacien a besoin de votre âge pour vérifier les doses.',
    bm: 'Furafeerela mago b’i si la, ka fura hakɛ sɛgɛsɛgɛ.',
    en: 'The pharmacist needs your age to check doses.',
  },
  name: { fr: 'Prénom et nom', bm: 'Tɔgɔ ni jamu', en: 'Full name' },
  nameMissing: { fr: 'Écrivez le nom.', bm: 'Tɔgɔ sɛbɛn.', en: 'Type the name.' },
  birthDate: { fr: 'Date de naissance', bm: 'Bangedon', en: 'Date of birth' },
  datePattern: { fr: 'JJ/MM/AAAA', bm: 'Don/Kalo/San', en: 'DD/MM/YYYY' },
  dateInvalid: {
    fr: 'Écrivez le jour, le mois et l’année, comme 25/03/1990.',
    bm: 'Don, kalo ani san sɛbɛn, i n’a fɔ 25/03/1990.',
    en: 'Type the day, month and year, like 25/03/1990.',
  },
  spokenWelcome: {
    fr: 'Écrivez votre nom et votre date de naissance, puis touchez le bouton bleu.',
    bm: 'I tɔgɔ n’i bangedon sɛbɛn, ka digi butɔn bulaman kan.',
    en: 'Type your name and date of birth, then touch the blue button.',
  },
  signOut: { fr: 'Se déconnecter', bm: 'Ka bɔ', en: 'Sign out' },
} satisfies Messages;

export const authErrorMessages = {
  identifier_invalid: {
    fr: 'Écrivez un numéro à 8 chiffres ou un e-mail.',
    bm: 'Nimɔrɔ (jateden 8) walima e-mail sɛbɛn.',
    en: 'Type an 8-digit number or an e-mail.',
  },
  phone_invalid: {
    fr: 'Écrivez un numéro à 8 chiffres.',
    bm: 'Telefɔni nimɔrɔ sɛbɛn: jateden 8.',
    en: 'Type an 8-digit number.',
  },
  sms_mali_only: {
    fr: 'Les SMS ne partent que vers le Mali. Utilisez un e-mail.',
    bm: 'SMS bɛ ci Mali kɔnɔ dɔrɔn. E-mail sɛbɛn.',
    en: 'SMS only reaches Malian numbers. Use an e-mail.',
  },
  sms_unavailable: {
    fr: 'Les SMS ne sont pas disponibles. Utilisez un e-mail.',
    bm: 'SMS tɛ se ka ci. E-mail sɛbɛn.',
    en: 'SMS is not available. Use an e-mail.',
  },
  code_not_sent: {
    fr: 'Le code n’a pas pu partir. Réessayez.',
    bm: 'Kɔdi ma se ka ci. A kɛ tugunni.',
    en: 'The code could not be sent. Try again.',
  },
  code_wrong: { fr: 'Ce code n’est pas le bon.', bm: 'Nin kɔdi ma bɛn.', en: 'That is not the right code.' },
  code_expired: {
    fr: 'Ce code ne marche plus. Demandez-en un nouveau.',
    bm: 'Nin kɔdi waati tɛmɛna. Kura ɲini.',
    en: 'This code no longer works. Ask for a new one.',
  },
  too_many_codes: {
    fr: 'Trop de codes demandés. Réessayez plus tard.',
    bm: 'I ye kɔdi caman ɲini. Makɔnɔli kɛ dɔɔnin.',
    en: 'Too many codes asked for. Try again later.',
  },
  too_many_failures: {
    fr: 'Trop d’essais. Réessayez demain.',
    bm: 'I filila siɲɛ caman. A kɛ tugunni sini.',
    en: 'Too many tries. Try again tomorrow.',
  },
} satisfies Messages<keyof typeof authErrors>;
