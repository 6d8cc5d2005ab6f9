import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { dispatch } from './dispatch';
import { lockOwnRequest } from './lock-request';
import { readRequest } from './read-request';
import { isOpenRequest } from './request-status';

/** A doctor's prescription is replaced when the order that used it is cancelled. */
async function latestIssue(tx: Tx, prescriptionId: string): Promise<string> {
  const { replacementId } = await tx.db
    .selectFrom('doctorPrescriptions')
    .select('replacementId')
    .where('id', '=', prescriptionId)
    .executeTakeFirstOrThrow();
  return replacementId ? latestIssue(tx, replacementId) : prescriptionId;
}

/** A new request with the same contents, from the same place. While that one is open, it is the answer. */
export const sendAgain = action('POST /prescriptions/:id/send-again', async (tx, call) => {
  const { caller, params } = call;
  const ended = await lockOwnRequest(tx, caller, params.id);
  const { status, lat, lng } = ended;
  if ((status !== 'expired' && status !== 'cancelled') || lat === null || lng === null) {
    throw new Refusal('already_changed');
  }

  const doctorPrescriptionId =
    ended.doctorPrescriptionId && (await latestIssue(tx, ended.doctorPrescriptionId));
  const twin = await tx.db
    .selectFrom('prescriptionRequests')
    .select('id')
    .where('userId', '=', caller.userId)
    .where('fileRefs', '=', (eb) => eb.val(ended.fileRefs))
    .where('doctorPrescriptionId', 'is not distinct from', doctorPrescriptionId)
    .where(isOpenRequest(tx.now))
    .executeTakeFirst();
  return twin
    ? readRequest(tx, caller, twin.id)
    : dispatch(tx, call, { ...ended, id: undefined, doctorPrescriptionId, lat, lng });
});
