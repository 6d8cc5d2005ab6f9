import type { Messages } from '../message';

export const tracking = {
  patientAwaited: { fr: 'À vous d’agir', bm: 'A b’i makɔnɔ', en: 'Waiting for you' },
  pharmacyAwaited: { fr: 'Pharmacie attendue', bm: 'Faramasi makɔnɔli', en: 'Waiting for pharmacy' },
  doctorAwaited: { fr: 'Médecin attendu', bm: 'Dɔgɔtɔrɔ makɔnɔli', en: 'Waiting for doctor' },
  courierAwaited: { fr: 'Livreur attendu', bm: 'Mototigi makɔnɔli', en: 'Waiting for courier' },
  providerAwaited: { fr: 'Soignant attendu', bm: 'Furakɛla makɔnɔli', en: 'Waiting for provider' },

  sent: { fr: 'Ordonnance envoyée', bm: 'Furasansɛbɛn cira', en: 'Prescription sent' },
  quotes: {
    fr: ['{{count}} devis reçu', '{{count}} devis reçus'],
    bm: 'Sɔngɔ {{count}} sera',
    en: ['{{count}} quote received', '{{count}} quotes received'],
  },
  toPay: { fr: 'Commande à payer', bm: 'Sanni ma sara fɔlɔ', en: 'Order to pay' },
  paid: { fr: 'Commande payée', bm: 'Sanni sarala', en: 'Order paid' },
  preparing: { fr: 'En préparation', bm: 'A bɛ ka labɛn', en: 'Being prepared' },
  ready: { fr: 'Commande prête', bm: 'Sanni labɛnna', en: 'Order ready' },
  onTheWay: { fr: 'Livreur en route', bm: 'Mototigi bɛ sira la', en: 'Courier on the way' },
  video: { fr: 'Consultation vidéo', bm: 'Lajɛli wideyo la', en: 'Video consultation' },
  in_person: { fr: 'Consultation au cabinet', bm: 'Lajɛli dɔgɔtɔrɔso la', en: 'Consultation in person' },
  home_care: { fr: 'Soin à domicile', bm: 'Furakɛli so kɔnɔ', en: 'Home care' },
  wellness: { fr: 'Séance de bien-être', bm: 'Farikolo ladonni', en: 'Wellness session' },

  forPatient: { fr: 'Pour {{name}}', bm: '{{name}} ta', en: 'For {{name}}' },
  open: { fr: 'Ouvrir', bm: 'A dayɛlɛ', en: 'Open' },
  compare: { fr: 'Comparer', bm: 'U lajɛ', en: 'Compare' },
  pay: { fr: 'Payer', bm: 'A sara', en: 'Pay' },
  follow: { fr: 'Suivre', bm: 'A lajɛ', en: 'Follow' },
  pastOrders: { fr: 'Toutes mes commandes', bm: 'N ka sanniw bɛɛ', en: 'All my orders' },
  emptyTitle: { fr: 'Rien en cours', bm: 'Foyi tɛ sen na', en: 'Nothing under way' },
  emptyText: {
    fr: 'Vos devis, livraisons et rendez-vous s’afficheront ici.',
    bm: 'I ka sɔngɔw, laseliw ani ɲɔgɔnkunbɛnw bɛna ye yan.',
    en: 'Your quotes, deliveries and appointments will show here.',
  },
  start: { fr: 'Envoyer une ordonnance', bm: 'Furasansɛbɛn ci', en: 'Send a prescription' },
  spoken: {
    fr: '{{news}}. Touchez une carte pour l’ouvrir. La main montre ce qui vous attend.',
    bm: '{{news}}. Digi a kan k’a dayɛlɛ. Bolo ja b’a jira min b’i makɔnɔ.',
    en: '{{news}}. Touch a card to open it. The hand marks what is waiting for you.',
  },
} satisfies Messages;
