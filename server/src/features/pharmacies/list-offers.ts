import { NEARBY_KM } from '@furasira/contract/rules/pharmacies';
import { sql } from 'kysely';
import { paginate } from '../../platform/database/paginate';
import { endpoint } from '../../platform/http/endpoint';
import { maskPharmacy, maskPrice } from '../subscriptions/masks';
import { distanceFrom, pharmaciesSeenFrom } from './nearby';

export const listOffers = endpoint(
  'GET /medicines/:id/offers',
  async ({ db, clock }, { caller, params, query }) => {
    const { items, nextOffset } = await paginate(
      pharmaciesSeenFrom(db, query, clock.now())
        .innerJoin('stock', 'stock.pharmacyId', 'pharmacies.id')
        .select('priceXof')
        .where('medicineId', '=', params.id)
        .where('available', '=', sql.lit(true))
        .where(distanceFrom(query), '<=', NEARBY_KM)
        .orderBy('priceXof')
        .orderBy('distanceKm')
        .orderBy('number'),
      query,
    );
    return {
      nextOffset,
      items: items.map((row) => ({
        pharmacy: maskPharmacy(caller.tier, row),
        priceXof: maskPrice(caller.tier, row.priceXof),
        open: row.open,
        onDuty: row.onDuty,
      })),
    };
  },
);
