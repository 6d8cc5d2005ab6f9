import type { Quote, QuoteLine } from '@furasira/contract/routes/prescriptions';
import { deliveryFee } from '@furasira/contract/rules/orders';
import { sql } from 'kysely';
import type { Caller } from '../../platform/caller';
import { toPage } from '../../platform/database/paginate';
import { endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { hasFreeDelivery } from '../orders/delivery-terms';
import { isOnDutyAt, isOpenAt } from '../pharmacies/nearby';
import { maskPharmacy } from '../subscriptions/masks';
import { rankQuotes } from './rank-quotes';

/** A `quotes` row stands until it is withdrawn or revised, or staff cancel the order that was made from it. */
export const isStandingQuote = sql<boolean>`(quotes.withdrawn_at is null and not exists (select from orders
  where orders.request_id = quotes.request_id and orders.quote_id = quotes.id
    and orders.cancelled_by in ('pharmacy', 'support')))`;

/** The quotes on one of the caller's requests, best first. */
async function rankedQuotes(
  { db, clock, settings }: Services,
  caller: Caller,
  requestId: string,
): Promise<Quote[]> {
  const now = clock.now();
  const rows = await db
    .selectFrom('quotes')
    .innerJoin('pharmacies', 'pharmacies.id', 'quotes.pharmacyId')
    .innerJoin('requestRecipients as asked', (join) =>
      join
        .onRef('asked.requestId', '=', 'quotes.requestId')
        .onRef('asked.pharmacyId', '=', 'quotes.pharmacyId'),
    )
    .select(['quotes.id as quoteId', 'lines', 'totalXof', 'distanceKm'])
    .select(['pharmacies.id', 'publicNumber as number', 'name', 'lat', 'lng'])
    .select([isOpenAt(now).as('open'), isOnDutyAt(now).as('onDuty')])
    .where('quotes.requestId', '=', requestId)
    .where(isStandingQuote)
    .orderBy('quotes.createdAt')
    .$narrowType<{ lines: QuoteLine[] }>()
    .execute();

  const free = await hasFreeDelivery({ db, now }, caller);
  const priced = rows.map((row) => ({
    ...row,
    deliveryFeeXof: free ? 0 : deliveryFee(row.distanceKm, settings),
  }));
  return rankQuotes(priced).map(({ quoteId, id, number, name, lat, lng, distanceKm, ...quote }) => ({
    ...quote,
    id: quoteId,
    pharmacy: maskPharmacy(caller.tier, { id, number, name, lat, lng, distanceKm }),
  }));
}

export const listQuotes = endpoint(
  'GET /prescriptions/:id/quotes',
  async (services, { caller, params, query }) => {
    await services.db
      .selectFrom('prescriptionRequests')
      .select('id')
      .where((eb) => eb.and({ id: params.id, userId: caller.userId }))
      .executeTakeFirstOrThrow(notFound);
    const quotes = await rankedQuotes(services, caller, params.id);
    return toPage(quotes.slice(query.offset), query);
  },
);
