import { HOUR, shift } from '@furasira/contract/rules/time';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { isStandingQuote } from './list-quotes';
import type { LockedRequest } from './lock-request';

const REMINDER_HOURS = [1, 3, 6];

/**
 * Moves a request between `sent` and `quoted` after one of its quotes came or went. Reminders run only while a quote
 * waits. They always count from the very first quote, so there is never a fourth.
 */
export async function followQuotes(
  tx: Tx,
  { push }: Services,
  request: LockedRequest,
  pharmacyId: string,
): Promise<void> {
  const { id, userId } = request;
  tx.announce('requests', `user:${userId}`, `pharmacy:${pharmacyId}`);

  const waiting = await tx.db
    .selectFrom('quotes')
    .select('id')
    .where('requestId', '=', id)
    .where(isStandingQuote)
    .executeTakeFirst();
  const status = waiting ? 'quoted' : 'sent';
  if (status === request.status) return;

  const firstQuotedAt = request.firstQuotedAt ?? tx.now;
  await tx.db
    .updateTable('prescriptionRequests')
    .set({ status, firstQuotedAt })
    .where('id', '=', id)
    .execute();
  if (!waiting) return push.cancel(tx, id);

  const reminders = REMINDER_HOURS.map((hours) => shift(firstQuotedAt, hours * HOUR))
    .filter((at) => !request.everChosen && at > tx.now && at < request.expiresAt)
    .map((at) => ({ userId, kind: 'quote_reminder' as const, subjectId: id, at }));
  await push.schedule(tx, { userId, kind: 'quote_received', subjectId: id }, ...reminders);
}
