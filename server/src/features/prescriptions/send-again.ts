import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { dispatch } from './dispatch';
import { lockOwnRequest } from './lock-request';
import { readRequest } from './read-request';
import { isOpenRequest } from './request-status';

/** A new request with the same contents, from the same place. While that one is open, it is the answer. */
export const sendAgain = action('POST /prescriptions/:id/send-again', async (tx, call) => {
  const { caller, params } = call;
  const ended = await lockOwnRequest(tx, caller, params.id);
  const { status, lat, lng } = ended;
  if ((status !== 'expired' && status !== 'cancelled') || lat === null || lng === null) {
    throw new Refusal('already_changed');
  }

  const twin = await tx.db
    .selectFrom('prescriptionRequests')
    .select('id')
    .where('userId', '=', caller.userId)
    .where('fileRefs', '=', (eb) => eb.val(ended.fileRefs))
    .where('doctorPrescriptionId', 'is not distinct from', ended.doctorPrescriptionId)
    .where(isOpenRequest(tx.now))
    .executeTakeFirst();
  return twin ? readRequest(tx, caller, twin.id) : dispatch(tx, call, { ...ended, id: undefined, lat, lng });
});
