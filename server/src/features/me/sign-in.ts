import type { Language } from '@furasira/contract/rules/accounts';
import { endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { redeemCode } from '../auth/codes';
import { parseIdentifier, type Identifier } from '../auth/identifier';
import { openSession } from '../auth/sessions';

/** The id of the identifier's user. An unknown one becomes a patient. */
export async function findOrSignUp(
  { db, now }: Pick<Tx, 'db' | 'now'>,
  { kind, value }: Identifier,
  { language, pictureMode }: { language?: Language; pictureMode?: boolean } = {},
): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ [kind]: value, language, pictureMode, createdAt: now })
    .onConflict((conflict) => conflict.column(kind).doUpdateSet({ [kind]: value, language, pictureMode }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export const signIn = endpoint('POST /auth/verify', async ({ transact, settings }, { body }) => {
  const identifier = parseIdentifier(body.identifier);
  const token = await transact(async (tx) => {
    if (!(await redeemCode(tx, settings, identifier, body.code))) return undefined;
    return openSession(tx, await findOrSignUp(tx, identifier, body));
  });
  if (!token) throw new Refusal('code_wrong');
  return { token };
});
