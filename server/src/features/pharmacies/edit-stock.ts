import { pharmacyOf } from '../../platform/caller';
import { action } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { saveStock } from './save-stock';

export const addToStock = action('PUT /pharmacy/stock/:id', async (tx, { caller, params, body }) => {
  await tx.db
    .selectFrom('medicines')
    .select('id')
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  await saveStock(tx, pharmacyOf(caller), [{ ...body, medicineId: params.id }]);
  return {};
});

export const changeStock = action('PATCH /pharmacy/stock/:id', async (tx, { caller, params, body }) => {
  const pharmacyId = pharmacyOf(caller);
  await tx.db
    .updateTable('stock')
    .set((eb) => ({ ...body, priceXof: body.priceXof ?? eb.ref('priceXof') }))
    .where((eb) => eb.and({ pharmacyId, medicineId: params.id }))
    .returning('medicineId')
    .executeTakeFirstOrThrow(notFound);
  tx.announce('stock', `pharmacy:${pharmacyId}`);
  return {};
});

export const removeFromStock = action('DELETE /pharmacy/stock/:id', async (tx, { caller, params }) => {
  const pharmacyId = pharmacyOf(caller);
  await tx.db
    .deleteFrom('stock')
    .where((eb) => eb.and({ pharmacyId, medicineId: params.id }))
    .execute();
  tx.announce('stock', `pharmacy:${pharmacyId}`);
  return {};
});
