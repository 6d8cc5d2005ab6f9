import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Deliveries: undefined;
    CourierDay: undefined;
  }
}

export const deliveriesScreens = {} satisfies ScreenTable;
