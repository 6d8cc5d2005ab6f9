import { DAY, shift } from '@furasira/contract/rules/time';
import type { Services } from '../../platform/services';
import { sweepEach } from '../../platform/sweep-each';
import { lockOpenVisits, moveVisit } from './move-visit';

/** One that was never confirmed lapses at its hour; a confirmed one counts as done the day after. */
export function closeOverdueVisits(services: Services): Promise<void> {
  return sweepEach(
    services,
    (tx) =>
      lockOpenVisits(tx)
        .where('startsAt', '<', tx.now)
        .where((eb) => eb('status', '=', 'requested').or('startsAt', '<', shift(tx.now, -DAY))),
    (tx, visit) =>
      moveVisit(tx, services, visit, { status: visit.status === 'requested' ? 'cancelled' : 'done' }),
  );
}
