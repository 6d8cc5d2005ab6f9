import { DAY, shift } from '@furasira/contract/rules/time';
import { OPEN_VISIT_STATUSES, visitCanMove, type VisitStatus } from '@furasira/contract/rules/visits';
import { sql } from 'kysely';
import { action, type Endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { freeSlot } from '../slots/take-slot';
import { readVisit } from './read-visits';

/** Everyone concerned sees the change; all but its author are notified. */
export async function tellOfVisit(
  tx: Tx,
  { push }: Pick<Services, 'push'>,
  id: string,
  authorId?: string,
): Promise<void> {
  const { status, ...parties } = await tx.db
    .selectFrom('visits')
    .leftJoin('users as patient', 'patient.profileId', 'visits.profileId')
    .select(['status', 'providerId', 'userId', 'patient.id as patientUserId'])
    .where('visits.id', '=', id)
    .executeTakeFirstOrThrow();

  for (const userId of new Set(Object.values(parties).filter((party) => party !== null))) {
    tx.announce('visits', `user:${userId}`);
    const isNews = status === 'requested' ? userId === parties.providerId : userId !== authorId;
    if (isNews && status !== 'done')
      await push.schedule(tx, { userId, kind: `visit_${status}`, subjectId: id });
  }
}

async function moveVisit(tx: Tx, id: string, status: VisitStatus): Promise<void> {
  const visit = await tx.db
    .selectFrom('visits')
    .select(['status', 'slotId'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (!visitCanMove(visit.status, status)) throw new Refusal('already_changed');
  const freed = status === 'cancelled' && visit.slotId;
  await tx.db
    .updateTable('visits')
    .set({ status, slotId: freed ? null : undefined })
    .where('id', '=', id)
    .execute();
  if (freed) await freeSlot(tx, freed);
}

function step(route: `POST /visits/:id/${'confirm' | 'finish' | 'cancel'}`, status: VisitStatus): Endpoint {
  return action(route, async (tx, { caller, params: { id }, services }) => {
    const visit = await readVisit(tx.db, caller, id);
    await moveVisit(tx, id, status);
    await tellOfVisit(tx, services, id, caller.userId);
    return { ...visit, status };
  });
}

export const confirmVisit = step('POST /visits/:id/confirm', 'confirmed');
export const finishVisit = step('POST /visits/:id/finish', 'done');
export const cancelVisit = step('POST /visits/:id/cancel', 'cancelled');

/** One that was never confirmed lapses at its hour; a confirmed one counts as done the day after. */
export function closePastVisits(services: Services): Promise<void> {
  return services.transact(async (tx) => {
    const past = await tx.db
      .selectFrom('visits')
      .select(['id', 'status'])
      .where((eb) =>
        eb.or([
          eb('status', '=', sql.lit('requested')).and('startsAt', '<', tx.now),
          eb('status', '=', sql.lit('confirmed')).and('startsAt', '<', shift(tx.now, -DAY)),
        ]),
      )
      .forUpdate()
      .skipLocked()
      .execute();
    for (const { id, status } of past) {
      await moveVisit(tx, id, status === 'requested' ? 'cancelled' : 'done');
      await tellOfVisit(tx, services, id);
    }
  });
}

export async function cancelVisitsOf(
  tx: Tx,
  services: Pick<Services, 'push'>,
  providerId: string,
): Promise<void> {
  const open = await tx.db
    .selectFrom('visits')
    .select('id')
    .where('providerId', '=', providerId)
    .where('status', 'in', OPEN_VISIT_STATUSES)
    .forUpdate()
    .execute();
  for (const { id } of open) {
    await moveVisit(tx, id, 'cancelled');
    await tellOfVisit(tx, services, id, providerId);
  }
}
