import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Payment: { orderId: string };
    Order: { orderId: string };
    Orders: undefined;
    OrderQueue: undefined;
    PharmacyOrder: { orderId: string };
    Takings: undefined;
    Scan: undefined;
  }
}

export const ordersScreens = {} satisfies ScreenTable;
