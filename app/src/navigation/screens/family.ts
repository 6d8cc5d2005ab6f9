import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Family: undefined;
  }
}

export const familyScreens = {} satisfies ScreenTable;
