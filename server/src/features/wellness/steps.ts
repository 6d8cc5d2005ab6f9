import { visitCanMove, type VisitStatus } from '@furasira/contract/rules/visits';
import { action, type Endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { lockOpenVisits, moveVisit } from './move-visit';
import { readVisit } from './read-visits';

function step(route: `POST /visits/:id/${'confirm' | 'finish' | 'cancel'}`, status: VisitStatus): Endpoint {
  return action(route, async (tx, { caller, params, services }) => {
    const { id } = await readVisit(tx, caller, params.id);
    const open = await lockOpenVisits(tx).where('id', '=', id).executeTakeFirst();
    if (!open || !visitCanMove(open.status, status)) throw new Refusal('already_changed');
    await moveVisit(tx, services, open, { status, authorId: caller.userId });
    return readVisit(tx, caller, id);
  });
}

export const confirmVisit = step('POST /visits/:id/confirm', 'confirmed');
export const finishVisit = step('POST /visits/:id/finish', 'done');
export const cancelVisit = step('POST /visits/:id/cancel', 'cancelled');
