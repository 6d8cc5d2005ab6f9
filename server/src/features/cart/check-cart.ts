import { endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { pharmaciesSeenFrom } from '../pharmacies/nearby';
import { maskPharmacy, maskPrice } from '../subscriptions/masks';
import { readShelf } from './shelf';

export const checkCart = endpoint('POST /cart/check', async ({ db, clock }, { caller: { tier }, body }) => {
  const [shelf, pharmacy] = await Promise.all([
    readShelf(db, body.pharmacyId, body.medicineIds),
    pharmaciesSeenFrom(db, body.point, clock.now())
      .where('id', '=', body.pharmacyId)
      .executeTakeFirstOrThrow(notFound),
  ]);
  return {
    pharmacy: maskPharmacy(tier, pharmacy),
    open: pharmacy.open,
    onDuty: pharmacy.onDuty,
    lines: body.medicineIds.map((medicineId) => {
      const item = shelf(medicineId);
      const priceXof = item.state === 'available' ? maskPrice(tier, item.priceXof) : undefined;
      return { medicineId, state: item.state, priceXof };
    }),
  };
});
