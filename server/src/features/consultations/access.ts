import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../platform/caller';
import { isOnPatientSide } from '../family/patient-side';

export function isPartyTo(
  table: 'consultations' | 'doctorPrescriptions',
  caller: Caller,
): RawBuilder<boolean> {
  return caller.role === 'doctor'
    ? sql`${sql.table(table)}.doctor_id = ${caller.userId}`
    : isOnPatientSide(table, caller);
}
