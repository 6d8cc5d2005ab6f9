import type { meErrors } from '@furasira/contract/routes/me';
import type { Messages } from '../message';

export const account = {
  spoken: {
    fr: 'Votre compte. Choisissez la langue et le mode images en haut. Pour vous déconnecter, descendez tout en bas.',
    bm: 'I ka konti. Kan ni jaw sugandi sanfɛ. N’i b’a fɛ ka bɔ, jigin fo duguma.',
    en: 'Your account. Choose the language and picture mode at the top. To sign out, go to the very bottom.',
  },
  role_pharmacy: { fr: 'Pharmacie', bm: 'Faramasi', en: 'Pharmacy' },
  role_doctor: { fr: 'Médecin', bm: 'Dɔgɔtɔrɔ', en: 'Doctor' },
  role_courier: { fr: 'Livreur', bm: 'Mototigi', en: 'Courier' },
  role_reviewer: { fr: 'Relecture', bm: 'Sɛgɛsɛgɛli', en: 'Reviewer' },
  role_support: { fr: 'Support', bm: 'Dɛmɛbaga', en: 'Support' },
  role_provider: { fr: 'Bien-être', bm: 'Ladonni', en: 'Wellness' },
  editName: { fr: 'Modifier mon nom', bm: 'N tɔgɔ yɛlɛma', en: 'Change my name' },
  spokenName: {
    fr: 'Corrigez votre nom, puis touchez le bouton bleu.',
    bm: 'I tɔgɔ latilen, ka digi butɔn bulaman kan.',
    en: 'Correct your name, then touch the blue button.',
  },
  mine: { fr: 'Mon espace', bm: 'N ka kow', en: 'My things' },
  subscription: { fr: 'Abonnement', bm: 'Kalosara', en: 'Subscription' },
  tierUntil: {
    fr: '{{tier}}, jusqu’au {{date}}',
    bm: '{{tier}}, fo {{date}}',
    en: '{{tier}}, until {{date}}',
  },
  noTier: { fr: 'Utilisation gratuite', bm: 'Gansan', en: 'Free use' },
  about: { fr: 'À propos', bm: 'Furasira kunnafoni', en: 'About' },

  leaveTitle: {
    fr: 'Quitter sans enregistrer ?',
    bm: 'Ka bɔ k’a sɔrɔ a ma mara wa?',
    en: 'Leave without saving?',
  },
  leaveText: {
    fr: 'Ce que vous avez écrit sera perdu.',
    bm: 'I ye min sɛbɛn, o bɛ tunun.',
    en: 'What you typed will be lost.',
  },
  leave: { fr: 'Quitter', bm: 'Ka bɔ', en: 'Leave' },

  signOutTitle: { fr: 'Se déconnecter ?', bm: 'I b’a fɛ ka bɔ wa?', en: 'Sign out?' },
  signOutText: {
    fr: 'Rien de votre compte ne restera sur ce téléphone. Vous le retrouverez en vous reconnectant.',
    bm: 'I ka fɛn si tɛ to nin telefɔni na. N’i donna tugunni, i b’i ka konti sɔrɔ.',
    en: 'Nothing of your account will stay on this phone. Sign in again to get it back.',
  },
  everywhere: {
    fr: 'Déconnecter tous les téléphones',
    bm: 'Ka bɔ telefɔni bɛɛ la',
    en: 'Sign out everywhere',
  },
  everywhereTitle: {
    fr: 'Déconnecter tous les téléphones ?',
    bm: 'Ka bɔ telefɔni bɛɛ la wa?',
    en: 'Sign out everywhere?',
  },
  everywhereText: {
    fr: 'Utile si un téléphone est perdu ou prêté. Celui-ci sera déconnecté aussi.',
    bm: 'Ni telefɔni dɔ tununna walima n’i y’a singa. I bɛ bɔ nin fana na.',
    en: 'Useful if a phone is lost or lent. This one is signed out too.',
  },

  delete: { fr: 'Supprimer le compte', bm: 'Konti jɔsi', en: 'Delete the account' },
  goes: { fr: 'Ce qui sera effacé', bm: 'Minnu bɛ jɔsi', en: 'What will be erased' },
  goesAccount: { fr: 'Votre compte', bm: 'I ka konti', en: 'Your account' },
  goesAccountText: {
    fr: 'Nom, numéro, adresses, messages, rendez-vous et abonnement.',
    bm: 'Tɔgɔ, nimɔrɔ, sigiyɔrɔw, batakiw, ɲɔgɔnkunbɛnw ani kalosara.',
    en: 'Name, number, addresses, messages, appointments and subscription.',
  },
  goesStaffText: {
    fr: 'Votre nom, votre numéro et votre accès professionnel.',
    bm: 'I tɔgɔ, i ka nimɔrɔ ani i ka baara yamaruya.',
    en: 'Your name, your number and your staff access.',
  },
  ownRecord: { fr: 'Votre carnet', bm: 'I ka kɛnɛya sɛbɛn', en: 'Your record' },
  goesRecordText: {
    fr: 'Ordonnances, examens, vaccins et leurs photos.',
    bm: 'Furasansɛbɛnw, sɛgɛsɛgɛliw, bolociw ani u fotow.',
    en: 'Prescriptions, reports, vaccines and their photos.',
  },
  recordOf: { fr: 'Carnet : {{name}}', bm: '{{name}} ka kɛnɛya sɛbɛn', en: 'The record of {{name}}' },
  goesDependantText: {
    fr: 'Pour le garder, donnez-lui d’abord son propre accès dans Famille.',
    bm: 'Walasa a ka to, a yɛrɛ ka konti di a ma fɔlɔ, Denbaya kɔnɔ.',
    en: 'To keep it, first give them their own sign-in under Family.',
  },
  stays: { fr: 'Ce qui reste', bm: 'Minnu bɛ to', en: 'What stays' },
  staysWithGuardian: {
    fr: 'Votre parent le garde pour vous.',
    bm: 'I bangebaa b’a mara i ye.',
    en: 'Your parent keeps it for you.',
  },
  staysAmounts: { fr: 'Les montants payés', bm: 'Wari saralenw', en: 'The amounts paid' },
  staysAmountsText: {
    fr: 'Pour la comptabilité, sans nom, adresse ni médicament.',
    bm: 'Jatebɔ kama. Tɔgɔ, sigiyɔrɔ ani fura t’u la.',
    en: 'For the books, with no name, address or medicine.',
  },
  deleteTitle: { fr: 'Supprimer votre compte ?', bm: 'K’i ka konti jɔsi wa?', en: 'Delete your account?' },
  deleteText: {
    fr: 'Votre compte sera effacé. On ne pourra pas revenir en arrière.',
    bm: 'I ka konti bɛ jɔsi. Kɔsegin t’a la.',
    en: 'Your account will be erased. This cannot be undone.',
  },
  deleteFamilyText: {
    fr: 'Votre compte sera effacé, avec ces carnets : {{names}}. On ne pourra pas revenir en arrière.',
    bm: 'I ka konti bɛ jɔsi, ani ninnu ka kɛnɛya sɛbɛn: {{names}}. Kɔsegin t’a la.',
    en: 'Your account will be erased, with these records: {{names}}. This cannot be undone.',
  },
  deleteForGood: { fr: 'Oui, tout effacer', bm: 'Ɔwɔ, a bɛɛ jɔsi', en: 'Yes, erase it all' },
  deleted: { fr: 'Votre compte est supprimé.', bm: 'I ka konti jɔsira.', en: 'Your account is deleted.' },

  privacy: { fr: 'Vie privée', bm: 'Gundo marali', en: 'Privacy' },
  privacyTitle: {
    fr: 'Votre santé vous appartient',
    bm: 'I ka kɛnɛya ye i ka gundo ye',
    en: 'Your health is your own',
  },
  privacyText: {
    fr: 'Voici qui voit quoi.',
    bm: 'Mɔgɔ min bɛ min ye, o filɛ.',
    en: 'Here is who sees what.',
  },
  privacy_record: { fr: 'Votre carnet', bm: 'I ka kɛnɛya sɛbɛn', en: 'Your record' },
  privacy_record_text: {
    fr: 'Dans Furasira, il ne s’ouvre que pour vous. Un parent voit celui de son enfant jusqu’à ses 18 ans.',
    bm: 'Furasira kɔnɔ, a bɛ dayɛlɛ i kelen de ye. Bangebaa b’a den ta ye fo a ka san 18 sɔrɔ.',
    en: 'In Furasira it opens only to you. A parent sees their child’s until they turn 18.',
  },
  privacy_photo: {
    fr: 'Vos photos d’ordonnance',
    bm: 'I ka furasansɛbɛn fotow',
    en: 'Your prescription photos',
  },
  privacy_photo_text: {
    fr: 'Sans votre accord, Furasira ne les lit pas et ne les range pas dans le carnet.',
    bm: 'N’i ma sɔn, Furasira t’u kalan, a t’u mara kɛnɛya sɛbɛn kɔnɔ.',
    en: 'Without your consent, Furasira neither reads them nor files them in the record.',
  },
  privacy_pharmacy: { fr: 'Les pharmacies', bm: 'Faramasiw', en: 'Pharmacies' },
  privacy_pharmacy_text: {
    fr: 'Pour un devis, elles voient l’ordonnance, l’âge et le quartier. Seule celle que vous payez a votre nom et votre numéro.',
    bm: 'Walasa ka sɔngɔ di, u bɛ furasansɛbɛn, si ani kin ye. I bɛ min sara, o dɔrɔn b’i tɔgɔ n’i ka nimɔrɔ sɔrɔ.',
    en: 'To quote, they see the prescription, age and district. Only the one you pay gets your name and number.',
  },
  privacy_doctor: { fr: 'Le médecin', bm: 'Dɔgɔtɔrɔ', en: 'The doctor' },
  privacy_doctor_text: {
    fr: 'Il voit votre nom, votre âge et ce que vous lui dites. Jamais le carnet.',
    bm: 'A b’i tɔgɔ, i si ani i ka kuma ye. A tɛ kɛnɛya sɛbɛn ye abada.',
    en: 'They see your name, your age and what you tell them. Never the record.',
  },
  privacy_courier: { fr: 'Le livreur', bm: 'Mototigi', en: 'The courier' },
  privacy_courier_text: {
    fr: 'Il voit l’adresse et le numéro à appeler. Jamais les médicaments.',
    bm: 'A bɛ sigiyɔrɔ ni telefɔni nimɔrɔ ye. A tɛ furaw ye abada.',
    en: 'They see the address and the number to call. Never the medicines.',
  },
  privacy_support: { fr: 'Le support', bm: 'Dɛmɛbagaw', en: 'Support' },
  privacy_support_text: {
    fr: 'Il voit vos réclamations, les noms et dates de naissance de la famille, les étapes et les paiements. Jamais le carnet.',
    bm: 'U b’i ka makasiw, denbaya tɔgɔw n’u bangedonw, sanni cogoya ani saraliw ye. U tɛ kɛnɛya sɛbɛn ye abada.',
    en: 'They see your complaints, the family’s names and birth dates, and an order’s steps and payments. Never the record.',
  },
  privacy_phone: { fr: 'Ce téléphone', bm: 'Nin telefɔni', en: 'This phone' },
  privacy_phone_text: {
    fr: 'Le carnet est sur notre serveur, et chiffré ici pour être lu sans réseau. Se déconnecter l’efface du téléphone.',
    bm: 'Kɛnɛya sɛbɛn bɛ an fɛ, a dogolen bɛ yan fana ka kalan ni rezo tɛ. N’i bɔra, a bɛ jɔsi telefɔni na.',
    en: 'The record is on our server, and encrypted here to be read offline. Signing out erases it from the phone.',
  },
  privacy_deletion: { fr: 'Partir', bm: 'Ka taa', en: 'Leaving' },
  privacy_deletion_text: {
    fr: 'Supprimer le compte efface vos données de santé. Seuls les montants restent, sans votre nom.',
    bm: 'Konti jɔsili b’i ka kɛnɛya kunnafoniw jɔsi. Wari hakɛw dɔrɔn bɛ to, i tɔgɔ t’u la.',
    en: 'Deleting the account erases your health data. Only amounts remain, without your name.',
  },

  credits: { fr: 'Remerciements', bm: 'Foliw', en: 'Credits' },
  creditsText: {
    fr: 'Merci à celles et ceux qui partagent leur travail.',
    bm: 'An bɛ mɔgɔw fo minnu y’u ka baara di bɛɛ ma.',
    en: 'Thanks to those who share their work.',
  },
  modelWritten: {
    fr: 'Le bambara et les textes sur les médicaments ont été écrits par une intelligence artificielle. Aucun locuteur n’a relu le bambara.',
    bm: 'Masin de ye bamanankan ni furaw kunnafoniw sɛbɛn. Bamanankanfɔla si m’a sɛgɛsɛgɛ fɔlɔ.',
    en: 'The Bambara and the medicine texts were written by an AI model. No speaker has checked the Bambara.',
  },
  credit_map: { fr: 'Carte', bm: 'Dugu ja', en: 'Map' },
  credit_places: { fr: 'Quartiers et villes', bm: 'Kinw ni duguw', en: 'Districts and towns' },
  credit_vaccines: { fr: 'Calendrier vaccinal', bm: 'Boloci waatiw', en: 'Vaccine schedule' },
  credit_holidays: { fr: 'Jours fériés', bm: 'Selidonw', en: 'Public holidays' },
  credit_bambara: { fr: 'Mots en bambara', bm: 'Bamanankan daɲɛw', en: 'Bambara words' },
  credit_reading: { fr: 'Lecture des ordonnances', bm: 'Furasansɛbɛn kalanni', en: 'Reading prescriptions' },
  credit_type: { fr: 'Lettres et icônes', bm: 'Sigidenw ni jaw', en: 'Type and icons' },
} satisfies Messages;

