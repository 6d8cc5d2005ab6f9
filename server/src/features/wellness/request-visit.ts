import { MODES_BY_ROLE } from '@furasira/contract/rules/slots';
import { OPEN_VISIT_STATUSES } from '@furasira/contract/rules/visits';
import { takeTurn } from '../../platform/database/lock';
import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { requirePatient } from '../family/patient-access';
import { saveAddress } from '../places/addresses';
import { takeSlot } from '../slots/take-slot';
import { tellOfVisit } from './move-visit';
import { readVisit } from './read-visits';

const MOST_OPEN_VISITS = 10;

export const requestVisit = action('POST /visits', async (tx, { caller, body, services }) => {
  const { userId } = caller;
  await requirePatient(tx.db, caller, body.profileId);
  await takeTurn(tx, `visits:${userId}`);
  const open = await tx.db.selectFrom('visits').select('id').where('userId', '=', userId).where('status', 'in', OPEN_VISIT_STATUSES).execute();
  if (open.length >= MOST_OPEN_VISITS) throw new Refusal('too_many_visits', { limit: MOST_OPEN_VISITS });

  const { practitionerId: providerId, startsAt } = await takeSlot(tx, { ...body, modes: MODES_BY_ROLE.provider });
  const { homeVisits } = await tx.db.selectFrom('practitioners').select('homeVisits').where('userId', '=', providerId).executeTakeFirstOrThrow();
  if (body.address && !homeVisits) throw new Refusal('no_home_visits');

  const address = body.address && JSON.stringify(await saveAddress(tx, userId, body.address));
  const { id } = await tx.db.insertInto('visits').values({ ...body, address, providerId, startsAt, userId }).returning('id').executeTakeFirstOrThrow();
  await tellOfVisit(tx, services, id, userId);
  return readVisit(tx.db, caller, id);
});
