import type { PrescriptionContent } from '@furasira/contract/routes/consultations';
import { ageAt } from '@furasira/contract/rules/time';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../platform/caller';
import type { DB } from '../../platform/database/tables';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { openProfiles, type Reading } from '../records/record-gate';
import { isPartyTo } from './access';

type PrescriptionView = Answer<'GET /doctor-prescriptions/:id'>;
type Prescriptions = SelectQueryBuilder<DB, 'doctorPrescriptions', object>;

/** One of `among`, with the patient's age on the day it was written. */
export async function readPrescription(among: Prescriptions, id: string): Promise<PrescriptionView> {
  const { name, birthDate, ...prescription } = await among
    .innerJoin('profiles', 'profiles.id', 'doctorPrescriptions.profileId')
    .select(['doctorPrescriptions.id', 'profileId', 'doctorName', 'lines', 'advice', 'verifyCode'])
    .select(['status', 'statusAt', 'issuedAt', 'replacementId', 'profiles.name', 'profiles.birthDate'])
    .where('doctorPrescriptions.id', '=', id)
    .$narrowType<Pick<PrescriptionContent, 'lines'>>()
    .executeTakeFirstOrThrow(notFound);
  return { ...prescription, patient: { name, age: ageAt(birthDate, prescription.issuedAt) } };
}

/** For its parties, and for whoever may open the record in which it is filed: a minor's guardian. */
export function readOwnPrescription(reading: Reading, caller: Caller, id: string): Promise<PrescriptionView> {
  return readPrescription(
    reading.db
      .selectFrom('doctorPrescriptions')
      .where((eb) =>
        eb.or([
          isPartyTo('doctorPrescriptions', caller),
          eb('profileId', 'in', openProfiles(reading, caller)),
        ]),
      ),
    id,
  );
}

export const getPrescription = endpoint(
  'GET /doctor-prescriptions/:id',
  ({ db, clock }, { caller, params }) => readOwnPrescription({ db, now: clock.now() }, caller, params.id),
);
