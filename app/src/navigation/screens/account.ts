import { ROLES } from '@furasira/contract/rules/accounts';
import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Account: undefined;
    DeleteAccount: undefined;
    Privacy: undefined;
    Credits: undefined;
  }
}

export const accountScreens = {
  Account: { for: ROLES, load: () => require('../../screens/shared/account/AccountScreen').AccountScreen },
  DeleteAccount: {
    for: ROLES,
    load: () => require('../../screens/shared/account/DeleteAccountScreen').DeleteAccountScreen,
  },
  Privacy: { for: ROLES, load: () => require('../../screens/shared/account/PrivacyScreen').PrivacyScreen },
  Credits: { for: ROLES, load: () => require('../../screens/shared/account/CreditsScreen').CreditsScreen },
} satisfies ScreenTable;
