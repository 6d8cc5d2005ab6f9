import type { Practitioner } from '@furasira/contract/routes/slots';
import { SPECIALTIES_BY_ROLE, type PractitionerRole, type Specialty } from '@furasira/contract/rules/slots';
import { expressionBuilder, type Expression, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../../platform/caller';
import type { DB } from '../../platform/database/tables';
import { action, endpoint } from '../../platform/http/endpoint';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';

const PRACTICE = ['specialty', 'place', 'onCall', 'homeVisits'] as const;

interface Enrolment {
  userId: string;
  specialty: Specialty;
  place: string;
  onCall?: boolean;
  homeVisits?: boolean;
}

export async function enrolPractitioner(tx: Tx, enrolment: Enrolment): Promise<void> {
  await tx.db
    .insertInto('practitioners')
    .values(enrolment)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(enrolment))
    .execute();
}

export async function withdrawPractitioner(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('practitioners')
    .set({ onCall: false, homeVisits: false })
    .where('userId', '=', userId)
    .execute();
  await tx.db
    .deleteFrom('slots')
    .where('practitionerId', '=', userId)
    .where('bookedBy', 'is', null)
    .execute();
}

export function practitionerRoleOf({ role }: Caller): PractitionerRole {
  if (role !== 'doctor' && role !== 'provider') throw new Refusal('forbidden');
  return role;
}

/** A practitioner as patients see them, to nest in a row. */
export function practitionerCard(userId: Expression<string>): RawBuilder<Practitioner> {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom('practitioners as card')
      .innerJoin('users as holder', 'holder.id', 'card.userId')
      .select((eb) => [
        'holder.id',
        eb.fn.coalesce('holder.name', eb.val('')).as('name'),
        'card.specialty',
        'card.place',
      ])
      .where('card.userId', '=', userId),
  ).$notNull();
}

export const getPractice = endpoint('GET /practice', ({ db }, { caller }) =>
  db
    .selectFrom('practitioners')
    .select(PRACTICE)
    .where('userId', '=', caller.userId)
    .executeTakeFirstOrThrow(notFound),
);

export const updatePractice = action('PATCH /practice', async (tx, { caller, body }) => {
  const role = practitionerRoleOf(caller);
  const specialties: readonly Specialty[] = SPECIALTIES_BY_ROLE[role];
  const otherRolesSwitch = role === 'doctor' ? body.homeVisits : body.onCall;
  if (otherRolesSwitch || (body.specialty && !specialties.includes(body.specialty)))
    throw new Refusal('forbidden');

  tx.announce('slots', `user:${caller.userId}`);
  return tx.db
    .updateTable('practitioners')
    .set((eb) => ({ ...body, place: body.place ?? eb.ref('place') }))
    .where('userId', '=', caller.userId)
    .returning(PRACTICE)
    .executeTakeFirstOrThrow(notFound);
});
