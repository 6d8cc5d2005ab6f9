import { endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { retirePractitioner } from '../consultations/retire-practitioner';
import { leaveFamily } from '../family/leave-family';
import { anonymiseOrders } from '../orders/leaving-account';
import { planDeletion } from './deletion-plan';
import { prepareErasure } from './prepare-erasure';

export const deleteAccount = endpoint('DELETE /me', async (services, { caller }) => {
  const { userId } = caller;
  await services.transact(async (tx) => {
    // A new order needs this row, so none can slip in between the check and the deletion.
    await tx.db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
    const { waitsFor } = await planDeletion(tx, caller);
    if (waitsFor) throw new Refusal(waitsFor);

    await retirePractitioner(tx, services, userId);
    await anonymiseOrders(tx, userId);
    await leaveFamily(tx, userId);
    await prepareErasure(tx, services, { ownerUserId: userId });
    await tx.db.deleteFrom('users').where('id', '=', userId).execute();
  });
  services.realtime.in(`user:${userId}`).disconnectSockets(true);
  return {};
});
