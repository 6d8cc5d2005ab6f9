import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { requireDependant } from '../family/patient-access';
import { prepareErasure } from './prepare-erasure';

export const deleteDependant = action(
  'DELETE /family/:id',
  async (tx, { caller, params: { id }, services }) => {
    await requireDependant(tx, caller, id);
    const openOrder = await tx.db
      .selectFrom('orders')
      .select('id')
      .where('profileId', '=', id)
      .where('closedAt', 'is', null)
      .executeTakeFirst();
    if (openOrder) throw new Refusal('open_orders');

    await prepareErasure(tx, services, { id });
    await tx.db.deleteFrom('profiles').where('id', '=', id).execute();
    for (const topic of ['family', 'requests', 'consultations', 'visits'] as const)
      tx.announce(topic, `user:${caller.userId}`);
    return {};
  },
);
