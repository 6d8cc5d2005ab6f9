import type { slotsErrors } from '@furasira/contract/routes/slots';
import type { Messages } from '../message';

export const slots = {
  general: { fr: 'Généraliste', bm: 'Bana bɛɛ dɔgɔtɔrɔ', en: 'General practitioner' },
  paediatrics: { fr: 'Pédiatre', bm: 'Denmisɛnw dɔgɔtɔrɔ', en: 'Paediatrician' },
  gynaecology: { fr: 'Gynécologue', bm: 'Musow dɔgɔtɔrɔ', en: 'Gynaecologist' },
  cardiology: { fr: 'Cardiologue', bm: 'Dusukun dɔgɔtɔrɔ', en: 'Cardiologist' },
  dermatology: { fr: 'Dermatologue', bm: 'Wolo dɔgɔtɔrɔ', en: 'Dermatologist' },
  diabetology: { fr: 'Diabétologue', bm: 'Jabɛti dɔgɔtɔrɔ', en: 'Diabetes doctor' },
  ophthalmology: { fr: 'Ophtalmologue', bm: 'Ɲɛ dɔgɔtɔrɔ', en: 'Eye doctor' },
  dentistry: { fr: 'Dentiste', bm: 'Ɲin dɔgɔtɔrɔ', en: 'Dentist' },
  physiotherapy: { fr: 'Kinésithérapie', bm: 'Farikolo lamagali', en: 'Physiotherapy' },
  massage: { fr: 'Massage', bm: 'Farikolo digidigili', en: 'Massage' },
  nutrition: { fr: 'Nutrition', bm: 'Dumuni ladilikan', en: 'Nutrition' },
  home_nursing: { fr: 'Soins infirmiers', bm: 'Furakɛli so kɔnɔ', en: 'Home nursing' },
  midwifery: { fr: 'Sage-femme', bm: 'Jiginnimuso', en: 'Midwife' },

  video: { fr: 'En vidéo', bm: 'Wideyo la', en: 'By video' },
  in_person: { fr: 'Au cabinet', bm: 'Dɔgɔtɔrɔso la', en: 'In person' },
  wellness: { fr: 'Séance', bm: 'Ɲɔgɔnkunbɛn', en: 'Session' },

  night: { fr: 'Nuit', bm: 'Dugutila', en: 'Night' },
  morning: { fr: 'Matin', bm: 'Sɔgɔma', en: 'Morning' },
  afternoon: { fr: 'Après-midi', bm: 'Wula', en: 'Afternoon' },
  evening: { fr: 'Soir', bm: 'Su', en: 'Evening' },
  noneFree: {
    fr: 'Aucun créneau libre pour le moment.',
    bm: 'Waati lankolon tɛ yen sisan.',
    en: 'No free slot for now.',
  },

  doctorName: { fr: 'Dr {{name}}', bm: 'Dɔgɔtɔrɔ {{name}}', en: 'Dr {{name}}' },
  when: { fr: 'Quand ?', bm: 'Tuma jumɛn?', en: 'When?' },
  earliest: { fr: 'Au plus tôt', bm: 'Waati fɔlɔ', en: 'The earliest' },
  yourAppointment: { fr: 'Votre rendez-vous', bm: 'I ka ɲɔgɔnkunbɛn', en: 'Your appointment' },
  hereIsNext: { fr: 'Voici le suivant.', bm: 'Nata filɛ.', en: 'Here is the next one.' },
  book: { fr: 'Réserver à {{time}}', bm: '{{time}} minɛ', en: 'Book {{time}}' },
  proposalSpoken: {
    fr: '{{name}} peut vous recevoir. {{when}}. {{mode}}. Touchez le bouton bleu pour réserver.',
    bm: '{{name}} bɛ se k’i lajɛ. {{when}}. {{mode}}. Digi butɔn bulaman kan ka waati minɛ.',
    en: '{{name}} can see you. {{when}}. {{mode}}. Touch the blue button to book.',
  },

  editorTitle: { fr: 'Mes créneaux', bm: 'N ka waatiw', en: 'My slots' },
  noneTitle: { fr: 'Aucun créneau publié', bm: 'Waati si ma da fɔlɔ', en: 'No slots published' },
  noneText: {
    fr: 'Indiquez vos jours et vos heures une fois : les patients pourront réserver.',
    bm: 'I ka baaradonw n’i ka waatiw fɔ siɲɛ kelen: banabaatɔw bɛna se k’u minɛ.',
    en: 'Give your days and hours once, and patients can book.',
  },
  publishTitle: { fr: 'Publier des créneaux', bm: 'Waatiw da', en: 'Publish slots' },
  publish: {
    fr: ['Publier {{count}} créneau', 'Publier {{count}} créneaux'],
    bm: 'Waati {{count}} da',
    en: ['Publish {{count}} slot', 'Publish {{count}} slots'],
  },
  published: {
    fr: ['{{count}} créneau publié', '{{count}} créneaux publiés'],
    bm: 'Waati {{count}} dara',
    en: ['{{count}} slot published', '{{count}} slots published'],
  },
  alreadyPublished: {
    fr: 'Ces heures sont déjà publiées.',
    bm: 'Nin waatiw dalen don kaban.',
    en: 'These hours are already published.',
  },
  days: { fr: 'Jours', bm: 'Donw', en: 'Days' },
  hours: { fr: 'Heures', bm: 'Waatiw', en: 'Hours' },
  from: { fr: 'De', bm: 'K’a ta', en: 'From' },
  to: { fr: 'À', bm: 'Fo', en: 'To' },
  length: { fr: 'Minutes par créneau', bm: 'Waati kelen miniti hakɛ', en: 'Minutes per slot' },
  modes: { fr: 'Type de consultation', bm: 'Lajɛli suguya', en: 'Kind of consultation' },
  weeks: { fr: 'Nombre de semaines', bm: 'Dɔgɔkun hakɛ', en: 'Number of weeks' },
  patternIncomplete: {
    fr: 'Faites au moins un choix dans chaque partie.',
    bm: 'Fɛn kelen sugandi yɔrɔ bɛɛ la.',
    en: 'Make at least one choice in each section.',
  },
  booked: { fr: 'Réservé', bm: 'A minɛna', en: 'Booked' },
  remove: { fr: 'Retirer {{time}}', bm: '{{time}} bɔ', en: 'Remove {{time}}' },
  clearDay: { fr: 'Retirer cette journée', bm: 'Nin don waatiw bɔ', en: 'Remove this day' },
  clearDayText: {
    fr: 'Les créneaux libres sont retirés. Les rendez-vous déjà pris restent.',
    bm: 'Waati lankolonw bɛ bɔ. Ɲɔgɔnkunbɛn minɛnenw bɛ to yen.',
    en: 'The free slots are removed. Bookings already made stay.',
  },
  practice: { fr: 'Ma fiche', bm: 'N ka kunnafoniw', en: 'My profile' },
  specialty: { fr: 'Spécialité', bm: 'Baara suguya', en: 'Specialty' },
  place: { fr: 'Où vous recevez', bm: 'I ka baarakɛyɔrɔ', en: 'Where you see people' },
  placeHint: {
    fr: 'Le nom du lieu et son quartier.',
    bm: 'Yɔrɔ tɔgɔ n’a kin.',
    en: 'The name of the place, and its district.',
  },
  placeMissing: {
    fr: 'Écrivez le lieu et son quartier.',
    bm: 'Yɔrɔ n’a kin sɛbɛn.',
    en: 'Type the place and its district.',
  },
  homeVisits: { fr: 'Je me déplace à domicile', bm: 'N bɛ taa mɔgɔw ka so', en: 'I make home visits' },
} satisfies Messages;

export const slotsErrorMessages = {
  slot_taken: { fr: 'Ce créneau vient d’être pris.', bm: 'Nin waati minɛna sisan.', en: 'Slot just taken.' },
  period_too_short: {
    fr: 'Chaque plage doit durer au moins {{minutes}} minutes.',
    bm: 'Waati kelen-kelen ka kan ka se miniti {{minutes}} ma.',
    en: 'Each period must last at least {{minutes}} minutes.',
  },
} satisfies Messages<keyof typeof slotsErrors>;
