import { medicineTitle } from '@furasira/contract/rules/medicines';
import type { ImportFault } from '@furasira/contract/rules/pharmacies';
import { createMatcher } from '../../features/catalogue/match-medicine';
import { saveStock } from '../../features/pharmacies/save-stock';
import { countOutcomes, planImport, type LeftOut } from '../../features/pharmacies/stock-import/plan-import';
import { STOCK_COLUMNS, type StockRow } from '../../features/pharmacies/stock-import/stock-table';
import type { Db } from '../../platform/database/connect';
import type { Columns } from '../../platform/tables/header';
import type { TableRow } from '../../platform/tables/read-table';
import { loadPharmacyFinder } from '../pharmacies';
import { badLine, importFile, type ImportOptions } from './import-file';

const COLUMNS = {
  ...STOCK_COLUMNS,
  pharmacy: { titles: ['Id pharmacie', 'Pharmacy id', 'Pharmacie', 'Officine', 'Pharmacy'] },
} as const satisfies Columns;

const REASONS: Record<ImportFault, (hint: string) => string> = {
  unknown: () => 'is not in the catalogue',
  other_strength: (hint) => `is known only in another strength: ${hint}`,
  other_form: (hint) => `is known only in another form: ${hint}`,
  other_pack: (hint) => `is known only in another pack: ${hint}`,
  ambiguous: (hint) => `needs its strength, form or pack, and could be: ${hint}`,
  bad_price: (hint) => `has the price "${hint}", which is not whole francs`,
  bad_quantity: (hint) => `has the quantity "${hint}", which is not a number, oui or non`,
  repeated: (hint) => `repeats line ${hint}`,
  conflicting: () => 'is listed again at another price',
};

function explain({ line, text, outcome, hint, candidates = [] }: LeftOut): { line: number; reason: string } {
  const known = candidates.map((medicine) =>
    `${medicineTitle(medicine)} (${medicine.form}) ${medicine.pack}`.trim(),
  );
  return { line, reason: `"${text}" ${REASONS[outcome](hint ?? known.join('; '))}` };
}

async function byPharmacy(
  db: Db,
  rows: TableRow<keyof typeof COLUMNS>[],
  chosen: string | undefined,
): Promise<Map<string, StockRow[]>> {
  const findPharmacy = await loadPharmacyFinder(db);
  const groups = new Map<string, StockRow[]>();
  for (const row of rows) {
    const named = row.pharmacy || chosen;
    if (!named) throw badLine(row.line, 'name its pharmacy with --pharmacy, or in a "Pharmacie" column');
    const { id } = findPharmacy(named);
    if (chosen && id !== findPharmacy(chosen).id)
      throw badLine(row.line, `it is for "${named}", not "${chosen}"`);
    if (!groups.has(id)) groups.set(id, []);
    groups.get(id)?.push(row);
  }
  return groups;
}

export function importStockFile(path: string, options: ImportOptions & { pharmacy?: string }): Promise<void> {
  return importFile(path, COLUMNS, options, async (tx, rows, onProgress) => {
    const match = createMatcher(tx.db);
    const plans = [];
    let done = 0;
    for (const [pharmacyId, ownRows] of await byPharmacy(tx.db, rows, options.pharmacy)) {
      const plan = await planImport(tx.db, pharmacyId, ownRows, match);
      await saveStock(tx, pharmacyId, plan.matched);
      plans.push(plan);
      onProgress((done += ownRows.length));
    }

    const leftOut = plans.flatMap((plan) => plan.leftOut);
    return {
      ...countOutcomes({ matched: plans.flatMap((plan) => plan.matched), leftOut }),
      leftOut: leftOut.map(explain),
    };
  });
}
