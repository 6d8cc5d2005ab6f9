import type { VisitStatus } from '@furasira/contract/rules/visits';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { DB, Visits } from '../../platform/database/tables';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { patientSideOf } from '../family/patient-side';
import { freeSlot } from '../slots/take-slot';

type VisitRow = Selectable<Visits>;
type Messengers = Pick<Services, 'push'>;

export function lockOpenVisits(tx: Tx): SelectQueryBuilder<DB, 'visits', VisitRow> {
  return tx.db
    .selectFrom('visits')
    .selectAll()
    .where(sql<boolean>`status in ('requested', 'confirmed')`)
    .forNoKeyUpdate();
}

/** Everyone concerned sees the change; all but its author are notified. */
export async function tellOfVisit(
  tx: Tx,
  { push }: Messengers,
  visit: VisitRow,
  authorId?: string,
): Promise<void> {
  const { id: subjectId, status, providerId } = visit;
  for (const userId of [providerId, ...(await patientSideOf(tx.db, visit))]) {
    tx.announce('visits', `user:${userId}`);
    const isNews = status === 'requested' ? userId === providerId : userId !== authorId;
    if (isNews && status !== 'done') await push.schedule(tx, { userId, kind: `visit_${status}`, subjectId });
  }
}

/** Changes a locked visit's status, with all that follows from it. */
export async function moveVisit(
  tx: Tx,
  services: Messengers,
  visit: VisitRow,
  { status, authorId }: { status: VisitStatus; authorId?: string },
): Promise<void> {
  const cancelled = status === 'cancelled';
  await tx.db
    .updateTable('visits')
    .set({ status, ...(cancelled && { slotId: null }) })
    .where('id', '=', visit.id)
    .execute();
  if (cancelled && visit.slotId) await freeSlot(tx, visit.slotId);
  await tellOfVisit(tx, services, { ...visit, status }, authorId);
}

export async function cancelVisitsOf(tx: Tx, services: Messengers, providerId: string): Promise<void> {
  for (const visit of await lockOpenVisits(tx).where('providerId', '=', providerId).execute())
    await moveVisit(tx, services, visit, { status: 'cancelled', authorId: providerId });
}
