import { endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { retirePractitioner } from '../consultations/retire-practitioner';
import { leaveFamily } from '../family/leave-family';
import { anonymiseOrders } from '../orders/leaving-account';
import { announceErasure } from './announce-erasure';
import { planDeletion } from './deletion-plan';

export const deleteAccount = endpoint('DELETE /me', async ({ transact, realtime, push }, { caller }) => {
  const { userId } = caller;
  await transact(async (tx) => {
    // A new order needs this row, so none can slip in between the check and the deletion.
    await tx.db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
    const { waitsFor } = await planDeletion(tx, caller);
    if (waitsFor) throw new Refusal(waitsFor);

    await retirePractitioner(tx, { push }, userId);
    await anonymiseOrders(tx, userId);
    await leaveFamily(tx, userId);
    await tx.db.deleteFrom('users').where('id', '=', userId).execute();
    announceErasure(tx);
  });
  realtime.in(`user:${userId}`).disconnectSockets(true);
  return {};
});
