import { fold } from '@furasira/contract/rules/text';
import { parseDecimal, parseYesNo } from '../../../platform/tables/cells';
import type { Columns } from '../../../platform/tables/header';
import type { TableRow } from '../../../platform/tables/read-table';

export const PRODUCT_COLUMNS = {
  name: {
    required: true,
    titles: [
      'Nom commercial',
      'Désignation',
      'Désignation du produit',
      'Libellé',
      'Libellé du produit',
      'Nom du médicament',
      'Nom du produit',
      'Médicament',
      'Produit',
      'Spécialité',
      'Nom',
      'Article',
      'Medicine name',
      'Product name',
      'Medicine',
      'Product',
      'Name',
    ],
  },
  strength: { titles: ['Dosage', 'Dose', 'Strength'] },
  form: { titles: ['Forme', 'Forme galénique', 'Form'] },
  pack: { titles: ['Conditionnement', 'Présentation', 'Pack'] },
} as const satisfies Columns;

export const STOCK_COLUMNS = {
  ...PRODUCT_COLUMNS,
  price: {
    required: true,
    titles: [
      'Prix de vente',
      'Prix de vente public',
      'Prix de vente unitaire',
      'Prix public',
      'PV',
      'PPV',
      'PVP',
      'Prix',
      'Prix unitaire',
      'PU',
      'Tarif',
      'Selling price',
      'Price',
      'Unit price',
    ],
  },
  availability: {
    titles: [
      'Disponible',
      'Disponibilité',
      'Dispo',
      'Quantité en stock',
      'Qté en stock',
      'Quantité disponible',
      'Stock',
      'Quantité',
      'Qté',
      'Available',
      'Availability',
      'In stock',
      'Quantity',
      'Qty',
    ],
  },
} as const satisfies Columns;

export type StockRow = TableRow<keyof typeof STOCK_COLUMNS>;

/** From a quantity, a yes or no, or a word such as "rupture". */
export function parseAvailability(cell: string): boolean | undefined {
  if (/^(dispo(nible)?|en stock|available|in stock)$/.test(fold(cell))) return true;
  if (/rupture|epuise|manquant|indispo|non dispo|unavailable|out of stock/.test(fold(cell))) return false;
  const quantity = parseDecimal(cell);
  return quantity === undefined ? parseYesNo(cell) : quantity > 0;
}
