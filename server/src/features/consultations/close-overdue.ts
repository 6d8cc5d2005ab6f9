import { HOUR, shift } from '@furasira/contract/rules/time';
import type { Services } from '../../platform/services';
import { sweepEach } from '../../platform/sweep-each';
import { closeUnfinished, lockOpenConsultations } from './move-consultation';

const PATIENT_LATENESS = HOUR;
const LONGEST_WAIT_OR_CONSULTATION = 3 * HOUR;

/** Closes those that nobody came to, and those that the doctor began and never ended. */
export function closeOverdueConsultations(services: Services): Promise<void> {
  return sweepEach(
    services,
    (tx) =>
      lockOpenConsultations(tx)
        .where('endsAt', '<', shift(tx.now, -PATIENT_LATENESS))
        .where((eb) =>
          eb('status', '=', 'booked').or('statusAt', '<', shift(tx.now, -LONGEST_WAIT_OR_CONSULTATION)),
        ),
    (tx, consultation) => closeUnfinished(tx, services, consultation, 'missed'),
  );
}
