/** What a query selects to give the contract's `Medicine`. */
export const MEDICINE_COLUMNS = [
  'medicines.id',
  'medicines.name',
  'medicines.substance',
  'medicines.strength',
  'medicines.form',
  'medicines.pack',
  'medicines.family',
  'medicines.prescriptionOnly',
] as const;
