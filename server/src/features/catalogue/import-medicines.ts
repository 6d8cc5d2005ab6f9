import { sql } from 'kysely';
import type { Db } from '../../platform/database/connect';
import type { Tx } from '../../platform/transaction';
import { describeProduct, type DescribedProduct, type MedicineRow } from './describe-product';

interface MedicinesImported {
  added: number;
  updated: number;
  unchanged: number;
}

// Keeps an insert under PostgreSQL's 65,535 parameters.
const BATCH = 2000;

/** Makes writers take turns until the transaction ends. Readers and orders are not held up. */
export async function lockCatalogue(db: Db): Promise<void> {
  await sql`lock table medicines in share row exclusive mode`.execute(db);
}

async function addProducts(
  db: Db,
  products: DescribedProduct[],
  restricted: Map<string, boolean>,
): Promise<void> {
  await db
    .insertInto('substances')
    .values(products.map(({ substance }) => substance))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('medicineWords')
    .columns(['word'])
    .expression(sql`select unnest(${[...new Set(products.flatMap(({ words }) => words))]}::text[])`)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const substances = await db.selectFrom('substances').select(['key', 'id']).execute();
  const substanceIds = new Map(substances.map(({ key, id }) => [key, id]));
  await db
    .insertInto('medicines')
    .values(
      products.map(({ columns, substance, prescriptionOnly }) => ({
        ...columns,
        substanceId: substanceIds.get(substance.key) ?? '',
        prescriptionOnly: prescriptionOnly ?? restricted.get(columns.groupKey) ?? true,
      })),
    )
    .execute();
}

/** Whether each group needs a prescription. Where its products disagree, it does. */
function statusByGroup(
  products: { groupKey: string; prescriptionOnly: boolean | undefined }[],
): Map<string, boolean> {
  const restricted = new Map<string, boolean>();
  for (const { groupKey, prescriptionOnly } of products) {
    if (prescriptionOnly !== undefined && !restricted.get(groupKey))
      restricted.set(groupKey, prescriptionOnly);
  }
  return restricted;
}

async function restate(db: Db, products: DescribedProduct[], prescriptionOnly: boolean): Promise<number> {
  const stated = products.filter((product) => product.prescriptionOnly === prescriptionOnly);
  const { numUpdatedRows } = await db
    .updateTable('medicines')
    .set({ prescriptionOnly })
    .where('productKey', '=', sql<string>`any(${stated.map(({ columns }) => columns.productKey)})`)
    .where('prescriptionOnly', '<>', prescriptionOnly)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/**
 * Adds the products that are new. Each takes its prescription-only status from its row, or else from a known
 * product of the same substance, strength and form; failing both, it needs a prescription.
 * A known product changes only if its row states another status.
 */
export async function importMedicines(
  { db }: Pick<Tx, 'db'>,
  rows: readonly MedicineRow[],
): Promise<MedicinesImported> {
  await lockCatalogue(db);
  const byKey = new Map(rows.map(describeProduct).map((product) => [product.columns.productKey, product]));
  const products = [...byKey.values()];
  const updated = (await restate(db, products, true)) + (await restate(db, products, false));

  const known = await db
    .selectFrom('medicines')
    .select(['productKey', 'groupKey', 'prescriptionOnly'])
    .execute();
  for (const { productKey } of known) byKey.delete(productKey);
  const fresh = [...byKey.values()];
  const restricted = statusByGroup([
    ...known,
    ...fresh.map(({ columns: { groupKey }, prescriptionOnly }) => ({ groupKey, prescriptionOnly })),
  ]);

  for (let start = 0; start < fresh.length; start += BATCH) {
    await addProducts(db, fresh.slice(start, start + BATCH), restricted);
  }
  if (fresh.length > 0) await sql`analyze medicines, substances, medicine_words`.execute(db);
  return { added: fresh.length, updated, unchanged: rows.length - fresh.length - updated };
}
