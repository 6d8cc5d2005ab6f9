import type { Feature } from '../../platform/feature';
import { checkCode } from './check-code';
import { deleteAccount } from './delete-account';
import { deleteDependant } from './delete-dependant';
import { getDeletionPlan } from './deletion-plan';
import { getAccount } from './get-account';
import { signIn } from './sign-in';
import { updateAccount } from './update-account';

export const me: Feature = {
  endpoints: [signIn, getAccount, updateAccount, checkCode, getDeletionPlan, deleteAccount, deleteDependant],
};
