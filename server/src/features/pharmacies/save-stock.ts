import { sql } from 'kysely';
import type { Tx } from '../../platform/transaction';

export interface StockLine {
  medicineId: string;
  priceXof: number;
  available: boolean;
}

/** Writes any number of lines in one statement. Medicines that they do not name stay as they are. */
export async function saveStock(tx: Tx, pharmacyId: string, lines: StockLine[]): Promise<void> {
  await sql`
    insert into stock (pharmacy_id, medicine_id, price_xof, available)
    select ${pharmacyId}, line.*
    from json_to_recordset(${JSON.stringify(lines)}) as line ("medicineId" uuid, "priceXof" integer, available boolean)
    order by line."medicineId"
    on conflict (pharmacy_id, medicine_id) do update set price_xof = excluded.price_xof, available = excluded.available
    where (stock.price_xof, stock.available) <> (excluded.price_xof, excluded.available)
  `.execute(tx.db);
  tx.announce('stock', `pharmacy:${pharmacyId}`);
}
