import type { mediaErrors } from '@furasira/contract/routes/media';
import type { systemErrors } from '@furasira/contract/routes/system';
import type { Messages } from '../message';

export const common = {
  back: { fr: 'Retour', bm: 'Seginkɔli', en: 'Back' },
  close: { fr: 'Fermer', bm: 'A datugu', en: 'Close' },
  cancel: { fr: 'Annuler', bm: 'A dankari', en: 'Cancel' },
  goBack: { fr: 'Non, revenir', bm: 'Ayi, segin kɔ', en: 'No, go back' },
  continue: { fr: 'Continuer', bm: 'Taa ɲɛfɛ', en: 'Continue' },
  save: { fr: 'Enregistrer', bm: 'A mara', en: 'Save' },
  saved: { fr: 'C’est enregistré', bm: 'A marala', en: 'Saved' },
  send: { fr: 'Envoyer', bm: 'A ci', en: 'Send' },
  edit: { fr: 'Modifier', bm: 'A yɛlɛma', en: 'Edit' },
  delete: { fr: 'Supprimer', bm: 'A jɔsi', en: 'Delete' },
  retry: { fr: 'Réessayer', bm: 'A kɛ tugunni', en: 'Retry' },
  call: { fr: 'Appeler', bm: 'A wele', en: 'Call' },
  directions: { fr: 'Itinéraire', bm: 'Sira', en: 'Directions' },
  total: { fr: 'Total', bm: 'Kasabi', en: 'Total' },
  clear: { fr: 'Effacer', bm: 'A jɔsi', en: 'Clear' },
  less: { fr: 'Moins : {{label}}', bm: 'Dɔ bɔ a la: {{label}}', en: 'Fewer: {{label}}' },
  more: { fr: 'Plus : {{label}}', bm: 'Dɔ fara a kan: {{label}}', en: 'More: {{label}}' },
  listen: { fr: 'Écouter', bm: 'A lamɛn', en: 'Listen' },
  listenTo: { fr: 'Écouter : {{label}}', bm: 'A lamɛn: {{label}}', en: 'Listen: {{label}}' },
  waiting: { fr: '{{count}} en attente', bm: '{{count}} b’i makɔnɔ', en: '{{count}} waiting' },
  loading: { fr: 'Chargement', bm: 'Makɔnɔli', en: 'Loading' },
  loadFailed: { fr: 'Cela n’a pas marché', bm: 'A ma ɲɛ', en: 'That did not work' },
  offline: { fr: 'Hors ligne', bm: 'Rezo tɛ yen', en: 'Offline' },
  offlineSince: {
    fr: 'Hors ligne · enregistré : {{when}}',
    bm: 'Rezo tɛ yen · a marala: {{when}}',
    en: 'Offline · saved: {{when}}',
  },
  cannotOpen: {
    fr: 'Ce téléphone ne peut pas l’ouvrir.',
    bm: 'Nin telefɔni tɛ se k’a dayɛlɛ.',
    en: 'This phone cannot open it.',
  },
  numberedPharmacy: { fr: 'Pharmacie {{number}}', bm: 'Faramasi {{number}}', en: 'Pharmacy {{number}}' },
  emergencyCall: {
    fr: 'Urgence vitale ? Appelez le {{number}}',
    bm: 'Farati wa? {{number}} wele joona',
    en: 'Life at risk? Call {{number}}',
  },
  callNumber: { fr: 'Appeler le {{number}}', bm: '{{number}} wele', en: 'Call {{number}}' },
  disclaimer: {
    fr: 'Furasira ne remplace pas les urgences.',
    bm: 'Furasira tɛ dɔgɔtɔrɔso nɔ na.',
    en: 'Furasira does not replace emergency care.',
  },
  pictureMode: { fr: 'Images et voix', bm: 'Jaw ni kumakan', en: 'Pictures and voice' },
  pictureModeHint: {
    fr: 'De grandes images, lues à voix haute.',
    bm: 'Ja belebelew, telefɔni b’u kalan i ye.',
    en: 'Big pictures, read aloud.',
  },

  today: { fr: 'Aujourd’hui', bm: 'Bi', en: 'Today' },
  tomorrow: { fr: 'Demain', bm: 'Sini', en: 'Tomorrow' },
  yesterday: { fr: 'Hier', bm: 'Kunu', en: 'Yesterday' },
  justNow: { fr: 'à l’instant', bm: 'sisan', en: 'just now' },
  ago: { fr: 'il y a {{duration}}', bm: 'a bɛ {{duration}} bɔ', en: '{{duration}} ago' },
  minutes: { fr: '{{count}}\u00a0min', bm: 'miniti\u00a0{{count}}', en: '{{count}}\u00a0min' },
  hours: { fr: '{{count}}\u00a0h', bm: 'lɛrɛ\u00a0{{count}}', en: '{{count}}\u00a0h' },
  days: {
    fr: ['{{count}} jour', '{{count}} jours'],
    bm: 'tile {{count}}',
    en: ['{{count}} day', '{{count}} days'],
  },
  years: {
    fr: ['{{count}} an', '{{count}} ans'],
    bm: 'san {{count}}',
    en: ['{{count}} year', '{{count}} years'],
  },
  fullDate: {
    fr: '{{day}} {{month}} {{year}}',
    bm: '{{month}} tile {{day}}, san {{year}}',
    en: '{{day}} {{month}} {{year}}',
  },
  nearDate: {
    fr: '{{weekday}} {{day}} {{month}}',
    bm: '{{weekday}}, {{month}} tile {{day}}',
    en: '{{weekday}} {{day}} {{month}}',
  },
  weekdays: {
    fr: 'dimanche lundi mardi mercredi jeudi vendredi samedi',
    bm: 'kari ntɛnɛ tarata araba alamisa juma sibiri',
    en: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
  },
  months: {
    fr: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
    bm: 'zanwuye feburuye marisi awirili mɛ zuwɛn zuluye uti sɛtanburu ɔkutɔburu nowanburu desanburu',
    en: 'January February March April May June July August September October November December',
  },
} satisfies Messages;

