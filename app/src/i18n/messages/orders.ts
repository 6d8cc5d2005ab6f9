import type { ordersErrors } from '@furasira/contract/routes/orders';
import type { Messages } from '../message';

export const orders = {
  numbered: { fr: 'Commande n°\u00a0{{number}}', bm: 'Sanni {{number}}', en: 'Order no.\u00a0{{number}}' },
  medicines: {
    fr: ['{{count}} médicament', '{{count}} médicaments'],
    bm: 'Fura {{count}}',
    en: ['{{count}} medicine', '{{count}} medicines'],
  },
  qrCode: { fr: 'Code QR', bm: 'QR kɔdi', en: 'QR code' },
  handoverCode: { fr: 'Code de remise', bm: 'Dili kɔdi', en: 'Handover code' },
  tellCourier: { fr: 'À dire au livreur', bm: 'A fɔ mototigi ye', en: 'Tell it to the courier' },

  placed: { fr: 'Commande passée', bm: 'Sanni daminɛna', en: 'Order placed' },
  step_awaiting_payment: { fr: 'À payer', bm: 'A ma sara', en: 'To pay' },
  step_paid: { fr: 'Payée', bm: 'A sarala', en: 'Paid' },
  step_preparing: { fr: 'En préparation', bm: 'A bɛ ka labɛn', en: 'Being prepared' },
  step_ready: { fr: 'Prête', bm: 'A labɛnna', en: 'Ready' },
  step_out_for_delivery: { fr: 'En route', bm: 'A bɛ sira la', en: 'On its way' },
  step_delivered: { fr: 'Livrée', bm: 'A sera', en: 'Delivered' },
  step_picked_up: { fr: 'Retirée', bm: 'A tara', en: 'Collected' },
  step_cancelled: { fr: 'Annulée', bm: 'A dankarila', en: 'Cancelled' },
  step_switched_to_pickup: {
    fr: 'Passée en retrait',
    bm: 'A bɛna ta faramasi la',
    en: 'Switched to pick-up',
  },
  step_courier_assigned: { fr: 'Livreur trouvé', bm: 'Mototigi sɔrɔla', en: 'Courier found' },
  step_courier_left: {
    fr: 'Le livreur a rendu la course',
    bm: 'Mototigi ye ci bila',
    en: 'The courier gave it back',
  },
  step_nobody_home: { fr: 'Personne à l’adresse', bm: 'Mɔgɔ ma sɔrɔ so', en: 'Nobody home' },
  step_handover_released: { fr: 'Code débloqué', bm: 'Kɔdi dayɛlɛla', en: 'Code unlocked' },

  method_mobile_money: { fr: 'Mobile money', bm: 'Telefɔni wari', en: 'Mobile money' },
  method_card: { fr: 'Carte bancaire', bm: 'Banki karati', en: 'Bank card' },
  money_pending: { fr: 'En attente', bm: 'Makɔnɔli', en: 'Waiting' },
  money_succeeded: { fr: 'Payé', bm: 'A sarala', en: 'Paid' },
  money_failed: { fr: 'Refusé', bm: 'A ma ɲɛ', en: 'Declined' },
  money_owed: { fr: 'En cours', bm: 'A bɛ sira la', en: 'On its way' },
  money_settled: { fr: 'Remboursé', bm: 'A seginna', en: 'Refunded' },
  refund_cancelled: { fr: 'Remboursement', bm: 'Wari seginni', en: 'Refund' },
  refund_switched_to_pickup: {
    fr: 'Frais de livraison rendus',
    bm: 'Moto sara seginni',
    en: 'Delivery fee refund',
  },
  refund_unexpected_payment: {
    fr: 'Paiement en trop rendu',
    bm: 'Wari tɛmɛnen seginni',
    en: 'Extra payment refund',
  },
} satisfies Messages;