export const accountErrorMessages = {
  birth_date_invalid: {
    fr: 'Cette date de naissance n’est pas possible.',
    bm: 'Nin bangedon tɛ se ka kɛ.',
    en: 'That date of birth is not possible.',
  },
  birth_date_fixed: {
    fr: 'Seul le support peut corriger une date de naissance.',
    bm: 'Dɛmɛbagaw dɔrɔn de bɛ se ka bangedon yɛlɛma.',
    en: 'Only support can correct a date of birth.',
  },
  open_orders: {
    fr: 'Une commande ou un remboursement est en cours. Attendez sa fin, ou annulez la commande.',
    bm: 'Sanni dɔ walima wari seginni dɔ ma ban fɔlɔ. A makɔnɔ, walima ka sanni dankari.',
    en: 'An order or a refund is under way. Wait for it to finish, or cancel the order.',
  },
  open_bookings: {
    fr: 'Des patients ont rendez-vous avec vous. Terminez ou annulez ces rendez-vous d’abord.',
    bm: 'Ɲɔgɔnkunbɛn b’i ni banabaatɔw cɛ. U ban walima k’u dankari fɔlɔ.',
    en: 'Patients have appointments with you. Finish or cancel those first.',
  },
} satisfies Messages<keyof typeof meErrors>;
