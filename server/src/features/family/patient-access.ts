import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { notFound } from '../../platform/refusal';

export interface Patient {
  id: string;
  name: string;
  birthDate: string;
}

/** A profile that the caller may order and book for. This says nothing of its record. */
export function requirePatient(db: Db, caller: Caller, profileId: string): Promise<Patient> {
  return db
    .selectFrom('profiles')
    .select(['id', 'name', 'birthDate'])
    .where('id', '=', profileId)
    .where((eb) => eb.or({ ownerUserId: caller.userId, linkedUserId: caller.userId }))
    .executeTakeFirstOrThrow(notFound);
}
