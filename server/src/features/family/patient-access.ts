import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import type { ProfileRelation } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';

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

/** Locks a relative who has no sign-in, and whose profile the caller therefore manages. */
export function requireDependant(
  tx: Tx,
  caller: Caller,
  profileId: string,
): Promise<{ relation: ProfileRelation }> {
  return tx.db
    .selectFrom('profiles')
    .select('relation')
    .where((eb) => eb.and({ id: profileId, ownerUserId: caller.userId }))
    .where('relation', '<>', 'self')
    .where('linkedUserId', 'is', null)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
}
