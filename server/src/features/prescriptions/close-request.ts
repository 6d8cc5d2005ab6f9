import { sql } from 'kysely';
import { action } from '../../platform/http/endpoint';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { lockOwnRequest, requireOpen } from './lock-request';
import { readRequest } from './read-request';
import { chosenPharmacyId } from './request-status';

/** After a choice, a cancellation or expiry: no more reminders, and it leaves the pharmacies' inboxes. */
export async function stopAsking(tx: Tx, { push }: Services, { id, userId }: { id: string; userId: string }): Promise<void> {
  await push.cancel(tx, id);
  const asked = await tx.db.selectFrom('requestRecipients').select('pharmacyId').where('requestId', '=', id).execute();
  tx.announce('requests', `user:${userId}`, ...asked.map(({ pharmacyId }) => `pharmacy:${pharmacyId}` as const));
}

export const cancelRequest = action('POST /prescriptions/:id/cancel', async (tx, { caller, params, services }) => {
  const request = await lockOwnRequest(tx, caller, params.id);
  const isDraft = request.status === 'draft';
  if (!isDraft) requireOpen(request);
  await tx.db
    .updateTable('prescriptionRequests')
    // Cancelling a draft is also how consent is taken back, so what was read goes with it.
    .set({ status: 'cancelled', ...(isDraft && { extractConsent: false, extraction: 'none', lines: '[]' }) })
    .where('id', '=', request.id)
    .execute();
  await stopAsking(tx, services, request);
  return readRequest(tx, caller, request.id);
});

export function expireRequests(services: Services): Promise<void> {
  return services.transact(async (tx) => {
    const expired = await tx.db
      .updateTable('prescriptionRequests')
      .set({ status: 'expired' })
      .where(sql<boolean>`status in ('sent', 'quoted')`)
      .where('expiresAt', '<=', tx.now)
      .returning('id')
      .execute();
    const unchosen = await tx.db
      .selectFrom('prescriptionRequests')
      .select(['id', 'userId'])
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(expired.map(({ id }) => id)))))
      .where(chosenPharmacyId, 'is', null)
      .execute();
    for (const request of unchosen) {
      await stopAsking(tx, services, request);
      await services.push.schedule(tx, { userId: request.userId, kind: 'request_expired', subjectId: request.id });
    }
  });
}
