import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Addresses: undefined;
  }
}

export const placesScreens = {} satisfies ScreenTable;
