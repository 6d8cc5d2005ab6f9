import { pharmacyOf } from '../../platform/caller';
import { action } from '../../platform/http/endpoint';
import type { Tx } from '../../platform/transaction';
import { followQuotes } from './follow-quotes';
import { lockReceivedRequest } from './lock-request';

export async function retireQuote(tx: Tx, key: { requestId: string; pharmacyId: string }): Promise<void> {
  await tx.db
    .updateTable('quotes')
    .set({ withdrawnAt: tx.now })
    .where((eb) => eb.and(key))
    .where('withdrawnAt', 'is', null)
    .execute();
}

export const withdrawQuote = action(
  'DELETE /quote-requests/:id/quote',
  async (tx, { caller, params, services }) => {
    const request = await lockReceivedRequest(tx, caller, params.id);
    const pharmacyId = pharmacyOf(caller);
    await retireQuote(tx, { requestId: request.id, pharmacyId });
    await followQuotes(tx, services, request, pharmacyId);
    return {};
  },
);

/** Final: the pharmacy gives up its quote, if any, and its access to the request. */
export const declineRequest = action(
  'POST /quote-requests/:id/decline',
  async (tx, { caller, params, services }) => {
    const request = await lockReceivedRequest(tx, caller, params.id);
    const key = { requestId: request.id, pharmacyId: pharmacyOf(caller) };
    await tx.db
      .updateTable('requestRecipients')
      .set({ declined: true })
      .where((eb) => eb.and(key))
      .execute();
    await retireQuote(tx, key);
    await followQuotes(tx, services, request, key.pharmacyId);
    return {};
  },
);
