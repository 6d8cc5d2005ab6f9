import type { Feature } from '../../platform/feature';
import { pollRefunds, settleRefund } from './refunds';
import { getUsualPayment } from './usual-payment';

export const payments: Feature = {
  endpoints: [getUsualPayment],
  jobs: [settleRefund],
  sweeps: [pollRefunds],
};
