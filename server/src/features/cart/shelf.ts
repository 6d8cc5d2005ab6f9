import { medicineTitle } from '@furasira/contract/rules/medicines';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connect';

type ShelfItem =
  { state: 'available'; name: string; priceXof: number } | { state: 'out_of_stock' | 'prescription_needed' };

/** Whether a pharmacy can sell each of these products from a cart right now, and at what price. */
export async function readShelf(
  db: Db,
  pharmacyId: string,
  medicineIds: string[],
): Promise<(medicineId: string) => ShelfItem> {
  const stocked = await db
    .selectFrom('stock')
    .innerJoin('medicines', 'medicines.id', 'stock.medicineId')
    .select(['id', 'name', 'strength', 'prescriptionOnly', 'priceXof', 'available'])
    .where('pharmacyId', '=', pharmacyId)
    .where('medicineId', '=', sql<string>`any(${medicineIds})`)
    .execute();

  return (medicineId) => {
    const item = stocked.find(({ id }) => id === medicineId);
    if (!item?.available) return { state: 'out_of_stock' };
    if (item.prescriptionOnly) return { state: 'prescription_needed' };
    return { state: 'available', name: medicineTitle(item), priceXof: item.priceXof };
  };
}
