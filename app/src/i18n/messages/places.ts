import type { placesErrors } from '@furasira/contract/routes/places';
import type { Messages } from '../message';

export const places = {
  whichDistrict: { fr: 'Quel quartier ?', bm: 'Kin jumɛn?', en: 'Which district?' },
  search: { fr: 'Quartier ou ville', bm: 'Kin walima dugu', en: 'District or town' },
  useGps: { fr: 'Utiliser ma position', bm: 'N bɛ yɔrɔ min na', en: 'Use my location' },
  myPosition: { fr: 'Ma position', bm: 'N sigiyɔrɔ', en: 'My location' },
  denied: {
    fr: 'Votre position n’est pas partagée. Choisissez votre quartier.',
    bm: 'Yamaruya ma di k’i sigiyɔrɔ dɔn. I ka kin sugandi.',
    en: 'Your location is not shared. Choose your district.',
  },
  notFound: {
    fr: 'Le téléphone ne trouve pas votre position. Choisissez votre quartier.',
    bm: 'Telefɔni m’i sigiyɔrɔ sɔrɔ. I ka kin sugandi.',
    en: 'The phone cannot find your location. Choose your district.',
  },
  abroad: {
    fr: 'Vous êtes hors du Mali. Choisissez un quartier de Bamako ou une ville.',
    bm: 'I tɛ Mali kɔnɔ. Bamakɔ kin dɔ walima dugu dɔ sugandi.',
    en: 'You are outside Mali. Choose a district of Bamako or a town.',
  },
  noDistrict: {
    fr: 'Nous ne trouvons pas ce nom. Essayez un quartier voisin.',
    bm: 'Nin tɔgɔ ma sɔrɔ. Kin min b’a kɛrɛ fɛ, o ɲini.',
    en: 'We cannot find that name. Try a district nearby.',
  },
  spokenDistrict: {
    fr: 'Touchez votre quartier dans la liste, ou écrivez son nom.',
    bm: 'Digi i ka kin tɔgɔ kan, walima a sɛbɛn.',
    en: 'Touch your district in the list, or type its name.',
  },

  mapCredit: { fr: '© OpenStreetMap · OCHA', bm: '© OpenStreetMap · OCHA', en: '© OpenStreetMap · OCHA' },
  mapCoversBamako: {
    fr: 'La carte couvre Bamako et ses environs.',
    bm: 'Dugu ja bɛ Bamakɔ n’a lamini dɔrɔn jira.',
    en: 'The map covers Bamako and its surroundings.',
  },

  address: { fr: 'Adresse', bm: 'Sigiyɔrɔ', en: 'Address' },
  addresses: { fr: 'Mes adresses', bm: 'N ka sigiyɔrɔw', en: 'My addresses' },
  whereTo: { fr: 'Où livrer ?', bm: 'A ka lase min?', en: 'Where to?' },
  addAddress: { fr: 'Ajouter une adresse', bm: 'Sigiyɔrɔ kura', en: 'Add an address' },
  older: { fr: 'Voir les plus anciennes', bm: 'Kɔrɔlenw lajɛ', en: 'Show older ones' },
  noAddress: { fr: 'Aucune adresse', bm: 'Sigiyɔrɔ si tɛ yen', en: 'No address yet' },
  noAddressText: {
    fr: 'Dites une fois où vous trouver. Nous le gardons pour vos livraisons.',
    bm: 'I sigiyɔrɔ fɔ siɲɛ kelen. An b’a mara i ka furaw laseli kama.',
    en: 'Tell us once where to find you. We keep it for your deliveries.',
  },
  chooseDistrict: { fr: 'Choisir le quartier', bm: 'Kin sugandi', en: 'Choose the district' },
  districtMissing: {
    fr: 'Choisissez d’abord le quartier.',
    bm: 'Kin sugandi fɔlɔ.',
    en: 'Choose the district first.',
  },
  tapMap: {
    fr: 'Touchez la carte pour placer votre porte.',
    bm: 'Digi dugu ja kan i ka so da yɔrɔ la.',
    en: 'Touch the map to place your door.',
  },
  yourDoor: { fr: 'Votre porte', bm: 'I ka so da', en: 'Your door' },
  landmark: { fr: 'Point de repère', bm: 'Taamasiyɛn', en: 'Landmark' },
  landmarkHint: {
    fr: 'Par exemple : porte bleue, derrière le marché.',
    bm: 'Misali la: da bulaman, sugu kɔfɛ.',
    en: 'For example: blue door, behind the market.',
  },
  callOnArrival: { fr: 'Appelez-moi en arrivant', bm: 'N’i sera, n wele', en: 'Call me when you arrive' },
  landmarkMissing: {
    fr: 'Donnez un repère, pour que le livreur vous trouve.',
    bm: 'Taamasiyɛn dɔ di, walasa mototigi k’i sɔrɔ.',
    en: 'Give a landmark, so that the courier finds you.',
  },
  phone: { fr: 'Numéro à appeler', bm: 'Nimɔrɔ min bɛ wele', en: 'Number to call' },
  deleteQuestion: {
    fr: 'Supprimer cette adresse ?',
    bm: 'Ka nin sigiyɔrɔ jɔsi wa?',
    en: 'Delete this address?',
  },
  deleteText: {
    fr: 'Les commandes déjà passées y seront quand même livrées.',
    bm: 'Fura minnu sanna kaban, olu bɛna lase yen hali bi.',
    en: 'Orders already placed will still be delivered there.',
  },
  spokenPicker: {
    fr: 'Touchez l’adresse où livrer, ou ajoutez-en une.',
    bm: 'Furaw ka lase yɔrɔ min, digi o kan, walima sigiyɔrɔ kura fara u kan.',
    en: 'Touch the address to deliver to, or add one.',
  },
  spokenAddresses: {
    fr: 'Voici vos adresses de livraison. Touchez-en une pour la changer, ou le bouton bleu pour en ajouter.',
    bm: 'I ka sigiyɔrɔw filɛ. Digi dɔ kan k’a yɛlɛma, walima digi butɔn bulaman kan ka kura fara u kan.',
    en: 'These are your delivery addresses. Touch one to change it, or the blue button to add one.',
  },
  spokenEditor: {
    fr: 'Vérifiez le quartier. Écrivez un repère et le numéro à appeler, puis touchez le bouton bleu.',
    bm: 'Kin sɛgɛsɛgɛ. Taamasiyɛn ni telefɔni nimɔrɔ sɛbɛn, ka digi butɔn bulaman kan.',
    en: 'Check the district. Type a landmark and the number to call, then touch the blue button.',
  },
  spokenEditorPictures: {
    fr: 'Le livreur viendra ici et vous appellera. Si c’est bon, touchez le bouton bleu.',
    bm: 'Mototigi bɛna na yan k’i wele. N’a bɛnna, digi butɔn bulaman kan.',
    en: 'The courier will come here and call you. If that is right, touch the blue button.',
  },
} satisfies Messages;

export const placesErrorMessages = {
  outside_mali: {
    fr: 'Ce lieu est hors du Mali. Choisissez un quartier.',
    bm: 'Nin yɔrɔ tɛ Mali kɔnɔ. Kin dɔ sugandi.',
    en: 'That place is outside Mali. Choose a district.',
  },
} satisfies Messages<keyof typeof placesErrors>;