export const commonErrorMessages = {
  offline: {
    fr: 'Pas de connexion. Réessayez quand le réseau revient.',
    bm: 'Rezo tɛ yen. Ni rezo nana, a kɛ tugunni.',
    en: 'No connection. Try again when the network is back.',
  },
  internal: {
    fr: 'Un problème est survenu chez nous. Réessayez.',
    bm: 'Fili kɛra an fɛ. A kɛ tugunni.',
    en: 'Something went wrong on our side. Try again.',
  },
  invalid_input: {
    fr: 'Vérifiez ce que vous avez saisi.',
    bm: 'I ye min sɛbɛn, o sɛgɛsɛgɛ.',
    en: 'Check what you typed.',
  },
  over_limit: {
    fr: 'C’est trop : la limite est de {{limit}}.',
    bm: 'A ka ca kojugu: a dan ye {{limit}} ye.',
    en: 'That is too much: the limit is {{limit}}.',
  },
  body_too_large: {
    fr: 'C’est trop long : {{limit}} ko au plus.',
    bm: 'A ka jan kojugu: a dan ye {{limit}} ko ye.',
    en: 'That is too long: {{limit}} kB at most.',
  },
  signed_out: {
    fr: 'Votre session est terminée. Reconnectez-vous.',
    bm: 'I ka waati banna. Don tugunni.',
    en: 'Your session has ended. Sign in again.',
  },
  upgrade_needed: {
    fr: 'Il faut un abonnement pour cela.',
    bm: 'Fo i ka kalosara kɛ fɔlɔ.',
    en: 'This needs a subscription.',
  },
  forbidden: {
    fr: 'Votre compte ne peut pas faire cela.',
    bm: 'Yamaruya t’i bolo ka nin kɛ.',
    en: 'Your account cannot do that.',
  },
  not_found: { fr: 'Ce n’est plus disponible.', bm: 'A ma sɔrɔ.', en: 'This is no longer available.' },
  already_changed: {
    fr: 'Cela vient de changer. Regardez à nouveau.',
    bm: 'A yɛlɛmana sisan. A lajɛ tugunni.',
    en: 'This has just changed. Take another look.',
  },
  file_missing: { fr: 'Choisissez un fichier.', bm: 'Sɛbɛn dɔ sugandi.', en: 'Choose a file.' },
  file_too_large: {
    fr: 'Ce fichier dépasse {{limit}} Mo.',
    bm: 'Nin sɛbɛn ka bon ni {{limit}} Mo ye.',
    en: 'This file is over {{limit}} MB.',
  },
  file_unreadable: {
    fr: 'Ce fichier n’est pas une photo ou un PDF lisible.',
    bm: 'Nin tɛ foto walima PDF ye min bɛ se ka kalan.',
    en: 'This file is not a readable photo or PDF.',
  },
  photo_too_large: {
    fr: 'Cette photo dépasse {{limit}} mégapixels.',
    bm: 'Nin foto ka bon ni megapikisɛli {{limit}} ye.',
    en: 'This photo is over {{limit}} megapixels.',
  },
} satisfies Messages<keyof typeof systemErrors | keyof typeof mediaErrors | 'offline'>;
