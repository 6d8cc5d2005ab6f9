import type { Selectable } from 'kysely';
import { parseIdentifier } from '../features/auth/identifier';
import { findOrSignUp } from '../features/me/sign-in';
import type { DB } from '../platform/database/tables';
import type { Tx } from '../platform/transaction';

export type Account = Selectable<DB['users']>;

export function requireAccount(tx: Tx, who: string): Promise<Account> {
  const { kind, value } = parseIdentifier(who);
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where(kind, '=', value)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Error(`${value} has no account`));
}

/** Creates the account of someone who has yet to sign in. */
export async function ensureAccount(tx: Tx, who: string): Promise<Account> {
  await findOrSignUp(tx, parseIdentifier(who));
  return requireAccount(tx, who);
}

/** Says when the account is new, which is how a mistyped number shows. */
export function describeAccount(tx: Tx, { phone, email, name, createdAt }: Account): string {
  const note = createdAt < tx.now ? name : 'new account';
  return `${phone ?? email}${note ? ` (${note})` : ''}`;
}
