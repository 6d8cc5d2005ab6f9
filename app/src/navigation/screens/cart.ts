import type { ScreenTable } from '../screen-table';

declare module '../../hooks/navigation' {
  interface ScreenParams {
    Cart: undefined;
  }
}

export const cartScreens = {
  Cart: { for: ['patient'], load: () => require('../../screens/patient/cart/CartScreen').CartScreen },
} satisfies ScreenTable;
