import { ROLES } from '@furasira/contract/rules/accounts';
import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Account: undefined;
  }
}

export const accountScreens = {
  Account: { for: ROLES, load: () => require('../../screens/shared/account/AccountScreen').AccountScreen },
} satisfies ScreenTable;
