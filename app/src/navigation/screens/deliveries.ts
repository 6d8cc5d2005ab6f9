import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Deliveries: undefined;
    CourierDay: undefined;
  }
}

export const deliveriesScreens = {
  Deliveries: {
    for: ['courier'],
    load: () => require('../../screens/courier/DeliveriesScreen').DeliveriesScreen,
  },
  CourierDay: {
    for: ['courier'],
    load: () => require('../../screens/courier/CourierDayScreen').CourierDayScreen,
  },
} satisfies ScreenTable;
