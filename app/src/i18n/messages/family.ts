import type { familyErrors } from '@furasira/contract/routes/family';
import type { Messages } from '../message';

export const family = {
  title: { fr: 'Famille', bm: 'Denbaya', en: 'Family' },
  for: { fr: 'Pour : {{name}}', bm: '{{name}} ta don', en: 'For: {{name}}' },
  forWhom: { fr: 'C’est pour qui ?', bm: 'Jɔn ta don?', en: 'Who is it for?' },
  spokenForWhom: {
    fr: 'Touchez la personne pour qui vous commandez ou prenez rendez-vous.',
    bm: 'I bɛ fura walima dɔgɔtɔrɔ ɲini mɔgɔ min ye, digi o kan.',
    en: 'Touch the person you are ordering or booking for.',
  },
  manage: { fr: 'Gérer ma famille', bm: 'N ka denbaya labɛn', en: 'Manage my family' },
  months: { fr: '{{count}} mois', bm: 'kalo {{count}}', en: ['{{count}} month', '{{count}} months'] },
  relation: { fr: 'Lien de parenté', bm: 'A ye i ka mun ye?', en: 'Relation' },
  relation_self: { fr: 'Moi', bm: 'Ne yɛrɛ', en: 'Me' },
  relation_child: { fr: 'Enfant', bm: 'Den', en: 'Child' },
  relation_parent: { fr: 'Parent', bm: 'Bangebaa', en: 'Parent' },
  relation_spouse: { fr: 'Conjoint', bm: 'Furuɲɔgɔn', en: 'Spouse' },
  relation_other: { fr: 'Proche', bm: 'Somɔgɔ', en: 'Relative' },

  heroTitle: { fr: 'Prenez soin des vôtres', bm: 'I janto i ka mɔgɔw la', en: 'Look after your family' },
  heroText: {
    fr: 'Commandez et prenez rendez-vous pour eux.',
    bm: 'Fura ni dɔgɔtɔrɔ ɲini u ye.',
    en: 'Order and book for them.',
  },
  relatives: { fr: 'Mes proches', bm: 'N somɔgɔw', en: 'My relatives' },
  spokenFamily: {
    fr: 'Touchez un proche pour voir ce que vous pouvez faire pour lui. Le bouton bleu ajoute quelqu’un.',
    bm: 'Digi i somɔgɔ dɔ kan, k’a lajɛ i bɛ se ka min kɛ a ye. Butɔn bulaman bɛ mɔgɔ fara u kan.',
    en: 'Touch a relative to see what you can do for them. The blue button adds someone.',
  },
  minorTitle: { fr: 'Votre famille', bm: 'I ka denbaya', en: 'Your family' },
  minorText: {
    fr: 'Un parent peut vous ajouter à sa famille, puis vous donner un code.',
    bm: 'I bangebaa bɛ se k’i fara a ka denbaya kan, ka kɔdi di i ma.',
    en: 'A parent can add you to their family, then give you a code.',
  },
  lookedAfterBy: {
    fr: '{{name}} veille sur votre santé.',
    bm: '{{name}} b’a janto i ka kɛnɛya la.',
    en: '{{name}} looks after your health.',
  },
  add: { fr: 'Ajouter un proche', bm: 'Somɔgɔ kura', en: 'Add a relative' },
  spokenAdd: {
    fr: 'Écrivez son nom et sa date de naissance, puis touchez le bouton bleu.',
    bm: 'A tɔgɔ n’a bangedon sɛbɛn, ka digi butɔn bulaman kan.',
    en: 'Type their name and date of birth, then touch the blue button.',
  },
  spokenEdit: {
    fr: 'Corrigez le nom ou le lien, puis touchez le bouton bleu.',
    bm: 'Tɔgɔ walima badenya latilen, ka digi butɔn bulaman kan.',
    en: 'Correct the name or the relation, then touch the blue button.',
  },
  dateIsFinal: {
    fr: 'Vérifiez la date : ensuite, seul le support peut la corriger.',
    bm: 'Bangedon sɛgɛsɛgɛ: o kɔ, dɛmɛbagaw dɔrɔn de bɛ se k’a yɛlɛma.',
    en: 'Check the date: afterwards only support can correct it.',
  },
  active: { fr: 'Patient choisi', bm: 'Sugandilen', en: 'Chosen patient' },
  ownSignIn: { fr: 'Possède son propre accès', bm: 'A ka konti b’a bolo', en: 'Has their own sign-in' },
  comingOfAge: {
    fr: '{{name}} aura 18 ans le {{date}}. Son carnet vous sera alors fermé.',
    bm: '{{name}} bɛ san 18 sɔrɔ {{date}}. O kɔ, i tɛ se k’a ka kɛnɛya sɛbɛn lajɛ.',
    en: '{{name}} turns 18 on {{date}}. Their record will then close to you.',
  },
  giveSignInFirst: {
    fr: 'Donnez-lui son propre accès pour que son carnet lui reste.',
    bm: 'A yɛrɛ ka konti di a ma, walasa a ka sɛbɛn ka to a bolo.',
    en: 'Give them their own sign-in, so that they keep it.',
  },

  actFor: { fr: 'Choisir comme patient', bm: 'A sugandi ka furakɛ', en: 'Choose as the patient' },
  nowActive: {
    fr: 'Vos commandes et rendez-vous sont pour {{name}}.',
    bm: 'Sisan, sanniw ni ɲɔgɔnkunbɛnw ye {{name}} ta ye.',
    en: 'Orders and appointments are now for {{name}}.',
  },
  spokenRelative: {
    fr: '{{name}}. Touchez le bouton bleu pour commander ou prendre rendez-vous en son nom.',
    bm: '{{name}}. Digi butɔn bulaman kan, ka fura walima dɔgɔtɔrɔ ɲini a ye.',
    en: '{{name}}. Touch the blue button to order or book for them.',
  },
  bornOn: { fr: 'Naissance : {{date}}', bm: 'Bangedon: {{date}}', en: 'Born {{date}}' },
  openRecord: { fr: 'Ouvrir son carnet', bm: 'A ka kɛnɛya sɛbɛn dayɛlɛ', en: 'Open their record' },
  recordUntil: {
    fr: 'Jusqu’à ses 18 ans, le {{date}}',
    bm: 'Fo a ka san 18 sɔrɔ, {{date}}',
    en: 'Until they turn 18, on {{date}}',
  },
  giveSignIn: {
    fr: 'Lui donner son propre accès',
    bm: 'A yɛrɛ ka konti di a ma',
    en: 'Give them their own sign-in',
  },
  giveSignInHint: {
    fr: 'Avec son téléphone ou son e-mail.',
    bm: 'N’a ka telefɔni walima a ka e-mail ye.',
    en: 'With their own phone or e-mail.',
  },
  signInOfMinor: {
    fr: 'Avec ce code, {{name}} ouvre son carnet sur son propre compte. Vous le voyez aussi, jusqu’à ses 18 ans.',
    bm: 'Ni nin kɔdi ye, {{name}} b’a ka kɛnɛya sɛbɛn dayɛlɛ a yɛrɛ ka konti la. I fana b’a ye, fo a ka san 18 sɔrɔ.',
    en: 'With this code, {{name}} opens their record from their own account. You see it too, until they turn 18.',
  },
  signInOfAdult: {
    fr: 'Avec ce code, {{name}} ouvre son carnet sur son propre compte. Vous pourrez toujours commander en son nom.',
    bm: 'Ni nin kɔdi ye, {{name}} b’a ka kɛnɛya sɛbɛn dayɛlɛ a yɛrɛ ka konti la. I bɛ se ka fura ɲini a ye hali bi.',
    en: 'With this code, {{name}} opens their record from their own account. You can still order for them.',
  },
  remove: { fr: 'Retirer de la famille', bm: 'A bɔ denbaya la', en: 'Remove from the family' },
  removeTitle: { fr: 'Retirer {{name}} ?', bm: 'Ka {{name}} bɔ wa?', en: 'Remove {{name}}?' },
  removeText: {
    fr: 'Son carnet sera effacé pour toujours. Pour le garder, donnez-lui d’abord son propre accès.',
    bm: 'A ka kɛnɛya sɛbɛn bɛ jɔsi pewu. Walasa a ka to, a yɛrɛ ka konti di a ma fɔlɔ.',
    en: 'Their record will be erased for good. To keep it, give them their own sign-in first.',
  },
  endLink: { fr: 'Mettre fin au lien', bm: 'Jɛɲɔgɔnya tigɛ', en: 'End the link' },
  endLinkTitle: {
    fr: 'Mettre fin au lien avec {{name}} ?',
    bm: 'K’i ni {{name}} ka jɛɲɔgɔnya tigɛ wa?',
    en: 'End the link with {{name}}?',
  },
  endLinkText: {
    fr: 'Chacun garde son compte et son carnet. Plus personne ne commande pour l’autre.',
    bm: 'Bɛɛ b’i ka konti n’i ka kɛnɛya sɛbɛn mara. Mɔgɔ tɛ fura ɲini tɔ kelen ye tugun.',
    en: 'Each keeps their account and record. Nobody orders for the other any more.',
  },
  linkedTo: { fr: 'Je suis dans la famille de', bm: 'N bɛ nin ka denbaya la', en: 'I am in the family of' },
  holderOfAdult: {
    fr: 'Peut commander pour vous, sans voir votre carnet.',
    bm: 'A bɛ se ka fura ɲini i ye, nka a t’i ka kɛnɛya sɛbɛn ye.',
    en: 'Can order for you, without seeing your record.',
  },
  holderOfMinor: {
    fr: 'Commande pour vous et voit votre carnet jusqu’à vos 18 ans.',
    bm: 'A bɛ fura ɲini i ye, k’i ka kɛnɛya sɛbɛn ye fo i ka san 18 sɔrɔ.',
    en: 'Orders for you and sees your record until you turn 18.',
  },

  invitations: { fr: 'Invitations', bm: 'Weleliw', en: 'Invitations' },
  inviteAdult: { fr: 'Inviter un adulte', bm: 'Baliku dɔ wele', en: 'Invite an adult' },
  inviteAdultHint: {
    fr: 'Pour un proche qui a déjà son compte.',
    bm: 'Somɔgɔ min ka konti b’a bolo kaban.',
    en: 'For a relative who already has an account.',
  },
  inviteAdultTerms: {
    fr: 'Si votre proche accepte, vous pourrez commander et prendre rendez-vous en son nom. Son carnet reste privé.',
    bm: 'N’i somɔgɔ sɔnna, i bɛ se ka fura ni dɔgɔtɔrɔ ɲini a ye. A ka kɛnɛya sɛbɛn bɛ to gundo la.',
    en: 'If your relative agrees, you can order and book for them. Their record stays private.',
  },
  makeCode: { fr: 'Obtenir un code', bm: 'Kɔdi sɔrɔ', en: 'Get a code' },
  spokenMakeCode: {
    fr: 'Touchez le bouton bleu pour obtenir un code.',
    bm: 'Digi butɔn bulaman kan ka kɔdi sɔrɔ.',
    en: 'Touch the blue button to get a code.',
  },
  code: { fr: 'Code d’invitation', bm: 'Weleli kɔdi', en: 'Invite code' },
  codeHowTo: {
    fr: 'Sur son téléphone, votre proche se connecte à Furasira, touche « J’ai un code d’invitation » et écrit ce code.',
    bm: 'I somɔgɔ bɛ don Furasira la a ka telefɔni na, ka digi « Weleli kɔdi bɛ n bolo » kan, ka nin kɔdi sɛbɛn.',
    en: 'On their phone, your relative signs in to Furasira, touches “I have an invite code” and types this code.',
  },
  codeLasts: {
    fr: 'Une seule fois, pendant 24 h',
    bm: 'Siɲɛ kelen, lɛrɛ 24 kɔnɔ',
    en: 'Works once, for 24 h',
  },
  share: { fr: 'Envoyer le code', bm: 'Kɔdi ci', en: 'Send the code' },
  shareText: {
    fr: 'Rejoins ma famille sur Furasira avec ce code, valable un jour : {{code}}',
    bm: 'Don n ka denbaya la Furasira kan ni nin kɔdi ye, tile kelen kɔnɔ: {{code}}',
    en: 'Join my family on Furasira with this code, good for one day: {{code}}',
  },
  haveCode: { fr: 'J’ai un code d’invitation', bm: 'Weleli kɔdi bɛ n bolo', en: 'I have an invite code' },
  haveCodeHint: {
    fr: 'Pour rejoindre la famille d’un proche.',
    bm: 'Ka don somɔgɔ dɔ ka denbaya la.',
    en: 'To join a relative’s family.',
  },
  joinTitle: { fr: 'Rejoindre une famille', bm: 'Ka don denbaya dɔ la', en: 'Join a family' },
  spokenJoin: {
    fr: 'Écrivez les dix chiffres que votre proche vous a donnés, puis touchez le bouton bleu.',
    bm: 'I somɔgɔ ye jateden tan minnu di i ma, u sɛbɛn, ka digi butɔn bulaman kan.',
    en: 'Type the ten digits that your relative gave you, then touch the blue button.',
  },
  codeLength: {
    fr: 'Le code a {{length}} chiffres.',
    bm: 'Kɔdi ye jateden {{length}} ye.',
    en: 'The code has {{length}} digits.',
  },
  joinAsDependant: {
    fr: '{{inviterName}} vous confie le profil « {{profileName}} », avec son carnet. Est-ce bien vous ?',
    bm: '{{inviterName}} bɛ {{profileName}} ka kɛnɛya sɛbɛn di i ma. I yɛrɛ don wa?',
    en: '{{inviterName}} is handing you the profile of {{profileName}}, with its record. Is that you?',
  },
  joinAsAdult: {
    fr: '{{inviterName}} pourra commander et prendre rendez-vous pour vous, sans jamais voir votre carnet.',
    bm: '{{inviterName}} bɛna se ka fura ni dɔgɔtɔrɔ ɲini i ye, nka a t’i ka kɛnɛya sɛbɛn ye abada.',
    en: '{{inviterName}} will be able to order and book for you, and will never see your record.',
  },
  join: { fr: 'Oui, rejoindre la famille', bm: 'Ɔwɔ, ka don denbaya la', en: 'Yes, join the family' },
  joined: {
    fr: 'Vous avez rejoint {{inviterName}}.',
    bm: 'I donna {{inviterName}} ka denbaya la.',
    en: 'You have joined {{inviterName}}.',
  },
} satisfies Messages;

