import type { complaintsErrors } from '@furasira/contract/routes/complaints';
import type { Messages } from '../message';

export const complaints = {
  one: { fr: 'Réclamation', bm: 'Makasi', en: 'Complaint' },
  none: { fr: 'Aucune réclamation', bm: 'Makasi si tɛ yan', en: 'No complaints' },
  noneText: {
    fr: 'Un souci avec une livraison, un paiement ou votre compte ? Écrivez-nous.',
    bm: 'Gɛlɛya bɛ laseli, sarali walima i ka konti la wa? A sɛbɛn an ma.',
    en: 'Trouble with a delivery, a payment or your account? Write to us.',
  },
  write: { fr: 'Écrire au support', bm: 'Makasi ci', en: 'Write to support' },
  spokenList: {
    fr: 'Vos réclamations. Touchez le bouton bleu pour nous signaler un problème.',
    bm: 'I ka makasiw. Digi butɔn bulaman kan ka gɛlɛya dɔ fɔ an ye.',
    en: 'Your complaints. Touch the blue button to tell us about a problem.',
  },
  status_received: { fr: 'Reçue', bm: 'A sera', en: 'Received' },
  status_in_review: { fr: 'En examen', bm: 'A bɛ ka lajɛ', en: 'In review' },
  status_closed: { fr: 'Close', bm: 'A banna', en: 'Closed' },
  news_received: {
    fr: 'Nous avons bien reçu votre message. Vous serez prévenu de la réponse.',
    bm: 'I ka bataki sera an ma. Ni jaabi nana, an b’i ladɔnniya.',
    en: 'We have your message. You will be told when there is a reply.',
  },
  news_in_review: {
    fr: 'Quelqu’un du support s’en occupe.',
    bm: 'Dɛmɛbaga dɔ bɛ k’a lajɛ.',
    en: 'Someone from support is looking into it.',
  },
  news_closed: {
    fr: 'Le support a répondu. Cette réclamation est close.',
    bm: 'Dɛmɛbagaw ye jaabi di. Nin makasi banna.',
    en: 'Support has replied. This complaint is closed.',
  },
  supportReply: { fr: 'Réponse du support', bm: 'Dɛmɛbagaw ka jaabi', en: 'Reply from support' },
  another: { fr: 'Signaler un autre problème', bm: 'Gɛlɛya wɛrɛ fɔ', en: 'Report another problem' },

  subject: { fr: 'Sujet', bm: 'A kun', en: 'Subject' },
  subjectMissing: {
    fr: 'Écrivez ou choisissez un sujet.',
    bm: 'A kun sɛbɛn walima k’a sugandi.',
    en: 'Type or choose a subject.',
  },
  aboutDelivery: { fr: 'Livraison', bm: 'Laseli', en: 'Delivery' },
  aboutPayment: { fr: 'Paiement', bm: 'Sarali', en: 'Payment' },
  aboutMedicine: { fr: 'Médicament', bm: 'Fura', en: 'Medicine' },
  text: { fr: 'Que s’est-il passé ?', bm: 'Mun kɛra?', en: 'What happened?' },
  textMissing: { fr: 'Écrivez quelques mots.', bm: 'Kuma damadɔ sɛbɛn.', en: 'Type a few words.' },
  tooLong: {
    fr: 'C’est trop long : {{length}} caractères, pour {{limit}} au plus.',
    bm: 'A ka jan kojugu: sigiden {{length}}. A dan ye {{limit}} ye.',
    en: 'That is too long: {{length}} characters, of {{limit}} at most.',
  },
  order: { fr: 'Commande concernée', bm: 'Sanni min ko don', en: 'Order concerned' },
  noOrder: { fr: 'Aucune commande', bm: 'Sanni ko tɛ', en: 'No order' },
  spokenOrder: {
    fr: 'Touchez la commande qui pose problème.',
    bm: 'Gɛlɛya bɛ sanni min na, digi o kan.',
    en: 'Touch the order that this is about.',
  },
  spokenNew: {
    fr: 'Choisissez un sujet, racontez ce qui s’est passé, puis touchez le bouton bleu.',
    bm: 'A kun sugandi, min kɛra k’o sɛbɛn, ka digi butɔn bulaman kan.',
    en: 'Choose a subject, say what happened, then touch the blue button.',
  },

  stage_open: { fr: 'À traiter', bm: 'Jaabitaw', en: 'To answer' },
  stage_closed: { fr: 'Traitées', bm: 'Bannenw', en: 'Closed' },
  empty_open: {
    fr: 'Les nouvelles arrivent ici toutes seules, la plus ancienne en haut.',
    bm: 'Kuraw bɛ na yan u yɛrɛ ma. Kɔrɔlen bɛ sanfɛ.',
    en: 'New ones arrive here by themselves, oldest on top.',
  },
  empty_closed: {
    fr: 'Celles qui ont eu leur réponse se rangent ici.',
    bm: 'Minnu jaabira, olu bɛ mara yan.',
    en: 'Those that have had their reply are kept here.',
  },
  patient: { fr: 'Patient', bm: 'Banabaatɔ', en: 'Patient' },
  yourReply: { fr: 'Votre réponse', bm: 'I ka jaabi', en: 'Your reply' },
  replyAndClose: { fr: 'Répondre et clore', bm: 'A jaabi k’a ban', en: 'Reply and close' },
  replyTitle: { fr: 'Envoyer cette réponse ?', bm: 'Ka nin jaabi ci wa?', en: 'Send this reply?' },
  replyText: {
    fr: 'Elle est définitive : la réclamation sera close, et personne ne pourra la rouvrir.',
    bm: 'Jaabi laban don: makasi bɛ datugu, mɔgɔ tɛ se k’a dayɛlɛ tugun.',
    en: 'It is final: the complaint closes, and nobody can reopen it.',
  },
  correctBirthDate: {
    fr: 'Corriger une date de naissance',
    bm: 'Bangedon dɔ latilen',
    en: 'Correct a date of birth',
  },
  birthDateWarning: {
    fr: 'Cette date décide qui voit le carnet. Vérifiez-la sur une pièce d’identité.',
    bm: 'Nin don de b’a jira mɔgɔ min bɛ kɛnɛya sɛbɛn ye. A sɛgɛsɛgɛ bangesɛbɛn na.',
    en: 'This date decides who sees the record. Check it against an identity paper.',
  },
  handoverLocked: { fr: 'Remise bloquée', bm: 'Fura dili balalen don', en: 'Handover locked' },
  handoverLockedText: {
    fr: 'Le livreur a donné trop de codes faux. Appelez le patient avant de débloquer.',
    bm: 'Mototigi filila kɔdi la siɲɛ caman. Banabaatɔ wele sani i k’a dayɛlɛ.',
    en: 'The courier gave too many wrong codes. Call the patient before releasing it.',
  },
  release: { fr: 'Débloquer la remise', bm: 'Fura dili dayɛlɛ', en: 'Release the handover' },
  released: {
    fr: 'Le livreur peut réessayer le code.',
    bm: 'Mototigi bɛ se ka kɔdi sɛbɛn tugunni.',
    en: 'The courier can try the code again.',
  },

  cancelAndRefund: { fr: 'Annuler et rembourser', bm: 'A dankari ka wari segin', en: 'Cancel and refund' },
  payments: { fr: 'Paiements', bm: 'Saraliw', en: 'Payments' },
  steps: { fr: 'Étapes', bm: 'Minnu kɛra', en: 'Steps' },
} satisfies Messages;

export const complaintsErrorMessages = {
  complaint_closed: {
    fr: 'Cette réclamation a déjà eu sa réponse.',
    bm: 'Nin makasi jaabira kaban.',
    en: 'This complaint has already been answered.',
  },
  too_many_complaints: {
    fr: 'Vous avez déjà {{limit}} réclamations en cours. Attendez une réponse.',
    bm: 'I ka makasi {{limit}} bɛ an bolo kaban. Jaabi makɔnɔ.',
    en: 'You already have {{limit}} open complaints. Wait for a reply.',
  },
  adult_stays_adult: {
    fr: 'Une correction ne peut pas rendre un adulte mineur.',
    bm: 'Latilenni tɛ se ka baliku kɛ denmisɛn ye.',
    en: 'A correction cannot turn an adult into a minor.',
  },
} satisfies Messages<keyof typeof complaintsErrors>;
