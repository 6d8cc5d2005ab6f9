import { MODES_BY_ROLE } from '@furasira/contract/rules/slots';
import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requirePatient } from '../family/patient-access';
import { saveAddress } from '../places/addresses';
import { requireRoomToBook } from '../slots/booking-cap';
import { takeSlot } from '../slots/take-slot';
import { tellOfVisit } from './move-visit';
import { readVisit } from './read-visits';

async function requireHomeVisits(tx: Tx, providerId: string): Promise<void> {
  await tx.db
    .selectFrom('practitioners')
    .select('userId')
    .where((eb) => eb.and({ userId: providerId, homeVisits: true }))
    .executeTakeFirstOrThrow(() => new Refusal('no_home_visits'));
}

export const requestVisit = action('POST /visits', async (tx, { caller, body, services }) => {
  const { userId } = caller;
  await requirePatient(tx.db, caller, body.profileId);
  await requireRoomToBook(tx, userId, 'visits');
  const { practitionerId: providerId, startsAt } = await takeSlot(tx, {
    ...body,
    modes: MODES_BY_ROLE.provider,
  });
  if (body.address) await requireHomeVisits(tx, providerId);

  const address = body.address && JSON.stringify(await saveAddress(tx, userId, body.address));
  const visit = await tx.db
    .insertInto('visits')
    .values({ ...body, address, providerId, startsAt, userId })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tellOfVisit(tx, services, visit, userId);
  return readVisit(tx, caller, visit.id);
});
