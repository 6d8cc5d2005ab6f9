import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { closeUnfinished, lockOpenConsultations } from '../consultations/move-consultation';
import { lockOpenVisits, moveVisit } from '../wellness/move-visit';

/** A cascade tells nobody. So the bookings of these profiles are cancelled first, and the staff's queues reloaded. */
export async function prepareErasure(
  tx: Tx,
  services: Services,
  which: { id: string } | { ownerUserId: string },
): Promise<void> {
  const profiles = tx.db
    .selectFrom('profiles')
    .select('id')
    .where((eb) => eb.and(which));
  for (const consultation of await lockOpenConsultations(tx).where('profileId', 'in', profiles).execute())
    await closeUnfinished(tx, services, consultation, 'by_patient');
  for (const visit of await lockOpenVisits(tx).where('profileId', 'in', profiles).execute())
    await moveVisit(tx, services, visit, { status: 'cancelled' });

  tx.announce('requests', 'role:pharmacy');
  tx.announce('consultations', 'role:doctor');
  tx.announce('messages', 'role:doctor');
  tx.announce('visits', 'role:provider');
  tx.announce('complaints', 'role:support');
}
