import { action } from '../../platform/http/endpoint';
import { requireDependant } from './patient-access';

export const editDependant = action('PATCH /family/:id', async (tx, { caller, params, body }) => {
  await requireDependant(tx, caller, params.id);
  await tx.db.updateTable('profiles').set(body).where('id', '=', params.id).execute();
  tx.announce('family', `user:${caller.userId}`);
  return {};
});
