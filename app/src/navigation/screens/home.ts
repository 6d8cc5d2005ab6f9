import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Home: undefined;
    Tracking: undefined;
    Notifications: undefined;
  }
}

export const homeScreens = {} satisfies ScreenTable;
