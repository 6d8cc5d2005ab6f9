import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Record: undefined;
  }
}

export const recordsScreens = {} satisfies ScreenTable;
