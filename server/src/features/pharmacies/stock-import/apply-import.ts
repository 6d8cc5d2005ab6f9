import type { NotNull } from 'kysely';
import { pharmacyOf } from '../../../platform/caller';
import { action } from '../../../platform/http/endpoint';
import { Refusal } from '../../../platform/refusal';
import { saveStock } from '../save-stock';

export const applyImport = action(
  'POST /pharmacy/stock-imports/:id/apply',
  async (tx, { caller, params: { id } }) => {
    const pharmacyId = pharmacyOf(caller);
    await tx.db
      .selectFrom('stockImports')
      .select('id')
      .where((eb) => eb.and({ id, pharmacyId }))
      .forUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('import_expired'));

    const lines = await tx.db
      .selectFrom('stockImportLines')
      .select(['medicineId', 'priceXof', 'available'])
      .where('importId', '=', id)
      .where('medicineId', 'is not', null)
      .$narrowType<{ medicineId: NotNull; priceXof: NotNull; available: NotNull }>()
      .execute();
    await saveStock(tx, pharmacyId, lines);
    await tx.db.deleteFrom('stockImports').where('id', '=', id).execute();
    return {};
  },
);
