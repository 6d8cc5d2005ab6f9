import type { prescriptionsErrors } from '@furasira/contract/routes/prescriptions';
import type { Messages } from '../message';

export const prescriptions = {
  photo: { fr: 'Photo', bm: 'Foto', en: 'Photo' },
  check: { fr: 'Vérifier', bm: 'Sɛgɛsɛgɛ', en: 'Check' },
  quotes: { fr: 'Devis', bm: 'Sɔngɔw', en: 'Quotes' },
  pay: { fr: 'Payer', bm: 'Sara', en: 'Pay' },

  page: { fr: 'Page {{number}}', bm: 'Ɲɛ {{number}}', en: 'Page {{number}}' },
  pages: { fr: 'Pages', bm: 'Sɛbɛn ɲɛw', en: 'Pages' },
  zoomIn: { fr: 'Agrandir', bm: 'A bonya', en: 'Zoom in' },
  zoomOut: { fr: 'Réduire', bm: 'A dɔgɔya', en: 'Zoom out' },
  turn: { fr: 'Tourner', bm: 'A munumunu', en: 'Turn' },
  photoFailed: {
    fr: 'La photo n’a pas pu s’ouvrir.',
    bm: 'Foto ma se ka dayɛlɛ.',
    en: 'The photo could not be opened.',
  },
  viewerSpoken: {
    fr: 'Voici la photo. Écartez deux doigts pour l’agrandir.',
    bm: 'Foto filɛ. I bolokɔni fila bɔ ɲɔgɔn na k’a bonya.',
    en: 'Here is the photo. Spread two fingers to zoom in.',
  },
} satisfies Messages;

export const prescriptionsErrorMessages = {} satisfies Messages<keyof typeof prescriptionsErrors>;