export const familyErrorMessages = {
  adults_only: {
    fr: 'Il faut avoir 18 ans pour cela.',
    bm: 'Fo i ka san 18 sɔrɔ ka nin kɛ.',
    en: 'You must be 18 for this.',
  },
  family_full: {
    fr: 'Une famille compte {{limit}} proches au plus.',
    bm: 'Denbaya tɛ tɛmɛ mɔgɔ {{limit}} kan.',
    en: 'A family holds {{limit}} relatives at most.',
  },
  invite_invalid: {
    fr: 'Ce code est faux, déjà utilisé ou trop ancien. Demandez-en un nouveau.',
    bm: 'Nin kɔdi ma bɛn, walima a waati tɛmɛna. Kura ɲini.',
    en: 'This code is wrong, used or too old. Ask for a new one.',
  },
  invite_own: {
    fr: 'C’est votre propre code. Votre proche doit l’écrire dans son compte.',
    bm: 'Nin ye i yɛrɛ ka kɔdi ye. I somɔgɔ de ka kan k’a sɛbɛn a ka konti la.',
    en: 'This is your own code. Your relative must type it in their account.',
  },
  invite_for_adult: {
    fr: 'Ce code est pour un adulte. Votre parent doit vous ajouter comme enfant, puis vous donner votre propre accès.',
    bm: 'Nin kɔdi ye baliku ta ye. I bangebaa ka kan k’i fara a denw kan, ka sɔrɔ k’i yɛrɛ ka kɔdi di i ma.',
    en: 'This code is for an adult. Your parent must add you as a child, then give you your own sign-in.',
  },
  invite_needs_profile: {
    fr: 'Donnez d’abord votre nom et votre date de naissance, puis écrivez ce code dans Famille.',
    bm: 'I tɔgɔ n’i bangedon sɛbɛn fɔlɔ, ka sɔrɔ ka nin kɔdi sɛbɛn Denbaya kɔnɔ.',
    en: 'Give your name and date of birth first, then type this code under Family.',
  },
  invite_other_person: {
    fr: 'Ce code est pour quelqu’un qui n’a pas votre date de naissance.',
    bm: 'Nin kɔdi tigi bangedon n’i ta tɛ kelen ye.',
    en: 'This code is for someone with a different date of birth.',
  },
  already_linked: {
    fr: 'Vous êtes déjà dans une famille. Il faut d’abord mettre fin à ce lien.',
    bm: 'I bɛ denbaya dɔ la kaban. O jɛɲɔgɔnya ka kan ka tigɛ fɔlɔ.',
    en: 'You are already in a family. That link must end first.',
  },
} satisfies Messages<keyof typeof familyErrors>;
