import { endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { redeemCode } from '../auth/codes';
import { parseIdentifier } from '../auth/identifier';
import { readAccount } from './get-account';

export const checkCode = endpoint(
  'POST /me/check-code',
  async ({ db, transact, settings }, { caller, body }) => {
    const { phone, email } = await readAccount(db, caller);
    const identifier = parseIdentifier(phone ?? email ?? '');
    if (!(await transact((tx) => redeemCode(tx, settings, identifier, body.code))))
      throw new Refusal('code_wrong');
    return {};
  },
);
