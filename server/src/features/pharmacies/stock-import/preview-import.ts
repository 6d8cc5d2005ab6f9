import { DAY, shift } from '@furasira/contract/rules/time';
import { sql } from 'kysely';
import { pharmacyOf } from '../../../platform/caller';
import { takeTurn } from '../../../platform/database/lock';
import { endpoint } from '../../../platform/http/endpoint';
import { readUpload } from '../../../platform/http/upload';
import type { Services } from '../../../platform/services';
import { readTable } from '../../../platform/tables/read-table';
import type { Tx } from '../../../platform/transaction';
import { createMatcher } from '../../catalogue/match-medicine';
import { countOutcomes, planImport, type ImportPlan } from './plan-import';
import { STOCK_COLUMNS } from './stock-table';

async function keepPreview(tx: Tx, pharmacyId: string, { matched, leftOut }: ImportPlan): Promise<string> {
  await takeTurn(tx, `stock import of ${pharmacyId}`);
  await tx.db.deleteFrom('stockImports').where('pharmacyId', '=', pharmacyId).execute();
  const { id } = await tx.db
    .insertInto('stockImports')
    .values({ pharmacyId, createdAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const lines = [
    ...matched,
    ...leftOut.map((line) => ({ ...line, candidates: line.candidates?.map(({ id }) => id) })),
  ];
  await sql`
    insert into stock_import_lines
      (import_id, line, text, outcome, hint, candidate_ids, medicine_id, price_xof, previous_price_xof, available)
    select ${id}, planned.* from json_to_recordset(${JSON.stringify(lines)}) as planned (
      line integer, text text, outcome import_outcome, hint text, candidates uuid[],
      "medicineId" uuid, "priceXof" integer, "previousPriceXof" integer, available boolean)
  `.execute(tx.db);
  return id;
}

export const previewImport = endpoint(
  'POST /pharmacy/stock-imports',
  async ({ db, transact }, { caller, request }) => {
    const pharmacyId = pharmacyOf(caller);
    const bytes = await readUpload(request);
    const rows = await readTable(bytes, STOCK_COLUMNS);
    const plan = await planImport(db, pharmacyId, rows, createMatcher(db));
    return { ...countOutcomes(plan), id: await transact((tx) => keepPreview(tx, pharmacyId, plan)) };
  },
);

export async function forgetOldPreviews({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('stockImports').where('createdAt', '<', shift(clock.now(), -DAY)).execute();
}
