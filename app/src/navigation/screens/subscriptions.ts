import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Subscription: undefined;
  }
}

export const subscriptionsScreens = {} satisfies ScreenTable;
