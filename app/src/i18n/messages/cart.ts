import type { cartErrors } from '@furasira/contract/routes/cart';
import type { Messages } from '../message';

export const cart = {
  title: { fr: 'Panier', bm: 'Segi', en: 'Cart' },
  spoken: {
    fr: 'Dans votre panier : {{contents}}. Choisissez livraison ou retrait, puis touchez Commander.',
    bm: 'I ka segi kɔnɔ: {{contents}}. A fɔ n’a ka lase i ma walima n’i bɛ taa a ta, ka digi duguma butɔn kan.',
    en: 'In your cart: {{contents}}. Choose delivery or pick-up, then touch Order.',
  },
  empty: { fr: 'Votre panier est vide', bm: 'Foyi t’i ka segi kɔnɔ', en: 'Your cart is empty' },
  emptyText: {
    fr: 'Cherchez un médicament, puis choisissez une pharmacie.',
    bm: 'Fura dɔ ɲini, o kɔ faramasi sugandi.',
    en: 'Look for a medicine, then choose a pharmacy.',
  },
  find: { fr: 'Chercher un médicament', bm: 'Fura ɲini', en: 'Find a medicine' },

  add: { fr: 'Ajouter au panier', bm: 'A don segi kɔnɔ', en: 'Add to cart' },
  addAt: {
    fr: 'Ajouter au panier · {{price}}',
    bm: 'A don segi kɔnɔ · {{price}}',
    en: 'Add to cart · {{price}}',
  },
  open: {
    fr: 'Voir mon panier ({{count}})',
    bm: 'N ka segi lajɛ ({{count}})',
    en: 'See my cart ({{count}})',
  },
  yours: { fr: 'Votre panier', bm: 'I ka segi', en: 'Your cart' },
  replace: { fr: 'Remplacer mon panier', bm: 'A bila fura fɔlɔ nɔ na', en: 'Replace my cart' },
  full: {
    fr: 'Le panier est plein : {{limit}} produits au plus.',
    bm: 'Segi falen don: a dan ye fura {{limit}} ye.',
    en: 'The cart is full: {{limit}} products at most.',
  },
  moveTitle: { fr: 'Changer de pharmacie ?', bm: 'Ka faramasi yɛlɛma wa?', en: 'Change pharmacy?' },
  moveText: {
    fr: 'Un panier vient d’une seule pharmacie. Le vôtre sera vidé pour commencer avec {{pharmacy}}.',
    bm: 'Segi kelen, faramasi kelen. I ka segi bɛna lankolonya, ka kura daminɛ {{pharmacy}} la.',
    en: 'A cart comes from one pharmacy. Yours will be emptied to start with {{pharmacy}}.',
  },
  move: { fr: 'Oui, nouveau panier', bm: 'Ɔwɔ, segi kura', en: 'Yes, start a new cart' },

  remove: { fr: 'Retirer : {{name}}', bm: 'A bɔ yen: {{name}}', en: 'Remove: {{name}}' },
  quantity: { fr: 'Quantité : {{qty}}', bm: 'Hakɛ: {{qty}}', en: 'Quantity: {{qty}}' },
  mostReached: {
    fr: '{{limit}} au plus, sauf commande en gros.',
    bm: 'A dan ye {{limit}} ye, fo n’i bɛ caman san.',
    en: '{{limit}} at most, except in a bulk order.',
  },
  quantityRange: {
    fr: 'Écrivez un nombre de 1 à {{limit}}.',
    bm: 'Hakɛ sɛbɛn, k’a ta 1 na ka se {{limit}} ma.',
    en: 'Type a number from 1 to {{limit}}.',
  },
  priceChanged: {
    fr: 'Le prix a changé : {{now}} au lieu de {{before}}.',
    bm: 'Sɔngɔ yɛlɛmana: a tun ye {{before}} ye, sisan a ye {{now}} ye.',
    en: 'The price has changed: {{now}} instead of {{before}}.',
  },
  out_of_stock: {
    fr: 'Cette pharmacie n’en a plus.',
    bm: 'A banna nin faramasi la.',
    en: 'This pharmacy has run out of it.',
  },
  prescription_needed: {
    fr: 'Il faut maintenant une ordonnance.',
    bm: 'Sisan, a tɛ feere furasansɛbɛn kɔ.',
    en: 'It now needs a prescription.',
  },
  findAgain: { fr: 'Voir où le trouver', bm: 'A sɔrɔyɔrɔ lajɛ', en: 'See where to get it' },
  closed: {
    fr: 'Cette pharmacie est fermée. Elle préparera votre commande à l’ouverture.',
    bm: 'Nin faramasi datugulen don. N’a dayɛlɛla, a b’i ka furaw labɛn.',
    en: 'This pharmacy is closed. It will prepare your order when it opens.',
  },

  bulk: { fr: 'Commande en gros', bm: 'Ka caman san', en: 'Bulk order' },
  bulkText: {
    fr: 'Jusqu’à {{limit}} par produit',
    bm: 'Fo {{limit}}, fura kelen na',
    en: 'Up to {{limit}} of each product',
  },
  schedule: { fr: 'Livrer un autre jour', bm: 'A lase don wɛrɛ', en: 'Deliver another day' },
  scheduleText: { fr: 'Vous choisissez la date', bm: 'I bɛ don sugandi', en: 'You choose the date' },

  beforeDelivery: { fr: 'Hors livraison', bm: 'Furaw dɔrɔn', en: 'Before delivery' },
  priceNext: {
    fr: 'Vous verrez le prix avant de payer.',
    bm: 'I bɛ sɔngɔ ye sani i k’a sara.',
    en: 'You will see the price before you pay.',
  },
  blocked: {
    fr: 'Retirez ce qui n’est plus disponible.',
    bm: 'Fura min tɛ sɔrɔ, o bɔ segi kɔnɔ.',
    en: 'Remove what is no longer available.',
  },
  offline: {
    fr: 'Il faut le réseau pour commander. Votre panier est gardé.',
    bm: 'I tɛ se ka sanni kɛ rezo kɔ. I ka segi maralen don.',
    en: 'You need a connection to order. Your cart is kept.',
  },
  order: { fr: 'Commander', bm: 'A san', en: 'Order' },
} satisfies Messages;

export const cartErrorMessages = {
  out_of_stock: {
    fr: 'Un produit du panier n’est plus en stock.',
    bm: 'Segi kɔnɔ fura dɔ banna.',
    en: 'A product in the cart is out of stock.',
  },
  prescription_needed: {
    fr: 'Un produit du panier demande une ordonnance.',
    bm: 'Segi kɔnɔ fura dɔ tɛ feere furasansɛbɛn kɔ.',
    en: 'A product in the cart needs a prescription.',
  },
  price_changed: {
    fr: 'Un prix vient de changer. Regardez votre panier.',
    bm: 'Sɔngɔ dɔ yɛlɛmana sisan. I ka segi lajɛ.',
    en: 'A price has just changed. Check your cart.',
  },
} satisfies Messages<keyof typeof cartErrors>;
