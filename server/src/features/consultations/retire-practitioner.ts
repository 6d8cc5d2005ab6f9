import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { withdrawPractitioner } from '../slots/practitioners';
import { closeUnfinished, lockOpenConsultations } from './move-consultation';

/** For someone who stops being a doctor or a provider. It does nothing to anyone else. */
export async function retirePractitioner(
  tx: Tx,
  services: Pick<Services, 'push'>,
  userId: string,
): Promise<void> {
  for (const consultation of await lockOpenConsultations(tx).where('doctorId', '=', userId).execute())
    await closeUnfinished(tx, services, consultation, 'by_doctor');
  await withdrawPractitioner(tx, userId);
}
