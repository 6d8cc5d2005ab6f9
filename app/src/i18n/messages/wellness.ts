import type { wellnessErrors } from '@furasira/contract/routes/wellness';
import type { Messages } from '../message';

export const wellness = {
  providers: { fr: 'Soignants', bm: 'Furakɛlaw', en: 'Providers' },
  bookings: { fr: 'Mes rendez-vous', bm: 'Ɲɔgɔnkunbɛnw', en: 'My bookings' },
  spoken: {
    fr: 'Choisissez un soin, puis une heure. Certains soignants viennent chez vous.',
    bm: 'Furakɛla dɔ sugandi, ka waati sugandi. Dɔw bɛ na i ka so.',
    en: 'Choose a kind of care, then a time. Some providers come to your home.',
  },
  noProviders: { fr: 'Aucun soignant pour le moment', bm: 'Furakɛla si tɛ yen fɔlɔ', en: 'No providers yet' },
  comeBack: { fr: 'Revenez voir un autre jour.', bm: 'Segin ka na don wɛrɛ.', en: 'Look again another day.' },
  noVisits: { fr: 'Aucun rendez-vous', bm: 'Ɲɔgɔnkunbɛn si tɛ yen', en: 'No bookings' },
  browse: { fr: 'Voir les soignants', bm: 'Furakɛlaw lajɛ', en: 'See the providers' },
  full: { fr: 'Complet', bm: 'Waati tɛ yen', en: 'Fully booked' },
  where: { fr: 'Où ?', bm: 'Min?', en: 'Where?' },
  onSite: { fr: 'Au cabinet', bm: 'A ka yɔrɔ la', en: 'At the practice' },
  atHome: { fr: 'À domicile', bm: 'So kɔnɔ', en: 'At home' },
  addressFirst: {
    fr: 'Dites d’abord où le soignant doit venir.',
    bm: 'I ka so yɔrɔ jira fɔlɔ.',
    en: 'First say where the provider should come.',
  },
  chooseTime: { fr: 'Choisir une heure', bm: 'Waati sugandi', en: 'Choose a time' },
  soonest: { fr: 'Le plus tôt possible', bm: 'Waati fɔlɔ', en: 'As soon as possible' },
  note: {
    fr: 'Un mot pour le soignant (facultatif)',
    bm: 'Kuma furakɛla ye (wajibi tɛ)',
    en: 'A word for the provider (optional)',
  },
  spokenProvider: {
    fr: '{{name}}. Touchez une heure, ou le bouton bleu pour la première heure libre.',
    bm: '{{name}}. Digi waati dɔ kan, walima butɔn bulaman kan ka waati fɔlɔ sɔrɔ.',
    en: '{{name}}. Touch a time, or the blue button for the first free one.',
  },

  visit: { fr: 'Rendez-vous', bm: 'Ɲɔgɔnkunbɛn', en: 'Booking' },
  requested: { fr: 'À confirmer', bm: 'A ma sɛmɛntiya fɔlɔ', en: 'To be confirmed' },
  confirmed: { fr: 'Confirmé', bm: 'A sɛmɛntiyara', en: 'Confirmed' },
  done: { fr: 'Terminé', bm: 'A kɛra', en: 'Done' },
  cancelled: { fr: 'Annulé', bm: 'A dankarila', en: 'Cancelled' },
  requestedText: {
    fr: 'Votre demande est partie. Nous vous prévenons dès que {{name}} confirme.',
    bm: 'I ka ɲinini cira. Ni {{name}} sɔnna, an b’a fɔ i ye.',
    en: 'Your request is sent. We will tell you as soon as {{name}} confirms.',
  },
  confirmedText: {
    fr: '{{name}} a confirmé. Le soin se paie en personne.',
    bm: '{{name}} sɔnna. I bɛ wari sara a yɛrɛ bolo.',
    en: '{{name}} has confirmed. You pay in person.',
  },
  doneText: { fr: 'Ce rendez-vous est passé.', bm: 'Nin ɲɔgɔnkunbɛn tɛmɛna.', en: 'This booking is over.' },
  cancelledText: {
    fr: 'Ce rendez-vous n’aura pas lieu. Vous pouvez en prendre un autre.',
    bm: 'Nin ɲɔgɔnkunbɛn tɛna kɛ. I bɛ se ka waati wɛrɛ minɛ.',
    en: 'This booking will not take place. You can make another.',
  },
  cancel: { fr: 'Annuler le rendez-vous', bm: 'A dankari', en: 'Cancel the booking' },
  cancelQuestion: {
    fr: 'Annuler ce rendez-vous ?',
    bm: 'Ka nin ɲɔgɔnkunbɛn dankari wa?',
    en: 'Cancel this booking?',
  },
  cancelText: {
    fr: 'L’autre personne sera prévenue, et l’heure redeviendra libre.',
    bm: 'An bɛna a fɔ tɔ kelen ye. Mɔgɔ wɛrɛ bɛna se ka nin waati minɛ.',
    en: 'The other person will be told, and the time will be free again.',
  },
  cancelYes: { fr: 'Oui, annuler', bm: 'Ɔwɔ, a dankari', en: 'Yes, cancel' },

  confirm: { fr: 'Confirmer', bm: 'A sɛmɛntiya', en: 'Confirm' },
  finish: { fr: 'Le soin est fait', bm: 'Furakɛli kɛra', en: 'The care is done' },
  toConfirm: {
    fr: ['{{count}} demande à confirmer', '{{count}} demandes à confirmer'],
    bm: 'Ɲinini {{count}} b’i makɔnɔ',
    en: ['{{count}} request to confirm', '{{count}} requests to confirm'],
  },
  allConfirmed: { fr: 'Rien à confirmer', bm: 'Foyi t’i makɔnɔ', en: 'Nothing to confirm' },
  requestsArriveHere: {
    fr: 'Les demandes des patients arriveront ici.',
    bm: 'Banabaatɔw ka ɲininiw bɛna se yan.',
    en: 'Patients’ requests will arrive here.',
  },
} satisfies Messages;

export const wellnessErrorMessages = {
  no_home_visits: {
    fr: 'Ce soignant ne se déplace pas à domicile.',
    bm: 'Nin furakɛla tɛ taa mɔgɔw ka so.',
    en: 'This provider does not make home visits.',
  },
  too_many_visits: {
    fr: 'Vous avez déjà {{limit}} rendez-vous à venir.',
    bm: 'Ɲɔgɔnkunbɛn {{limit}} b’i bolo kaban.',
    en: 'You already have {{limit}} bookings to come.',
  },
} satisfies Messages<keyof typeof wellnessErrors>;
