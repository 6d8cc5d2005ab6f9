import { createHmac } from 'node:crypto';
import { DAY, shift } from '@furasira/contract/rules/time';
import type { Selectable } from 'kysely';
import type { Caller } from '../../platform/caller';
import { takeTurn } from '../../platform/database/lock';
import type { FamilyInvites } from '../../platform/database/tables';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Settings } from '../../platform/settings';
import type { Tx } from '../../platform/transaction';

const MISSES_PER_DAY = 10;

export type Invite = Selectable<FamilyInvites>;

export function hashInviteCode({ SECRET }: Settings, typed: string): string {
  return createHmac('sha256', SECRET)
    .update(`invite:${typed.replace(/\D/g, '')}`)
    .digest('base64url');
}

async function requireTriesLeft(tx: Tx, userId: string): Promise<void> {
  await takeTurn(tx, `invite:${userId}`);
  const { misses } = await tx.db
    .selectFrom('inviteMisses')
    .select((eb) => eb.fn.countAll<number>().as('misses'))
    .where('userId', '=', userId)
    .where('at', '>', shift(tx.now, -DAY))
    .executeTakeFirstOrThrow();
  if (misses >= MISSES_PER_DAY) throw new Refusal('too_many_failures');
}

/** Acts on the live invite that a code names. A miss is committed before it is refused, so guessing runs out. */
export async function withInvite<Result extends object>(
  { transact, settings }: Services,
  { userId }: Caller,
  typed: string,
  act: (tx: Tx, invite: Invite) => Promise<Result>,
): Promise<Result> {
  const result = await transact(async (tx) => {
    await requireTriesLeft(tx, userId);
    const invite = await tx.db
      .selectFrom('familyInvites')
      .selectAll()
      .where('codeHash', '=', hashInviteCode(settings, typed))
      .where('expiresAt', '>', tx.now)
      .forUpdate()
      .executeTakeFirst();
    if (invite?.inviterId === userId) throw new Refusal('invite_own');
    if (invite) return act(tx, invite);
    await tx.db.insertInto('inviteMisses').values({ userId, at: tx.now }).execute();
    return undefined;
  });
  if (!result) throw new Refusal('invite_invalid');
  return result;
}

export async function forgetOldInvites({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('familyInvites').where('expiresAt', '<=', clock.now()).execute();
  await db.deleteFrom('inviteMisses').where('at', '<', shift(clock.now(), -DAY)).execute();
}
