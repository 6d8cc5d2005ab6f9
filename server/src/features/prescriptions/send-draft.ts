import { isOpenStatus } from '@furasira/contract/rules/quotes';
import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { filePrescription } from '../records/file-prescription';
import { dispatch } from './dispatch';
import { lockOwnRequest } from './lock-request';
import { readRequest } from './read-request';

export const sendDraft = action('POST /prescriptions/:id/send', async (tx, call) => {
  const { caller, params, body } = call;
  const draft = await lockOwnRequest(tx, caller, params.id);
  // A phone that was killed before it heard the answer sends again.
  if (isOpenStatus(draft.status)) return readRequest(tx, caller, draft.id);
  if (draft.status !== 'draft') throw new Refusal('request_closed');

  if (draft.extraction === 'pending') {
    await tx.db
      .updateTable('prescriptionRequests')
      .set({ extraction: 'none' })
      .where('id', '=', draft.id)
      .execute();
  }
  const request = await dispatch(tx, call, {
    ...draft,
    ...body,
    profileId: body.profileId ?? draft.profileId,
  });

  if (draft.extractConsent) {
    const lines = body.lines.filter(({ sure }) => sure).map(({ name, dose, qty }) => ({ name, dose, qty }));
    await filePrescription(tx, { profileId: request.profileId, fileRefs: draft.fileRefs, lines });
  }
  return request;
});
