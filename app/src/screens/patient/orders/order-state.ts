import type { Order } from '@furasira/contract/routes/orders';
import { isDue } from '@furasira/contract/rules/orders';
import { i18n } from '../../../i18n';
import { formatFrancs, spellOut } from '../../../i18n/format';

export type Attempt = Order['payments'][number];

type Situation =
  | Exclude<Order['status'], 'awaiting_payment' | 'ready'>
  | 'to_collect'
  | 'scheduled'
  | 'courier_coming'
  | 'nobody_home'
  | 'seeking_courier';

export function pendingAttempt({ payments }: Order): Attempt | undefined {
  return payments.find(({ status }) => status === 'pending');
}

/** A paid order's status, with `ready` told apart by what the patient is waiting for. */
export function situationOf({ status, mode, courier, scheduledFor, steps }: Order, now: Date): Situation {
  if (status !== 'ready') return status === 'awaiting_payment' ? 'paid' : status;
  if (mode === 'pickup') return 'to_collect';
  if (courier) return 'courier_coming';
  if (!isDue(scheduledFor, now)) return 'scheduled';
  return steps.some(({ kind }) => kind === 'nobody_home') ? 'nobody_home' : 'seeking_courier';
}

export function refundNews({ refunds }: Order): { settled: boolean; text: string } | undefined {
  if (refunds.length === 0) return undefined;
  const owed = refunds.filter(({ status }) => status === 'owed');
  const settled = owed.length === 0;
  const amount = formatFrancs((settled ? refunds : owed).reduce((sum, { amountXof }) => sum + amountXof, 0));
  return { settled, text: i18n.t(settled ? 'orders.refundSettled' : 'orders.refundOwed', { amount }) };
}

export function spokenOrder(order: Order, now: Date): string {
  const situation = situationOf(order, now);
  return [
    `${i18n.t(`orders.now_${situation}`)}.`,
    i18n.t(`orders.next_${situation}`),
    order.handoverCode && i18n.t('orders.spokenHandover', { code: spellOut(order.handoverCode) }),
    order.pickupCode && i18n.t('orders.spokenPickup', { code: spellOut(order.pickupCode) }),
    refundNews(order)?.text,
  ]
    .filter(Boolean)
    .join(' ');
}
