import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import { action } from '../../platform/http/endpoint';
import type { Services } from '../../platform/services';
import { sweepEach } from '../../platform/sweep-each';
import type { Tx } from '../../platform/transaction';
import { lockOwnRequest, requireOpen } from './lock-request';
import { readRequest } from './read-request';
import { chosenPharmacyId } from './request-status';

export type RequestKey = Record<'id' | 'userId', string>;

/** After a choice, a cancellation or expiry: no more reminders, and it leaves the pharmacies' inboxes. */
export async function stopAsking(tx: Tx, { push }: Services, { id, userId }: RequestKey): Promise<void> {
  await push.cancel(tx, id);
  const asked = await tx.db
    .selectFrom('requestRecipients')
    .select('pharmacyId')
    .where('requestId', '=', id)
    .execute();
  tx.announce(
    'requests',
    `user:${userId}`,
    ...asked.map(({ pharmacyId }) => `pharmacy:${pharmacyId}` as const),
  );
}

async function takeConsentBack(tx: Tx, draftId: string): Promise<void> {
  await tx.db
    .updateTable('prescriptionRequests')
    .set({ extractConsent: false, extraction: 'none', lines: '[]' })
    .where('id', '=', draftId)
    .execute();
}

/** The requests that are open, or that cancelling their order would reopen. */
export function lockUnendedRequests(tx: Tx): SelectQueryBuilder<DB, 'prescriptionRequests', RequestKey> {
  return tx.db
    .selectFrom('prescriptionRequests')
    .select(['id', 'userId'])
    .where(sql<boolean>`status in ('sent', 'quoted')`)
    .forUpdate();
}

export async function endRequest(
  tx: Tx,
  services: Services,
  request: RequestKey,
  status: 'cancelled' | 'expired',
): Promise<void> {
  const { orderedFrom } = await tx.db
    .updateTable('prescriptionRequests')
    .set({ status })
    .where('id', '=', request.id)
    .returning(chosenPharmacyId.as('orderedFrom'))
    .executeTakeFirstOrThrow();
  if (orderedFrom) return;
  await stopAsking(tx, services, request);
  if (status === 'expired')
    await services.push.schedule(tx, {
      userId: request.userId,
      kind: 'request_expired',
      subjectId: request.id,
    });
}

export const cancelRequest = action(
  'POST /prescriptions/:id/cancel',
  async (tx, { caller, params, services }) => {
    const request = await lockOwnRequest(tx, caller, params.id);
    if (request.status === 'draft') await takeConsentBack(tx, request.id);
    else requireOpen(request);
    await endRequest(tx, services, request, 'cancelled');
    return readRequest(tx, caller, request.id);
  },
);

export function expireRequests(services: Services): Promise<void> {
  return sweepEach(
    services,
    (tx) => lockUnendedRequests(tx).where('expiresAt', '<=', tx.now),
    (tx, request) => endRequest(tx, services, request, 'expired'),
  );
}
