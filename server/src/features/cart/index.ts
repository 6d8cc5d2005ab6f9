import type { Feature } from '../../platform/feature';
import { checkCart } from './check-cart';
import { orderCart } from './order-cart';

export const cart: Feature = { endpoints: [checkCart, orderCart] };
