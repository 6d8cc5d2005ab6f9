import type { deliveriesErrors } from '@furasira/contract/routes/deliveries';
import type { Messages } from '../message';

export const deliveries = {
  live: { fr: 'En direct', bm: 'Sisan', en: 'Live' },
  lastSeen: { fr: 'Vu à {{time}}', bm: 'A yera {{time}}', en: 'Last seen {{time}}' },
  noPosition: { fr: 'Position attendue', bm: 'A yɔrɔ ma dɔn fɔlɔ', en: 'No location yet' },
  onTheWay: { fr: 'En route', bm: 'A bɛ sira la', en: 'On the way' },
  onTheWayAt: { fr: 'En route, à {{distance}}', bm: 'A bɛ sira la, {{distance}}', en: '{{distance}} away' },
  arriving: { fr: 'Il arrive', bm: 'A surunyana', en: 'Almost there' },
  number: { fr: 'n° {{number}}', bm: 'nimɔrɔ {{number}}', en: 'no. {{number}}' },
  yourCourier: { fr: 'Votre livreur', bm: 'I ka mototigi', en: 'Your courier' },
  paid: { fr: '{{total}} payés', bm: '{{total}} sarala', en: '{{total}} paid' },
  spokenOnTheWay: {
    fr: 'Vos médicaments sont en route.',
    bm: 'I ka furaw bɛ sira la.',
    en: 'Your medicines are on the way.',
  },
  spokenArriving: {
    fr: 'Votre livreur arrive.',
    bm: 'I ka mototigi surunyana.',
    en: 'Your courier is almost there.',
  },
  spokenCode: {
    fr: 'Quand il vous donne le paquet, dites-lui ce code : {{code}}.',
    bm: 'N’a ye foroko di i ma, nin kɔdi fɔ a ye: {{code}}.',
    en: 'When you are given the parcel, say this code: {{code}}.',
  },

  onShift: { fr: 'En service', bm: 'N bɛ baara la', en: 'On shift' },
  onShiftHint: { fr: 'Les courses arrivent ici.', bm: 'Ciw bɛ na yan.', en: 'Jobs arrive here.' },
  readyToRide: { fr: 'Prêt à rouler ?', bm: 'I labɛnnen don wa?', en: 'Ready to ride?' },
  readyToRideText: {
    fr: 'Prenez votre service pour voir les paquets à livrer.',
    bm: 'Baara daminɛ, i bɛ foroko lasetaw ye.',
    en: 'Start your shift to see the parcels waiting for a courier.',
  },
  startShift: { fr: 'Prendre mon service', bm: 'Baara daminɛ', en: 'Start my shift' },
  spokenOffShift: {
    fr: 'Touchez le bouton bleu pour prendre votre service.',
    bm: 'Digi butɔn bulaman kan ka baara daminɛ.',
    en: 'Touch the blue button to start your shift.',
  },
  noOffer: { fr: 'Aucune course pour l’instant', bm: 'Ci si tɛ yen fɔlɔ', en: 'No job for now' },
  noOfferText: {
    fr: 'Dès qu’un paquet est prêt, il s’affiche ici.',
    bm: 'Ni foroko dɔ labɛnna, i b’a ye yan.',
    en: 'As soon as a parcel is ready, it shows here.',
  },
  spokenOffers: {
    fr: 'Les paquets prêts s’affichent ici. Le premier qui accepte a la course.',
    bm: 'Foroko labɛnnenw bɛ jira yan. Min bɛ sɔn fɔlɔ, ci ye o ta ye.',
    en: 'Parcels that are ready show here. The first to accept has the job.',
  },
  parcel: { fr: 'Paquet n° {{number}}', bm: 'Foroko {{number}}', en: 'Parcel {{number}}' },
  priority: { fr: 'Prioritaire', bm: 'Joona', en: 'Priority' },
  rideOf: {
    fr: 'À {{distance}} de la pharmacie',
    bm: '{{distance}} ka bɔ faramasi la',
    en: '{{distance}} from the pharmacy',
  },
  accept: { fr: 'Accepter la course', bm: 'N sɔnna', en: 'Accept the job' },

  goToPharmacy: { fr: 'Allez à la pharmacie', bm: 'Taa faramasi la', en: 'Go to the pharmacy' },
  goToDoor: { fr: 'Livrez à {{district}}', bm: 'A lase {{district}}', en: 'Deliver to {{district}}' },
  thenTo: {
    fr: 'Puis {{district}}, à {{distance}}',
    bm: 'O kɔ {{district}}, {{distance}}',
    en: 'Then {{district}}, {{distance}} on',
  },
  collect: { fr: 'J’ai le paquet', bm: 'Foroko bɛ n bolo', en: 'I have the parcel' },
  spokenCollect: {
    fr: 'Allez à {{pharmacy}} et demandez le paquet {{number}}. Quand vous l’avez, touchez le bouton bleu.',
    bm: 'Taa {{pharmacy}} la, ka foroko {{number}} ɲini. N’a b’i bolo, digi butɔn bulaman kan.',
    en: 'Go to {{pharmacy}} and ask for parcel {{number}}. Once you have it, touch the blue button.',
  },
  spokenDeliver: {
    fr: 'Livrez à {{district}} : {{landmark}}. Sur place, touchez le bouton bleu et demandez le code.',
    bm: 'A lase {{district}}: {{landmark}}. N’i sera, digi butɔn bulaman kan, ka kɔdi ɲini.',
    en: 'Deliver to {{district}}: {{landmark}}. At the door, touch the blue button and ask for the code.',
  },
  giveBack: { fr: 'Rendre la course', bm: 'Ci bila', en: 'Give the job back' },
  giveBackQuestion: { fr: 'Rendre cette course ?', bm: 'Ka nin ci bila wa?', en: 'Give this job back?' },
  giveBackText: {
    fr: 'Elle sera proposée aux autres livreurs.',
    bm: 'A bɛna di mototigi wɛrɛ ma.',
    en: 'It will be offered to the other couriers.',
  },
  giveBackCollectedText: {
    fr: 'Vous rapporterez le paquet à {{pharmacy}}. Un autre livreur viendra l’y prendre.',
    bm: 'Segin ni foroko ye {{pharmacy}} la. Mototigi wɛrɛ bɛna a ta yen.',
    en: 'You will take the parcel back to {{pharmacy}}. Another courier will collect it there.',
  },
  nobodyHome: { fr: 'Client absent', bm: 'Mɔgɔ tɛ so', en: 'Nobody home' },
  nobodyHomeQuestion: { fr: 'Personne ne répond ?', bm: 'Mɔgɔ tɛ jaabi wa?', en: 'Is nobody answering?' },
  nobodyHomeText: {
    fr: 'Appelez d’abord. Sans réponse, rapportez le paquet à {{pharmacy}} : nous prévenons le client.',
    bm: 'A wele fɔlɔ. N’a ma jaabi, segin ni foroko ye {{pharmacy}} la: an b’a tigi lasɔmi.',
    en: 'Call first. With no answer, take the parcel back to {{pharmacy}}: we will tell the customer.',
  },
  takeBack: { fr: 'Rapporter le paquet', bm: 'Segin ni foroko ye', en: 'Take the parcel back' },
  goBack: { fr: 'Rapportez le paquet', bm: 'Segin ni foroko ye', en: 'Take the parcel back' },
  goBackText: {
    fr: 'Déposez-le à {{pharmacy}}, puis touchez le bouton bleu.',
    bm: 'A bila {{pharmacy}} la, ka digi butɔn bulaman kan.',
    en: 'Leave it at {{pharmacy}}, then touch the blue button.',
  },
  backAtPharmacy: { fr: 'Paquet déposé', bm: 'Foroko seginna', en: 'Parcel dropped off' },
  handOver: { fr: 'Remettre le paquet', bm: 'Foroko di', en: 'Hand over the parcel' },
  askCode: {
    fr: 'Demandez au client les 4 chiffres affichés sur son téléphone.',
    bm: 'Jateden 4 minnu bɛ a tigi ka telefɔni na, olu ɲini a fɛ.',
    en: 'Ask the customer for the 4 digits shown on their phone.',
  },
  confirmCode: { fr: 'Valider le code', bm: 'Kɔdi sɛmɛntiya', en: 'Confirm the code' },
  delivered: { fr: 'Paquet remis', bm: 'Foroko dira', en: 'Parcel delivered' },
  deliveredText: {
    fr: 'Merci ! Votre position n’est plus partagée.',
    bm: 'I ni ce! I sigiyɔrɔ tɛ jira tugun.',
    en: 'Thank you! Your location is no longer shared.',
  },
  nextJob: { fr: 'Course suivante', bm: 'Ci nata', en: 'Next job' },
  sharingTitle: { fr: 'Livraison en cours', bm: 'Laseli bɛ sen na', en: 'Delivery under way' },
  sharing: {
    fr: 'Le client voit votre position jusqu’à la remise.',
    bm: 'A tigi b’i sigiyɔrɔ ye fo i ka foroko di.',
    en: 'The customer sees your location until handover.',
  },
  notSharing: {
    fr: 'Le client ne voit pas où vous êtes. Autorisez la position sur ce téléphone.',
    bm: 'A tigi t’i sigiyɔrɔ ye. Yamaruya di telefɔni ma k’a jira.',
    en: 'The customer cannot see where you are. Allow location on this phone.',
  },
  locked: {
    fr: 'Trop de codes faux. Gardez le paquet : le support va appeler le client, puis débloquer la remise.',
    bm: 'Fili kɛra kɔdi la siɲɛ caman. Foroko mara: dɛmɛbagaw bɛna a tigi wele, k’a dayɛlɛ.',
    en: 'Too many wrong codes. Keep the parcel: support will call the customer, then unlock the handover.',
  },
  allowLocation: { fr: 'Autoriser', bm: 'Yamaruya di', en: 'Allow' },

  dayDelivered: {
    fr: ['{{count}} paquet remis', '{{count}} paquets remis'],
    bm: 'Foroko {{count}} dira',
    en: ['{{count}} parcel delivered', '{{count}} parcels delivered'],
  },
  dayDistance: {
    fr: '{{distance}} à vol d’oiseau',
    bm: '{{distance}}, sira tilennen na',
    en: '{{distance}} as the crow flies',
  },
  noRun: { fr: 'Aucune course ce jour-là', bm: 'Ci si ma kɛ o don', en: 'No job on that day' },
  noRunText: {
    fr: 'Chaque course terminée s’ajoute ici.',
    bm: 'Ci o ci bɛ ban, o bɛ sɛbɛn yan.',
    en: 'Each job that you finish is added here.',
  },
  outcome_delivered: { fr: 'Remis', bm: 'A dira', en: 'Delivered' },
  outcome_nobody_home: { fr: 'Client absent', bm: 'Mɔgɔ tun tɛ so', en: 'Nobody home' },
  outcome_given_back: { fr: 'Rendue', bm: 'A bilala', en: 'Given back' },
} satisfies Messages;

export const deliveriesErrorMessages = {
  off_shift: { fr: 'Prenez d’abord votre service.', bm: 'Baara daminɛ fɔlɔ.', en: 'Start your shift first.' },
  job_in_hand: {
    fr: 'Terminez d’abord votre course.',
    bm: 'Ci min b’i bolo, o ban fɔlɔ.',
    en: 'Finish your current job first.',
  },
} satisfies Messages<keyof typeof deliveriesErrors>;
