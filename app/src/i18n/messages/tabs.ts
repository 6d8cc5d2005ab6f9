import type { Messages } from '../message';

export const tabs = {
  home: { fr: 'Accueil', bm: 'So', en: 'Home' },
  tracking: { fr: 'Suivi', bm: 'Makɔnɔli', en: 'Tracking' },
  record: { fr: 'Carnet', bm: 'Sɛbɛn', en: 'Record' },
  account: { fr: 'Compte', bm: 'Ne', en: 'Account' },
  photograph: {
    fr: 'Photographier une ordonnance',
    bm: 'Furasansɛbɛn foto ta',
    en: 'Photograph a prescription',
  },
  scan: { fr: 'Scanner un code', bm: 'Kɔdi kalan', en: 'Scan a code' },
  quotes: { fr: 'Devis', bm: 'Sɔngɔw', en: 'Quotes' },
  orders: { fr: 'Ventes', bm: 'Feerew', en: 'Orders' },
  pharmacy: { fr: 'Officine', bm: 'Faramasi', en: 'Shop' },
  deliveries: { fr: 'Courses', bm: 'Ciw', en: 'Jobs' },
  day: { fr: 'Ma journée', bm: 'Bi baara', en: 'My day' },
  agenda: { fr: 'Agenda', bm: 'Bi baara', en: 'Agenda' },
  slots: { fr: 'Créneaux', bm: 'Waatiw', en: 'Slots' },
  messages: { fr: 'Messages', bm: 'Batakiw', en: 'Messages' },
  bookings: { fr: 'Rendez-vous', bm: 'Ɲɔgɔnkunbɛn', en: 'Bookings' },
  sheets: { fr: 'Fiches', bm: 'Kunnafoniw', en: 'Sheets' },
  complaints: { fr: 'Réclamations', bm: 'Makasiw', en: 'Complaints' },
} satisfies Messages;
