import type { MedicineRow } from '../../features/catalogue/describe-product';
import { importMedicines } from '../../features/catalogue/import-medicines';
import { PRODUCT_COLUMNS } from '../../features/pharmacies/stock-import/stock-table';
import { parseYesNo } from '../../platform/tables/cells';
import type { Columns } from '../../platform/tables/header';
import type { TableRow } from '../../platform/tables/read-table';
import { importFile, readRow, type ImportOptions } from './import-file';

const COLUMNS = {
  ...PRODUCT_COLUMNS,
  substance: {
    titles: ['DCI', 'Substance', 'Substance active', 'Principe actif', 'Molécule', 'Generic name'],
  },
  family: { titles: ['Famille', 'Catégorie', 'Classe', 'Classe thérapeutique', 'Family', 'Category'] },
  prescription: { titles: ['Ordonnance', 'Sur ordonnance', 'Prescription', 'Prescription only', 'Rx'] },
} as const satisfies Columns;

function readMedicine({ prescription, ...product }: TableRow<keyof typeof COLUMNS>): MedicineRow {
  if (!product.name) throw new Error('the product has no name');
  const prescriptionOnly = parseYesNo(prescription);
  if (prescription && prescriptionOnly === undefined)
    throw new Error(`"${prescription}" is neither oui nor non`);
  return { ...product, prescriptionOnly };
}

export function importMedicinesFile(path: string, options: ImportOptions): Promise<void> {
  return importFile(path, COLUMNS, options, async (tx, rows) => {
    const { added, updated, unchanged } = await importMedicines(
      tx,
      rows.map((row) => readRow(row, readMedicine)),
    );
    return { added, changed: updated, unchanged };
  });
}
