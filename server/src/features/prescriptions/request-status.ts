import type { RequestStatus } from '@furasira/contract/rules/quotes';
import { sql, type RawBuilder } from 'kysely';
import { isStandingQuote } from './list-quotes';

// These expressions read the enclosing query's `prescriptionRequests` row.

const liveOrder = sql`from orders
  where orders.request_id = prescription_requests.id and orders.status <> 'cancelled'`;

export const chosenPharmacyId = sql<string | null>`(select orders.pharmacy_id ${liveOrder})`;

/** The status as people see it. It does not wait for the sweep to say `expired`. */
export function requestStatus(now: Date): RawBuilder<RequestStatus> {
  return sql`case
    when exists (select ${liveOrder}) then 'chosen'
    when prescription_requests.status in ('sent', 'quoted') and prescription_requests.expires_at <= ${now} then 'expired'
    when prescription_requests.status = 'quoted' and not exists (select from quotes
      where quotes.request_id = prescription_requests.id and ${isStandingQuote}) then 'sent'
    else prescription_requests.status::text end`;
}

/** Pharmacies may still quote, and the patient choose. */
export function isOpenRequest(now: Date): RawBuilder<boolean> {
  return sql`(prescription_requests.status in ('sent', 'quoted')
    and prescription_requests.expires_at > ${now} and not exists (select ${liveOrder}))`;
}
