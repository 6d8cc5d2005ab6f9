/** How far offers and requests for quotes reach. */
export const NEARBY_KM = 10;

/** What an imported line does to the stock. */
export const IMPORT_EFFECTS = ['added', 'changed', 'unchanged'] as const;
export type ImportEffect = (typeof IMPORT_EFFECTS)[number];

/** Why an imported line is left out. */
export const IMPORT_FAULTS = [
  'unknown',
  'other_strength',
  'other_form',
  'other_pack',
  'ambiguous',
  'bad_price',
  'bad_quantity',
  'repeated',
  'conflicting',
] as const;
export type ImportFault = (typeof IMPORT_FAULTS)[number];
