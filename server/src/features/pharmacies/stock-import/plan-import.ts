import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Medicine } from '@furasira/contract/routes/catalogue';
import { parseFrancs } from '@furasira/contract/rules/money';
import type { ImportEffect, ImportFault } from '@furasira/contract/rules/pharmacies';
import type { Db } from '../../../platform/database/connect';
import type { Match, Matcher } from '../../catalogue/match-medicine';
import type { StockLine } from '../save-stock';
import { parseAvailability, type StockRow } from './stock-table';

const ROWS_AT_A_TIME = 200;
const MOST_CANDIDATES = 3;

interface Source {
  line: number;
  text: string;
}
type Matched = Source & StockLine & { outcome: ImportEffect; previousPriceXof: number | undefined };
export type LeftOut = Source & { outcome: ImportFault; hint?: string; candidates?: Medicine[] };

export interface ImportPlan {
  matched: Matched[];
  leftOut: LeftOut[];
}

function effectOn(before: StockLine | undefined, priceXof: number, available: boolean): ImportEffect {
  if (!before) return 'added';
  return before.priceXof === priceXof && before.available === available ? 'unchanged' : 'changed';
}

function planRow(row: StockRow, match: Match, stock: Map<string, StockLine>): Matched | LeftOut {
  const source = {
    line: row.line,
    text: [row.name, row.strength, row.form, row.pack].filter(Boolean).join(' '),
  };
  if (match.outcome !== 'matched') {
    return { ...source, outcome: match.outcome, candidates: match.candidates.slice(0, MOST_CANDIDATES) };
  }

  const available = parseAvailability(row.availability);
  if (available === undefined) return { ...source, outcome: 'bad_quantity', hint: row.availability };

  const medicineId = match.medicine.id;
  const before = stock.get(medicineId);
  // What has run out is often listed without a price, and must still leave the offers.
  const priceXof = parseFrancs(row.price) ?? (available ? undefined : before?.priceXof);
  if (priceXof === undefined) return { ...source, outcome: 'bad_price', hint: row.price };

  const outcome = effectOn(before, priceXof, available);
  return { ...source, outcome, medicineId, priceXof, available, previousPriceXof: before?.priceXof };
}

/** Lots of one product count once, as available if any is. If their prices differ, none is taken. */
function settleRepeats(rows: Matched[]): ImportPlan {
  const kept = new Map<string, Matched>();
  const disputed = new Set<string>();
  for (const row of rows) {
    const earlier = kept.get(row.medicineId);
    if (earlier && earlier.priceXof !== row.priceXof) disputed.add(row.medicineId);
    if (!earlier || (row.available && !earlier.available)) kept.set(row.medicineId, row);
  }

  const plan: ImportPlan = { matched: [], leftOut: [] };
  for (const row of rows) {
    const { line, text, medicineId } = row;
    const keptLine = kept.get(medicineId)?.line;
    if (disputed.has(medicineId)) plan.leftOut.push({ line, text, outcome: 'conflicting' });
    else if (line !== keptLine)
      plan.leftOut.push({ line, text, outcome: 'repeated', hint: String(keptLine) });
    else plan.matched.push(row);
  }
  return plan;
}

/** What a file's rows would do to a pharmacy's stock. It writes nothing. */
export async function planImport(
  db: Db,
  pharmacyId: string,
  rows: StockRow[],
  match: Matcher,
): Promise<ImportPlan> {
  const current = await db.selectFrom('stock').selectAll().where('pharmacyId', '=', pharmacyId).execute();
  const stock = new Map(current.map((line) => [line.medicineId, line]));
  const isPriceList = rows.every(({ availability }) => availability === '');

  const planned: (Matched | LeftOut)[] = [];
  while (planned.length < rows.length) {
    const batch = rows.slice(planned.length, planned.length + ROWS_AT_A_TIME).map(async (row) => {
      const found = await match({ ...row, dose: row.strength });
      return planRow(isPriceList ? { ...row, availability: 'oui' } : row, found, stock);
    });
    planned.push(...(await Promise.all(batch)));
    await letOthersRun();
  }

  const { matched, leftOut } = settleRepeats(planned.filter((row) => 'medicineId' in row));
  return {
    matched,
    leftOut: [...planned.filter((row): row is LeftOut => !('medicineId' in row)), ...leftOut].sort(
      (a, b) => a.line - b.line,
    ),
  };
}

export function countOutcomes({ matched, leftOut }: ImportPlan): Record<ImportEffect | 'leftOut', number> {
  const counts = { added: 0, changed: 0, unchanged: 0, leftOut: leftOut.length };
  for (const { outcome } of matched) counts[outcome] += 1;
  return counts;
}
