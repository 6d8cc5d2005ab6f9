import type { catalogueErrors } from '@furasira/contract/routes/catalogue';
import type { Messages } from '../message';

export const catalogue = {
  form_tablet: { fr: 'Comprimé', bm: 'Furakisɛ', en: 'Tablet' },
  form_capsule: { fr: 'Gélule', bm: 'Pilili', en: 'Capsule' },
  form_effervescent: { fr: 'Comprimé effervescent', bm: 'Furakisɛ yeelenta', en: 'Effervescent tablet' },
  form_slow_release: { fr: 'Libération prolongée', bm: 'Furakisɛ mɛɛnta', en: 'Slow release' },
  form_syrup: { fr: 'Sirop', bm: 'Siro', en: 'Syrup' },
  form_suspension: { fr: 'Suspension buvable', bm: 'Furaji minta', en: 'Oral liquid' },
  form_sachet: { fr: 'Sachet', bm: 'Furamugu', en: 'Sachet' },
  form_drops: { fr: 'Gouttes', bm: 'Furaji tonita', en: 'Drops' },
  form_eye_drops: { fr: 'Collyre', bm: 'Ɲɛfura', en: 'Eye drops' },
  form_cream: { fr: 'Crème', bm: 'Fura muta', en: 'Cream' },
  form_ointment: { fr: 'Pommade', bm: 'Furatulu', en: 'Ointment' },
  form_gel: { fr: 'Gel', bm: 'Fura muta jima', en: 'Gel' },
  form_lotion: { fr: 'Lotion', bm: 'Furaji muta', en: 'Lotion' },
  form_spray: { fr: 'Spray', bm: 'Fura fiyɛta', en: 'Spray' },
  form_inhaler: { fr: 'Inhalateur', bm: 'Ninakilifura', en: 'Inhaler' },
  form_suppository: { fr: 'Suppositoire', bm: 'Kɔfɛfura', en: 'Suppository' },
  form_pessary: { fr: 'Ovule', bm: 'Musoyafura', en: 'Pessary' },
  form_injection: { fr: 'Injectable', bm: 'Pikiri', en: 'Injection' },
  form_device: { fr: 'Matériel', bm: 'Minɛn', en: 'Supplies' },
  form_other: { fr: 'Autre forme', bm: 'Suguya wɛrɛ', en: 'Other form' },

  family_pain: { fr: 'Douleur et fièvre', bm: 'Dimi ni farigan', en: 'Pain and fever' },
  family_malaria: { fr: 'Paludisme', bm: 'Sumaya', en: 'Malaria' },
  family_infections: { fr: 'Infections', bm: 'Banakisɛw', en: 'Infections' },
  family_digestion: { fr: 'Ventre', bm: 'Kɔnɔdimi', en: 'Stomach' },
  family_breathing: { fr: 'Toux et rhume', bm: 'Sɔgɔsɔgɔ ni mura', en: 'Cough and cold' },
  family_allergy: { fr: 'Allergies', bm: 'Fariŋɛɲɛ', en: 'Allergies' },
  family_vitamins: { fr: 'Vitamines et fer', bm: 'Witaminiw', en: 'Vitamins and iron' },
  family_skin: { fr: 'Peau', bm: 'Wolo', en: 'Skin' },
  family_eyes: { fr: 'Yeux et oreilles', bm: 'Ɲɛ ni tulo', en: 'Eyes and ears' },
  family_heart: { fr: 'Cœur et tension', bm: 'Dusukun ni tansiyɔn', en: 'Heart and pressure' },
  family_diabetes: { fr: 'Diabète et hormones', bm: 'Jabɛti', en: 'Diabetes, hormones' },
  family_women: { fr: 'Santé de la femme', bm: 'Musow ka kɛnɛya', en: 'Women’s health' },
  family_nerves: { fr: 'Nerfs et sommeil', bm: 'Hakili ni sunɔgɔ', en: 'Nerves and sleep' },
  family_supplies: { fr: 'Matériel de soin', bm: 'Furakɛli minɛnw', en: 'Care supplies' },
  family_other: { fr: 'Autres', bm: 'Fura wɛrɛw', en: 'Others' },

  medicine: { fr: 'Médicament', bm: 'Fura', en: 'Medicine' },
  dose: { fr: 'Dosage', bm: 'Fura barika', en: 'Strength' },
  doseExample: { fr: 'Par exemple 500 mg', bm: 'Misali: 500 mg', en: 'For example 500 mg' },
  quantity: { fr: 'Quantité', bm: 'Hakɛ', en: 'Quantity' },
  addLine: { fr: 'Ajouter un médicament', bm: 'Fura dɔ fara a kan', en: 'Add a medicine' },
  editLine: { fr: 'Modifier le médicament', bm: 'Fura yɛlɛma', en: 'Edit the medicine' },
  nameMissing: {
    fr: 'Écrivez le nom du médicament.',
    bm: 'Fura tɔgɔ sɛbɛn.',
    en: 'Type the medicine’s name.',
  },
  lineSpoken: {
    fr: 'Écrivez le nom du médicament, son dosage et la quantité, puis enregistrez.',
    bm: 'Fura tɔgɔ, a barika ani a hakɛ sɛbɛn, o kɔ i k’a mara.',
    en: 'Type the medicine’s name, its strength and the quantity, then save.',
  },
} satisfies Messages;

export const catalogueErrorMessages = {
  sheet_changed: {
    fr: 'Quelqu’un vient de modifier cette fiche. Relisez-la.',
    bm: 'Mɔgɔ wɛrɛ ye nin kunnafoni yɛlɛma sisan. A kalan tugunni.',
    en: 'Someone has just changed this sheet. Read it again.',
  },
} satisfies Messages<keyof typeof catalogueErrors>;
