import type { Messages } from '../message';

export const notifications = {
  title: { fr: 'Notifications', bm: 'Hakililajigiw', en: 'Notifications' },
  emptyTitle: { fr: 'Rien de nouveau', bm: 'Ko kura tɛ yen', en: 'Nothing new' },
  emptyText: {
    fr: 'Les nouvelles de vos devis, livraisons et rendez-vous arriveront ici.',
    bm: 'Sɔngɔw, laseliw ani ɲɔgɔnkunbɛnw kibaru bɛna ye yan.',
    en: 'News of your quotes, deliveries and appointments will show here.',
  },
  tapToOpen: { fr: 'Touchez pour ouvrir.', bm: 'Digi a kan k’a dayɛlɛ.', en: 'Touch to open.' },
  unknown: { fr: 'Du nouveau dans Furasira', bm: 'Ko kura bɛ Furasira kɔnɔ', en: 'News in Furasira' },

  request_received: {
    fr: 'Une ordonnance attend votre devis',
    bm: 'Furasansɛbɛn dɔ b’i ka sɔngɔ makɔnɔ',
    en: 'A prescription awaits your quote',
  },
  quote_received: { fr: 'Un devis est arrivé', bm: 'Sɔngɔ dɔ sera', en: 'A quote has arrived' },
  quote_reminder: {
    fr: 'Un devis attend votre choix',
    bm: 'Sɔngɔ dɔ b’i makɔnɔ',
    en: 'A quote is waiting for your choice',
  },
  request_expired: {
    fr: 'Votre demande de devis a expiré',
    bm: 'I ka sɔngɔ ɲinini waati tɛmɛna',
    en: 'Your request for quotes has expired',
  },
  payment_succeeded: { fr: 'Paiement reçu', bm: 'Wari sarala', en: 'Payment received' },
  payment_failed: {
    fr: 'Le paiement n’a pas abouti',
    bm: 'Wari ma se ka sara',
    en: 'The payment did not go through',
  },
  order_received: {
    fr: 'Une commande est à préparer',
    bm: 'Sanni dɔ ka kan ka labɛn',
    en: 'An order needs preparing',
  },
  order_ready: { fr: 'Votre commande est prête', bm: 'I ka sanni labɛnna', en: 'Your order is ready' },
  order_on_the_way: {
    fr: 'Le livreur est en route',
    bm: 'Mototigi bɛ sira la',
    en: 'The courier is on the way',
  },
  order_delivered: {
    fr: 'Votre commande vous a été remise',
    bm: 'I ka sanni dira i ma',
    en: 'Your order was handed over',
  },
  order_cancelled: {
    fr: 'Une commande a été annulée',
    bm: 'Sanni dɔ dankarila',
    en: 'An order was cancelled',
  },
  nobody_home: {
    fr: 'Le livreur n’a trouvé personne',
    bm: 'Mototigi ma mɔgɔ sɔrɔ so',
    en: 'The courier found nobody home',
  },
  refund_settled: {
    fr: 'Votre argent vous a été rendu',
    bm: 'I ka wari seginna i ma',
    en: 'Your money was sent back',
  },
  delivery_offered: { fr: 'Une course est proposée', bm: 'Ci kura bɛ yen', en: 'A job is on offer' },
  delivery_withdrawn: {
    fr: 'Votre course est annulée',
    bm: 'I ka ci dankarila',
    en: 'Your job was cancelled',
  },
  consultation_booked: {
    fr: 'Un rendez-vous est pris',
    bm: 'Ɲɔgɔnkunbɛn dɔ bolodara',
    en: 'An appointment is booked',
  },
  consultation_started: {
    fr: 'Le médecin vous attend',
    bm: 'Dɔgɔtɔrɔ b’i makɔnɔ',
    en: 'The doctor is waiting for you',
  },
  consultation_cancelled: {
    fr: 'Une consultation est annulée',
    bm: 'Lajɛli dɔ dankarila',
    en: 'A consultation was cancelled',
  },
  patient_waiting: {
    fr: 'Un patient est en salle d’attente',
    bm: 'Banabaatɔ dɔ b’i makɔnɔ',
    en: 'A patient is in the waiting room',
  },
  prescription_issued: {
    fr: 'Votre ordonnance est arrivée',
    bm: 'I ka furasansɛbɛn sera',
    en: 'Your prescription has arrived',
  },
  prescription_revoked: {
    fr: 'Le médecin a révoqué une ordonnance',
    bm: 'Dɔgɔtɔrɔ ye furasansɛbɛn dɔ dankari',
    en: 'The doctor revoked a prescription',
  },
  message_received: { fr: 'Vous avez un message', bm: 'Bataki sera i ma', en: 'You have a message' },
  visit_requested: {
    fr: 'Un rendez-vous est à confirmer',
    bm: 'Ɲɔgɔnkunbɛn dɔ ka kan ka sɛmɛntiya',
    en: 'A booking needs confirming',
  },
  visit_confirmed: {
    fr: 'Votre rendez-vous est confirmé',
    bm: 'I ka ɲɔgɔnkunbɛn sɛmɛntiyara',
    en: 'Your booking is confirmed',
  },
  visit_cancelled: {
    fr: 'Un rendez-vous est annulé',
    bm: 'Ɲɔgɔnkunbɛn dɔ dankarila',
    en: 'A booking was cancelled',
  },
  complaint_answered: {
    fr: 'Le support vous a répondu',
    bm: 'Dɛmɛbagaw y’i jaabi',
    en: 'Support has replied',
  },
  guardianship_ending: {
    fr: 'Votre enfant a bientôt 18 ans : son carnet ne sera plus qu’à lui',
    bm: 'I den bɛna san 18 sɔrɔ: a ka kɛnɛya sɛbɛn bɛna kɛ a kelen ta ye',
    en: 'Your child is nearly 18: their record will be theirs alone',
  },
} satisfies Messages;
