import type { QuoteLine } from '@furasira/contract/routes/prescriptions';
import { lineTitle, suppliedLines } from '@furasira/contract/rules/quotes';
import { action } from '../../platform/http/endpoint';
import { notFound, Refusal } from '../../platform/refusal';
import { createOrder } from '../orders/create-order';
import { stopAsking } from './close-request';
import { isStandingQuote } from './list-quotes';
import { lockOwnRequest, requireOpen } from './lock-request';

export const chooseQuote = action(
  'POST /quotes/:id/choose',
  async (tx, { caller, params, body, services }) => {
    const quotes = tx.db.selectFrom('quotes').where('quotes.id', '=', params.id);
    const { requestId } = await quotes.select('requestId').executeTakeFirstOrThrow(notFound);
    const request = await lockOwnRequest(tx, caller, requestId);
    requireOpen(request);

    const { lines, ...pharmacy } = await quotes
      .innerJoin('pharmacies', 'pharmacies.id', 'pharmacyId')
      .select(['lines', 'pharmacyId', 'publicNumber as pharmacyNumber'])
      .where(isStandingQuote)
      .$narrowType<{ lines: QuoteLine[] }>()
      .executeTakeFirstOrThrow(() => new Refusal('quote_changed'));
    const point = await tx.db
      .updateTable('prescriptionRequests')
      .set({ everChosen: true })
      .where('id', '=', requestId)
      .returning(['lat', 'lng'])
      .$narrowType<{ lat: number; lng: number }>()
      .executeTakeFirstOrThrow();
    await stopAsking(tx, services, request);

    return createOrder(tx, services, {
      ...body,
      ...pharmacy,
      caller,
      point,
      requestId,
      quoteId: params.id,
      profileId: request.profileId,
      doctorPrescriptionId: request.doctorPrescriptionId,
      lines: suppliedLines(lines).map((line) => ({
        ...line,
        name: lineTitle(line),
        medicineId: line.medicineId ?? null,
      })),
    });
  },
);
