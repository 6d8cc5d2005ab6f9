import type { Caller } from '../../platform/caller';
import type { Services } from '../../platform/services';
import { chosenPharmacyId, isOpenRequest } from './request-status';

/** Its sender always may. A pharmacy may while it can quote, and afterwards only if it has the order. */
export async function maySeeRequestPhoto(
  { db, clock }: Services,
  { userId, pharmacyId }: Caller,
  fileRef: string,
): Promise<boolean> {
  const requests = db
    .selectFrom('prescriptionRequests')
    .select('id')
    .where('fileRefs', '@>', (eb) => eb.val([fileRef]));
  const seen = pharmacyId
    ? requests
        .innerJoin('requestRecipients', 'requestId', 'id')
        .where((eb) => eb.and({ pharmacyId, declined: false }))
        .where((eb) => eb.or([isOpenRequest(clock.now()), eb(chosenPharmacyId, '=', pharmacyId)]))
    : requests.where('userId', '=', userId);
  return (await seen.executeTakeFirst()) !== undefined;
}
