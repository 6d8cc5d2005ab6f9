import type { Messages } from '../message';

export const home = {
  morning: { fr: 'Bonjour', bm: 'I ni sɔgɔma', en: 'Good morning' },
  midday: { fr: 'Bonjour', bm: 'I ni tile', en: 'Hello' },
  afternoon: { fr: 'Bonsoir', bm: 'I ni wula', en: 'Good afternoon' },
  evening: { fr: 'Bonsoir', bm: 'I ni su', en: 'Good evening' },
  actingFor: { fr: 'Pour', bm: 'Nin ta', en: 'For' },
  choosePatient: {
    fr: 'Changer de personne : {{name}}',
    bm: 'Mɔgɔ wɛrɛ sugandi: {{name}}',
    en: 'Change person: {{name}}',
  },
  place: { fr: 'Mon quartier', bm: 'N ka kin', en: 'My district' },
  changePlace: {
    fr: 'Changer de quartier : {{name}}',
    bm: 'Kin yɛlɛma: {{name}}',
    en: 'Change district: {{name}}',
  },
  search: { fr: 'Médicament, médecin…', bm: 'Fura, dɔgɔtɔrɔ…', en: 'Medicine, doctor…' },
  searchShort: { fr: 'Chercher…', bm: 'A ɲini…', en: 'Search…' },
  speak: { fr: 'Chercher à la voix', bm: 'A ɲini ni kuma ye', en: 'Search by voice' },
  listening: { fr: 'Je vous écoute', bm: 'N b’i lamɛn', en: 'I am listening' },
  sayWhat: {
    fr: 'Dites un médicament, un médecin, ou « quand ».',
    bm: 'Fura tɔgɔ fɔ, dɔgɔtɔrɔ tɔgɔ, walima « tuma jumɛn ».',
    en: 'Say a medicine, a doctor, or “when”.',
  },
  notHeard: {
    fr: 'Je n’ai rien entendu. Réessayez.',
    bm: 'N ma foyi mɛn. A fɔ tugunni.',
    en: 'I did not hear anything. Try again.',
  },

  underWay: { fr: 'En cours', bm: 'Sen na', en: 'Under way' },
  fromPrice: { fr: 'dès {{amount}}', bm: 'k’a ta {{amount}}', en: 'from {{amount}}' },
  completeQuote: {
    fr: 'Complet, livraison comprise',
    bm: 'Furaw bɛɛ, ani laseli',
    en: 'Complete, with delivery',
  },
  partialQuote: {
    fr: 'Incomplet, livraison comprise',
    bm: 'Fura dɔw, ani laseli',
    en: 'Incomplete, with delivery',
  },
  draft: { fr: 'Ordonnance à envoyer', bm: 'Furasansɛbɛn ma ci fɔlɔ', en: 'Prescription to send' },
  draftText: {
    fr: 'Votre photo est gardée. Reprenez où vous en étiez.',
    bm: 'I ka foto maralen don. Taa ɲɛfɛ.',
    en: 'Your photo is kept. Carry on where you left off.',
  },
  invitation: { fr: 'Une ordonnance ?', bm: 'Furasansɛbɛn b’i bolo wa?', en: 'A prescription?' },
  invitationText: {
    fr: 'Prenez-la en photo, comparez les prix, et on vous livre.',
    bm: 'A foto ta, ka sɔngɔw lajɛ. An bɛ furaw lase.',
    en: 'Photograph it, compare prices, and we deliver.',
  },
  spoken: {
    fr: 'Pour une ordonnance, touchez l’appareil photo en bas. Sinon, touchez une image.',
    bm: 'Ni furasansɛbɛn b’i bolo, digi fototalan kan duguma. N’o tɛ, digi ja dɔ kan.',
    en: 'For a prescription, touch the camera below. Otherwise, touch a picture.',
  },
  spokenWithNews: {
    fr: '{{news}}. Touchez le bouton bleu en haut pour continuer.',
    bm: '{{news}}. Digi butɔn bulaman kan sanfɛ, ka taa ɲɛfɛ.',
    en: '{{news}}. Touch the blue button at the top to go on.',
  },

  services: { fr: 'Services', bm: 'Baaraw', en: 'Services' },
  medicines: { fr: 'Médicaments', bm: 'Fura', en: 'Medicines' },
  prescription: { fr: 'Ordonnance', bm: 'Furasansɛbɛn', en: 'Prescription' },
  doctor: { fr: 'Médecin', bm: 'Dɔgɔtɔrɔ', en: 'Doctor' },
  onDuty: { fr: 'De garde', bm: 'Garidi la', en: 'On duty' },
  family: { fr: 'Famille', bm: 'Denbaya', en: 'Family' },
  record: { fr: 'Carnet', bm: 'Kɛnɛya sɛbɛn', en: 'Record' },
  wellness: { fr: 'Bien-être', bm: 'Ladonni', en: 'Wellness' },
  tracking: { fr: 'Suivi', bm: 'Makɔnɔli', en: 'Tracking' },
  medicinesSpoken: {
    fr: 'Chercher et acheter un médicament.',
    bm: 'Ka fura ɲini k’a san.',
    en: 'Find and buy a medicine.',
  },
  prescriptionSpoken: {
    fr: 'Photographier une ordonnance pour en connaître le prix.',
    bm: 'Ka furasansɛbɛn foto ta, k’a sɔngɔ dɔn.',
    en: 'Photograph a prescription to learn its price.',
  },
  doctorSpoken: { fr: 'Voir un médecin.', bm: 'Ka dɔgɔtɔrɔ ye.', en: 'See a doctor.' },
  onDutySpoken: {
    fr: 'Les pharmacies ouvertes la nuit et les jours de fête.',
    bm: 'Garidi faramasiw: u bɛ dayɛlɛ su fɛ ani selidonw na.',
    en: 'Pharmacies open at night and on holidays.',
  },
  familySpoken: {
    fr: 'Vos enfants et vos proches.',
    bm: 'I denw n’i somɔgɔw.',
    en: 'Your children and relatives.',
  },
  recordSpoken: {
    fr: 'Votre carnet de santé et vos vaccins.',
    bm: 'I ka kɛnɛya sɛbɛn ani i ka bolociw.',
    en: 'Your health record and vaccines.',
  },
  wellnessSpoken: {
    fr: 'Massage, soins et visites à la maison.',
    bm: 'Farikolo ladonni ani furakɛli so kɔnɔ.',
    en: 'Massage, care and home visits.',
  },
  trackingSpoken: {
    fr: 'Voir où en sont vos commandes et vos rendez-vous.',
    bm: 'K’a dɔn i ka sanniw n’i ka ɲɔgɔnkunbɛnw bɛ hakɛ min na.',
    en: 'See where your orders and appointments stand.',
  },
} satisfies Messages;
