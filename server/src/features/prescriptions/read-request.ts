import type { ReadLine } from '@furasira/contract/routes/prescriptions';
import { REQUEST_RULES } from '@furasira/contract/rules/quotes';
import { shift } from '@furasira/contract/rules/time';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../../platform/caller';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { isOpenAt } from '../pharmacies/nearby';
import { requestStatus } from './request-status';

export type RequestAnswer = Answer<'GET /prescriptions/:id'>;

export async function readRequest(
  { db, now }: Pick<Tx, 'db' | 'now'>,
  caller: Caller,
  id: string,
): Promise<RequestAnswer> {
  const request = await db
    .selectFrom('prescriptionRequests')
    .select(['id', 'profileId', 'fileRefs', 'extractConsent', 'extraction', 'lines', 'note'])
    .select(['createdAt', 'sentAt', 'expiresAt', requestStatus(now).as('status')])
    .select((eb) => [
      eb
        .selectFrom('requestRecipients')
        .innerJoin('pharmacies', 'pharmacies.id', 'pharmacyId')
        .select(eb.fn.countAll<number>().as('count'))
        .where('requestId', '=', id)
        .where('declined', '=', false)
        .where(isOpenAt(now))
        .as('openPharmacies'),
      eb
        .selectFrom('notifications')
        .select(eb.fn.countAll<number>().as('count'))
        .where((sent) =>
          sent.and({ userId: caller.userId, subjectId: id, kind: 'quote_reminder', delivered: true }),
        )
        .whereRef('at', '>', 'firstQuotedAt')
        .as('remindersSent'),
      jsonObjectFrom(
        eb
          .selectFrom('orders')
          .select(['orders.id', 'orders.quoteId', 'orders.status'])
          .where('requestId', '=', id)
          .where('orders.status', '<>', 'cancelled'),
      ).as('order'),
    ])
    .where((eb) => eb.and({ id, userId: caller.userId }))
    .$narrowType<{ lines: ReadLine[]; openPharmacies: number; remindersSent: number }>()
    .executeTakeFirstOrThrow(notFound);

  // Nobody is kept waiting on a worker that is busy or down.
  const overdue =
    request.extraction === 'pending' && shift(request.createdAt, REQUEST_RULES.readingMs) <= now;
  return overdue ? { ...request, extraction: 'failed' } : request;
}

export const getRequest = endpoint('GET /prescriptions/:id', ({ db, clock }, { caller, params }) =>
  readRequest({ db, now: clock.now() }, caller, params.id),
);