export const ordersErrorMessages = {
  address_needed: {
    fr: 'Dites-nous où livrer.',
    bm: 'A fɔ an ye furaw ka kan ka taa yɔrɔ min.',
    en: 'Tell us where to deliver.',
  },
  address_too_far: {
    fr: 'Cette adresse est à plus de {{limit}} km de la pharmacie.',
    bm: 'Nin yɔrɔ ni faramasi cɛ ka jan ni kilomɛtiri {{limit}} ye.',
    en: 'This address is over {{limit}} km from the pharmacy.',
  },
  schedule_invalid: {
    fr: 'Choisissez un jour parmi les {{limit}} prochains.',
    bm: 'Don dɔ sugandi tile {{limit}} nataw kɔnɔ.',
    en: 'Choose a day within the next {{limit}}.',
  },
  cancel_reason_needed: {
    fr: 'Dites au patient pourquoi vous annulez.',
    bm: 'A fɔ banabaatɔ ye i b’a dankari kun min na.',
    en: 'Tell the patient why you are cancelling.',
  },
  pickup_code_unknown: {
    fr: 'Aucune commande à retirer ici n’a ce code. Elle a peut-être déjà été remise.',
    bm: 'Nin kɔdi tɛ fura tata si la yan. A bɛ se ka kɛ u dira kaban.',
    en: 'No order waiting here has this code. It may already have been collected.',
  },
  request_already_ordered: {
    fr: 'Vous avez déjà commandé pour cette ordonnance.',
    bm: 'I ye sanni kɛ nin furasansɛbɛn na kaban.',
    en: 'You have already ordered for this prescription.',
  },
  total_changed: {
    fr: 'Le total a changé. Vérifiez-le, puis confirmez.',
    bm: 'Kasabi yɛlɛmana. A lajɛ, i k’a sɛmɛntiya.',
    en: 'The total has changed. Check it, then confirm.',
  },
  payment_pending: {
    fr: 'Un paiement est en cours. Attendez sa réponse.',
    bm: 'Sarali dɔ bɛ senna. A jaabi makɔnɔ.',
    en: 'A payment is under way. Wait for its answer.',
  },
  order_cancelled: {
    fr: 'Cette commande a été annulée.',
    bm: 'Nin sanni dankarila.',
    en: 'This order was cancelled.',
  },
  order_not_ready: {
    fr: 'La commande n° {{number}} n’est pas encore prête.',
    bm: 'Sanni nimɔrɔ {{number}} ma labɛn fɔlɔ.',
    en: 'Order no. {{number}} is not ready yet.',
  },
  order_unverified: {
    fr: 'Vérifiez d’abord l’ordonnance du médecin.',
    bm: 'Dɔgɔtɔrɔ ka furasansɛbɛn sɛgɛsɛgɛ fɔlɔ.',
    en: 'Verify the doctor’s prescription first.',
  },
  too_late_to_cancel: {
    fr: 'La pharmacie a déjà commencé. Appelez-la pour annuler.',
    bm: 'Faramasi y’a daminɛ kaban. U wele k’a dankari.',
    en: 'The pharmacy has already started. Call them to cancel.',
  },
  too_late_for_pickup: {
    fr: 'Le livreur est déjà en route.',
    bm: 'Mototigi bɛ sira la kaban.',
    en: 'The courier is already on the way.',
  },
  order_taken: {
    fr: 'Cette course n’est plus à prendre.',
    bm: 'Nin ci tɛ yen tugun.',
    en: 'This delivery is no longer on offer.',
  },
  handover_code_wrong: {
    fr: 'Ce code n’est pas le bon. Essais restants : {{triesLeft}}.',
    bm: 'Nin kɔdi tɛ. Siɲɛ {{triesLeft}} tora.',
    en: 'That is not the code. Tries left: {{triesLeft}}.',
  },
  handover_locked: {
    fr: 'Trop de codes faux. L’assistance doit débloquer la remise.',
    bm: 'Kɔdi filila siɲɛ caman. Fo dɛmɛbagaw k’a dayɛlɛ.',
    en: 'Too many wrong codes. Support must unlock the handover.',
  },
  payment_unavailable: {
    fr: 'Le paiement n’est pas disponible pour le moment.',
    bm: 'Sarali tɛ se ka kɛ sisan.',
    en: 'Payment is not available at the moment.',
  },
} satisfies Messages<keyof typeof ordersErrors>;
