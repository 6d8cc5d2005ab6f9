import type { subscriptionsErrors } from '@furasira/contract/routes/subscriptions';
import type { Messages } from '../message';

export const subscriptions = {
  title: { fr: 'Abonnement', bm: 'Kalosara', en: 'Subscription' },
  none: { fr: 'Gratuit', bm: 'Gansan', en: 'Free' },
  freemium: { fr: 'Freemium', bm: 'Freemium', en: 'Freemium' },
  premium: { fr: 'Premium', bm: 'Premium', en: 'Premium' },
  vip: { fr: 'VIP', bm: 'VIP', en: 'VIP' },
  months: { fr: '{{count}} mois', bm: 'kalo {{count}}', en: ['{{count}} month', '{{count}} months'] },
  yourPlan: { fr: 'Votre formule', bm: 'Min b’i bolo', en: 'Your plan' },
  withPlan: { fr: 'Avec l’abonnement', bm: 'Ni kalosara ye', en: 'With the plan' },
  comesWith: {
    fr: 'Avec l’abonnement {{tier}}',
    bm: 'A bɛ sɔrɔ ni {{tier}} ye',
    en: 'With the {{tier}} plan',
  },
  until: { fr: 'Jusqu’au {{date}}', bm: 'Fo {{date}}', en: 'Until {{date}}' },
  alwaysFree: {
    fr: 'Devis, rendez-vous et carnet restent toujours gratuits.',
    bm: 'Sɔngɔ ɲinini, ɲɔgɔnkunbɛn ani kɛnɛya sɛbɛn ye gansan ye tuma bɛɛ.',
    en: 'Quotes, appointments and your record are always free.',
  },
  premiumIncludes: { fr: 'Tout Freemium', bm: 'Freemium ta bɛɛ', en: 'All of Freemium' },
  vipIncludes: { fr: 'Tout Premium', bm: 'Premium ta bɛɛ', en: 'All of Premium' },
  alreadyIncluded: {
    fr: 'Votre formule comprend déjà tout cela.',
    bm: 'Nin bɛɛ b’i bolo kaban.',
    en: 'Your plan already has all of this.',
  },
  compare: { fr: 'Comparer les abonnements', bm: 'Kalosaraw bɛɛ lajɛ', en: 'Compare the plans' },
  buy: { fr: 'Prendre {{tier}} · {{price}}', bm: '{{tier}} san · {{price}}', en: 'Buy {{tier}} · {{price}}' },
  spokenBuy: {
    fr: 'Prendre {{tier}} : {{price}} pour {{length}}.',
    bm: '{{tier}} san. {{length}} sɔngɔ ye {{price}} ye.',
    en: 'Buy {{tier}}: {{price}} for {{length}}.',
  },
  bought: {
    fr: 'Vous avez {{tier}}. Merci !',
    bm: '{{tier}} b’i bolo sisan. I ni ce!',
    en: 'You have {{tier}}. Thank you!',
  },
  notBought: {
    fr: 'L’achat n’a pas abouti. Rien n’a changé.',
    bm: 'Sanni ma kɛ. Foyi ma yɛlɛma.',
    en: 'The purchase did not go through. Nothing has changed.',
  },
  restore: { fr: 'Retrouver mes achats', bm: 'N ka sannifɛnw ɲini', en: 'Restore my purchases' },
  restored: {
    fr: 'Votre abonnement est retrouvé.',
    bm: 'I ka kalosara sɔrɔla.',
    en: 'Your subscription is back.',
  },
  nothingToRestore: {
    fr: 'Aucun autre achat à retrouver.',
    bm: 'Sannifɛn wɛrɛ ma sɔrɔ.',
    en: 'There is no other purchase to restore.',
  },

  prices: { fr: 'Voir les prix des médicaments', bm: 'Ka furaw sɔngɔ ye', en: 'See medicine prices' },
  multiLineCart: {
    fr: 'Plusieurs produits par commande',
    bm: 'Ka fura caman san ɲɔgɔn fɛ',
    en: 'Several products in one order',
  },
  pharmacyLocations: {
    fr: 'Les pharmacies sur la carte',
    bm: 'Ka faramasiw ye dugu ja kan',
    en: 'Pharmacies on the map',
  },
  dependants: {
    fr: 'Vos enfants et vos proches',
    bm: 'I denw n’i somɔgɔw',
    en: 'Your children and relatives',
  },
  messages: { fr: 'Écrire aux médecins', bm: 'Ka bataki ci dɔgɔtɔrɔw ma', en: 'Write to doctors' },
  emergencyChat: {
    fr: 'Écrire au médecin de garde',
    bm: 'Ka garidi dɔgɔtɔrɔ sɔrɔ',
    en: 'Write to the on-call doctor',
  },
  pharmacyNames: { fr: 'Le nom des pharmacies', bm: 'Ka faramasiw tɔgɔ ye', en: 'Pharmacies’ names' },
  priorityDelivery: { fr: 'Livraison prioritaire', bm: 'I ka fura bɛ lase fɔlɔ', en: 'Priority delivery' },
  freeDelivery: {
    fr: 'Une livraison offerte par mois',
    bm: 'Laseli kelen ye gansan ye kalo o kalo',
    en: 'One free delivery a month',
  },
  bulkOrders: { fr: 'Commandes en gros', bm: 'Ka caman san', en: 'Bulk orders' },
  scheduledDelivery: {
    fr: 'Livraison au jour choisi',
    bm: 'Ka laseli don sugandi',
    en: 'Delivery on the day you choose',
  },
} satisfies Messages;

export const subscriptionsErrorMessages = {
  purchases_unavailable: {
    fr: 'Les abonnements ne s’achètent pas encore dans l’application.',
    bm: 'Kalosara tɛ se ka san yan fɔlɔ.',
    en: 'Subscriptions cannot be bought in the app yet.',
  },
  store_unreachable: {
    fr: 'La boutique ne répond pas. Rien n’a changé.',
    bm: 'Butigi tɛ ka jaabi. Foyi ma yɛlɛma.',
    en: 'The store is not answering. Nothing has changed.',
  },
} satisfies Messages<keyof typeof subscriptionsErrors>;
