import type { Caller } from '../../platform/caller';
import type { Services } from '../../platform/services';
import { chosenPharmacyId, isOpenRequest } from './request-status';

/** A pharmacy sees a photo while it may quote on it, and afterwards only if it has the order. */
export async function maySeeRequestPhoto(
  { db, clock }: Services,
  { pharmacyId }: Caller,
  fileRef: string,
): Promise<boolean> {
  if (!pharmacyId) return false;
  const request = await db
    .selectFrom('prescriptionRequests')
    .innerJoin('requestRecipients', 'requestId', 'id')
    .select('id')
    .where('fileRefs', '@>', (eb) => eb.val([fileRef]))
    .where('pharmacyId', '=', pharmacyId)
    .where('declined', '=', false)
    .where((eb) => eb.or([isOpenRequest(clock.now()), eb(chosenPharmacyId, '=', pharmacyId)]))
    .executeTakeFirst();
  return request !== undefined;
}
