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

export const ordersScreens = {
  Payment: { for: ['patient'], load: () => require('../../screens/patient/orders/OrderScreen').OrderScreen },
  Order: { for: ['patient'], load: () => require('../../screens/patient/orders/OrderScreen').OrderScreen },
  Orders: { for: ['patient'], load: () => require('../../screens/patient/orders/OrdersScreen').OrdersScreen },
  OrderQueue: {
    for: ['pharmacy'],
    load: () => require('../../screens/pharmacy/orders/OrderQueueScreen').OrderQueueScreen,
  },
  PharmacyOrder: {
    for: ['pharmacy'],
    load: () => require('../../screens/pharmacy/orders/PharmacyOrderScreen').PharmacyOrderScreen,
  },
  Takings: {
    for: ['pharmacy'],
    load: () => require('../../screens/pharmacy/orders/TakingsScreen').TakingsScreen,
  },
  Scan: { for: ['pharmacy'], load: () => require('../../screens/pharmacy/orders/ScanScreen').ScanScreen },
} satisfies ScreenTable;
