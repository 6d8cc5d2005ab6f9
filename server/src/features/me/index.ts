import type { Feature } from '../../platform/feature';
import { getAccount } from './get-account';
import { signIn } from './sign-in';
import { updateAccount } from './update-account';

export const me: Feature = { endpoints: [signIn, getAccount, updateAccount] };
