import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../platform/caller';

/** A consultation and its prescription concern the doctor, the patient, and whoever booked for the patient. */
export function isPartyTo(
  table: 'consultations' | 'doctorPrescriptions',
  caller: Caller,
): RawBuilder<boolean> {
  const row = sql.table(table);
  return caller.role === 'doctor'
    ? sql`${row}.doctor_id = ${caller.userId}`
    : sql`(${row}.user_id = ${caller.userId} or ${row}.profile_id = ${caller.profileId})`;
}
