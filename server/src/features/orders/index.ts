import type { Feature } from '../../platform/feature';
import { cancel, cancelUnpaidOrders } from './cancel-order';
import { changeFulfilment } from './change-fulfilment';
import { checkOwnPayment, checkPayment, paymentCallback, pollPayments } from './check-payment';
import { listOrders } from './list-orders';
import { pay } from './pay';
import { getPharmacyOrder, listQueue } from './pharmacy-queue';
import { handOverAtCounter, switchToPickup } from './pickup';
import { markReady, startPreparing } from './prepare-order';
import { getOrder } from './read-order';
import { getTakings } from './takings';

export const orders: Feature = {
  endpoints: [
    listOrders,
    getOrder,
    changeFulfilment,
    pay,
    checkOwnPayment,
    paymentCallback,
    switchToPickup,
    cancel,
    listQueue,
    getPharmacyOrder,
    startPreparing,
    markReady,
    handOverAtCounter,
    getTakings,
  ],
  jobs: [checkPayment],
  sweeps: [pollPayments, cancelUnpaidOrders],
};
