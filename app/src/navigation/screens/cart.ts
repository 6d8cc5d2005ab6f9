import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Cart: undefined;
  }
}

export const cartScreens = {} satisfies ScreenTable;
