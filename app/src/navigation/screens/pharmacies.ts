import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    OnDuty: undefined;
    MyPharmacy: undefined;
  }
}

export const pharmaciesScreens = {} satisfies ScreenTable;
