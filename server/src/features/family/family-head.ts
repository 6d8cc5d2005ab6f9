import { MAX_RELATIVES } from '@furasira/contract/rules/family';
import { isMinorAt } from '@furasira/contract/rules/time';
import type { Caller } from '../../platform/caller';
import { takeTurn } from '../../platform/database/lock';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';

export async function requireAdult(tx: Tx, caller: Caller): Promise<void> {
  const profile = await tx.db
    .selectFrom('profiles')
    .select('birthDate')
    .where('id', '=', caller.profileId)
    .executeTakeFirst();
  if (!profile || isMinorAt(profile.birthDate, tx.now)) throw new Refusal('adults_only');
}

export async function requireRoomInFamily(tx: Tx, ownerUserId: string): Promise<void> {
  await takeTurn(tx, `family:${ownerUserId}`);
  const { relatives } = await tx.db
    .selectFrom('profiles')
    .select((eb) => eb.fn.countAll<number>().as('relatives'))
    .where('ownerUserId', '=', ownerUserId)
    .where('relation', '<>', 'self')
    .executeTakeFirstOrThrow();
  if (relatives >= MAX_RELATIVES) throw new Refusal('family_full', { limit: MAX_RELATIVES });
}
