import { createHmac } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@furasira/contract/rules/accounts';
import { DAY, HOUR, MINUTE, shift } from '@furasira/contract/rules/time';
import type { Selectable } from 'kysely';
import { takeTurn } from '../../platform/database/lock';
import type { SignInCodes } from '../../platform/database/tables';
import { randomDigits } from '../../platform/random-codes';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Settings } from '../../platform/settings';
import type { Tx } from '../../platform/transaction';
import type { Identifier } from './identifier';

const LIFETIME = 10 * MINUTE;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;
const CODES_PER_DAY = 10;
const FAILURES_PER_DAY = 15;

function hashCode({ SECRET }: Settings, identifier: Identifier, code: string): string {
  return createHmac('sha256', SECRET).update(`${identifier.value}:${code}`).digest('base64url');
}

/** The last day's codes, newest first. The lock makes parallel requests count one after another. */
async function lockRecentCodes(tx: Tx, identifier: Identifier): Promise<Selectable<SignInCodes>[]> {
  await takeTurn(tx, `sign-in:${identifier.value}`);
  const codes = await tx.db
    .selectFrom('signInCodes')
    .selectAll()
    .where('identifier', '=', identifier.value)
    .where('createdAt', '>', shift(tx.now, -DAY))
    .orderBy('id', 'desc')
    .execute();
  if (codes.reduce((sum, { failures }) => sum + failures, 0) >= FAILURES_PER_DAY)
    throw new Refusal('too_many_failures');
  return codes;
}

async function checkSmsBudget(tx: Tx, { SMS_DAILY_TOTAL }: Settings): Promise<void> {
  await takeTurn(tx, 'sms budget');
  const { sent } = await tx.db
    .selectFrom('signInCodes')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where('bySms', '=', true)
    .where('createdAt', '>', shift(tx.now, -DAY))
    .executeTakeFirstOrThrow();
  if (sent >= SMS_DAILY_TOTAL) throw new Refusal('sms_unavailable');
}

export async function issueCode(tx: Tx, settings: Settings, identifier: Identifier): Promise<string> {
  const today = await lockRecentCodes(tx, identifier);
  const thisHour = today.filter(({ createdAt }) => createdAt > shift(tx.now, -HOUR));
  if (today.length >= CODES_PER_DAY || thisHour.length >= CODES_PER_HOUR) throw new Refusal('too_many_codes');

  const bySms = identifier.kind === 'phone';
  if (bySms) await checkSmsBudget(tx, settings);

  const code = randomDigits(SIGN_IN_CODE_LENGTH);
  await tx.db
    .insertInto('signInCodes')
    .values({
      identifier: identifier.value,
      bySms,
      codeHash: hashCode(settings, identifier, code),
      triesLeft: TRIES_PER_CODE,
      createdAt: tx.now,
    })
    .execute();
  return code;
}

/**
 * Any live code is accepted, since messages arrive late and out of order.
 * A miss returns false rather than throwing, so that the spent try is committed.
 */
export async function redeemCode(
  tx: Tx,
  settings: Settings,
  identifier: Identifier,
  typed: string,
): Promise<boolean> {
  const recent = await lockRecentCodes(tx, identifier);
  const live = recent.filter(
    ({ triesLeft, createdAt }) => triesLeft > 0 && createdAt > shift(tx.now, -LIFETIME),
  );
  const [newest] = live;
  if (!newest) throw new Refusal('code_expired');

  const typedHash = hashCode(settings, identifier, typed.replace(/\D/g, ''));
  const matches = live.some(({ codeHash }) => codeHash === typedHash);
  await tx.db
    .updateTable('signInCodes')
    .set((eb) => ({ triesLeft: matches ? 0 : eb('triesLeft', '-', 1) }))
    .where(
      'id',
      'in',
      live.map(({ id }) => id),
    )
    .execute();
  if (!matches) {
    await tx.db
      .updateTable('signInCodes')
      .set({ failures: newest.failures + 1 })
      .where('id', '=', newest.id)
      .execute();
  }
  return matches;
}

export async function forgetOldCodes({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('signInCodes').where('createdAt', '<', shift(clock.now(), -DAY)).execute();
}
