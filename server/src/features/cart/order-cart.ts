import { mostPerLine } from '@furasira/contract/rules/cart';
import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { createOrder } from '../orders/create-order';
import { requirePerk } from '../subscriptions/masks';
import { readShelf } from './shelf';

export const orderCart = action('POST /orders', async (tx, { caller, body, services }) => {
  if (body.lines.length > 1) requirePerk(caller, 'multiLineCart');
  const limit = mostPerLine(body.bulk);
  if (body.lines.some(({ qty }) => qty > limit)) throw new Refusal('over_limit', { field: 'qty', limit });

  const shelf = await readShelf(
    tx.db,
    body.pharmacyId,
    body.lines.map(({ medicineId }) => medicineId),
  );
  const lines = body.lines.map(({ medicineId, qty, priceXof: seen }) => {
    const item = shelf(medicineId);
    if (item.state !== 'available') throw new Refusal(item.state);
    if (seen !== undefined && seen !== item.priceXof) throw new Refusal('price_changed');
    return { medicineId, qty, name: item.name, priceXof: item.priceXof };
  });
  return createOrder(tx, services, { ...body, caller, lines });
});
