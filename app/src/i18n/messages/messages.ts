import type { messagesErrors } from '@furasira/contract/routes/messages';
import type { Messages } from '../message';

export const messages = {
  none: { fr: 'Aucun message', bm: 'Bataki si tɛ yen', en: 'No messages' },
  writeFromProfile: {
    fr: 'Ouvrez la page d’un médecin pour lui écrire.',
    bm: 'Dɔgɔtɔrɔ dɔ sugandi, ka bataki ci a ma.',
    en: 'Open a doctor’s page to write to them.',
  },
  patientsWriteHere: {
    fr: 'Les messages de vos patients arriveront ici.',
    bm: 'Banabaatɔw ka batakiw bɛna se yan.',
    en: 'Your patients’ messages will arrive here.',
  },
  findDoctor: { fr: 'Trouver un médecin', bm: 'Dɔgɔtɔrɔ ɲini', en: 'Find a doctor' },
  spokenList: {
    fr: 'Vos échanges avec les médecins. Touchez un nom pour lire et répondre.',
    bm: 'I ni dɔgɔtɔrɔw ka batakiw filɛ. Digi tɔgɔ dɔ kan k’a kalan.',
    en: 'Your messages with doctors. Touch a name to read and reply.',
  },
  unread: { fr: ['{{count}} non lu', '{{count}} non lus'], bm: '{{count}} ma kalan', en: '{{count}} unread' },
  start: { fr: 'Dites ce qui ne va pas', bm: 'Mun b’i la?', en: 'Say what is wrong' },
  startText: {
    fr: 'Écrivez en bas, puis touchez la flèche. Seul le médecin vous lit.',
    bm: 'A sɛbɛn duguma, ka digi biɲɛ kan. Dɔgɔtɔrɔ dɔrɔn de b’a kalan.',
    en: 'Write below, then touch the arrow. Only the doctor reads it.',
  },
  write: { fr: 'Votre message', bm: 'I ka bataki', en: 'Your message' },

  emergency: { fr: 'Urgence', bm: 'Farati', en: 'Emergency' },
  lifeAtRisk: {
    fr: 'Une vie en danger ? Appelez tout de suite.',
    bm: 'Mɔgɔ ni bɛ farati la wa? Weleli kɛ sisan.',
    en: 'A life at risk? Call now.',
  },
  ambulance: {
    fr: 'Ambulance · {{number}}',
    bm: 'Banabaatɔ mobili · {{number}}',
    en: 'Ambulance · {{number}}',
  },
  fireBrigade: { fr: 'Pompiers · {{number}}', bm: 'Pɔnpiyew · {{number}}', en: 'Fire brigade · {{number}}' },
  ifNoAnswer: {
    fr: 'Sans réponse, appelez les pompiers : ils ont aussi des ambulances.',
    bm: 'Ni mɔgɔ ma jaabi, pɔnpiyew wele: mobili b’olu fana bolo.',
    en: 'If nobody answers, call the fire brigade: they run ambulances too.',
  },
  spokenEmergency: {
    fr: 'Si une vie est en danger, touchez le bouton rouge pour appeler l’ambulance.',
    bm: 'Ni mɔgɔ ni bɛ farati la, digi butɔn bilenman kan ka dɛmɛ wele.',
    en: 'If a life is at risk, touch the red button to call the ambulance.',
  },
  onCallDoctor: { fr: 'Médecin de garde', bm: 'Garidi dɔgɔtɔrɔ', en: 'On-call doctor' },
  triage: {
    fr: 'Un doute ? Il vous dit quoi faire et où aller.',
    bm: 'I sigara wa? A b’a fɔ i ka kan ka min kɛ.',
    en: 'Not sure? They tell you what to do and where to go.',
  },
  writeNow: { fr: 'Lui écrire maintenant', bm: 'Bataki ci a ma sisan', en: 'Write to them now' },
  offCall: {
    fr: 'Ce médecin n’est plus de garde.',
    bm: 'Nin dɔgɔtɔrɔ tɛ garidi la tugun.',
    en: 'This doctor is no longer on call.',
  },
  otherDoctor: { fr: 'Chercher un autre médecin', bm: 'Dɔgɔtɔrɔ wɛrɛ ɲini', en: 'Look for another doctor' },
} satisfies Messages;

export const messagesErrorMessages = {
  nobody_on_call: {
    fr: 'Aucun médecin n’est de garde en ce moment. Appelez les urgences.',
    bm: 'Dɔgɔtɔrɔ si tɛ garidi la sisan. Dɛmɛ wele joona.',
    en: 'No doctor is on call right now. Call the emergency services.',
  },
} satisfies Messages<keyof typeof messagesErrors>;
