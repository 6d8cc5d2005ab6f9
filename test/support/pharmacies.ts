import type { DutyShift } from '@furasira/contract/rules/duty';
import { ALWAYS_OPEN, type DayHours } from '@furasira/contract/rules/opening-hours';
import { saveStock } from '@furasira/server/features/pharmacies/save-stock';
import { takeShifts } from '@furasira/server/features/pharmacies/set-duty';
import { saveHours } from '@furasira/server/features/pharmacies/set-hours';
import type { TestServer } from './server';

interface PharmacyOptions {
  name?: string;
  district?: string;
  lat?: number;
  lng?: number;
  phone?: string | null;
  /** `[]` keeps it closed. */
  hours?: DayHours[];
  duty?: DutyShift[];
  stock?: { medicineId: string; priceXof: number; available?: boolean }[];
}

export type TestPharmacy = Awaited<ReturnType<typeof addPharmacy>>;

/** A pharmacy and its signed-in `staff`: in Badalabougou and always open, unless told otherwise. */
export async function addPharmacy(
  server: TestServer,
  { hours = ALWAYS_OPEN, duty = [], stock = [], ...columns }: PharmacyOptions = {},
) {
  const pharmacy = await server.services.transact(async (tx) => {
    const row = await tx.db
      .insertInto('pharmacies')
      .values({
        name: 'Pharmacie du Marché',
        district: 'Badalabougou',
        lat: 12.62,
        lng: -7.995,
        phone: '+22320221100',
        ...columns,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await saveHours(tx, row.id, hours);
    await takeShifts(tx, row.id, duty);
    await saveStock(
      tx,
      row.id,
      stock.map((line) => ({ ...line, available: line.available ?? true })),
    );
    return row;
  });
  return { ...pharmacy, staff: await server.addUser({ role: 'pharmacy', pharmacyId: pharmacy.id }) };
}
