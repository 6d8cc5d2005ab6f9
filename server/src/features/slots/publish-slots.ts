import { MODES_BY_ROLE, timesOf, type SlotMode, type WeeklyPattern } from '@furasira/contract/rules/slots';
import { sql } from 'kysely';
import { action } from '../../platform/http/endpoint';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { practitionerRoleOf } from './practitioners';

/** Gives the number of times that were added, however many modes each has. */
export async function publishPattern(
  tx: Tx,
  practitionerId: string,
  { modes, ...pattern }: WeeklyPattern & { modes: readonly SlotMode[] },
): Promise<number> {
  await tx.db
    .selectFrom('practitioners')
    .select('userId')
    .where('userId', '=', practitionerId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

  const times = timesOf(pattern, tx.now);
  const { rows } = await sql<{ startsAt: Date }>`
    insert into slots (practitioner_id, mode, starts_at, ends_at)
    select ${practitionerId}, mode, starts_at, ends_at
    from unnest(${modes}::slot_mode[]) as mode,
      unnest(
        ${times.map(({ startsAt }) => startsAt)}::timestamptz[],
        ${times.map(({ endsAt }) => endsAt)}::timestamptz[]
      ) as times (starts_at, ends_at)
    on conflict do nothing
    returning starts_at`.execute(tx.db);
  tx.announce('slots', `user:${practitionerId}`);
  return new Set(rows.map(({ startsAt }) => startsAt.getTime())).size;
}

export const publishSlots = action('POST /practice/slots', async (tx, { caller, body }) => {
  const allowed: readonly SlotMode[] = MODES_BY_ROLE[practitionerRoleOf(caller)];
  if (!body.modes.every((mode) => allowed.includes(mode))) throw new Refusal('forbidden');
  if (body.periods.some(({ from, to }) => to - from < body.slotMinutes))
    throw new Refusal('period_too_short', { minutes: body.slotMinutes });
  return { published: await publishPattern(tx, caller.userId, body) };
});
