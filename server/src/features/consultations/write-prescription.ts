import type { Insertable } from 'kysely';
import type { DoctorPrescriptions } from '../../platform/database/tables';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { tellParties } from './tell-parties';
import { newVerifyCode } from './verify-code';

type Draft = Omit<Insertable<DoctorPrescriptions>, 'verifyCode' | 'statusAt'>;

/** Stores a valid prescription under a code that no other has, and tells the patient. */
export async function writePrescription(tx: Tx, services: Services, draft: Draft): Promise<string> {
  const written = await tx.db
    .insertInto('doctorPrescriptions')
    .values({ ...draft, lines: JSON.stringify(draft.lines), verifyCode: newVerifyCode(), statusAt: tx.now })
    .onConflict((conflict) => conflict.column('verifyCode').doNothing())
    .returning(['id', 'doctorId', 'profileId', 'userId'])
    .executeTakeFirst();
  if (!written) return writePrescription(tx, services, draft);
  await tellParties(tx, services, written, { patient: 'prescription_issued' });
  return written.id;
}
