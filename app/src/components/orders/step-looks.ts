import type { OrderMode, OrderStepKind } from '@furasira/contract/rules/orders';
import type { PillProps } from '../Pill';

export const STEP_LOOKS: Record<OrderStepKind, Omit<PillProps, 'label'>> = {
  awaiting_payment: { tone: 'waiting', icon: 'wallet-outline' },
  paid: { tone: 'moving', icon: 'card-outline' },
  preparing: { tone: 'waiting', icon: 'hourglass-outline' },
  ready: { tone: 'good', icon: 'bag-check-outline' },
  out_for_delivery: { tone: 'moving', icon: 'bicycle' },
  delivered: { tone: 'good', icon: 'checkmark-circle' },
  picked_up: { tone: 'good', icon: 'checkmark-circle' },
  cancelled: { tone: 'bad', icon: 'close-circle' },
  switched_to_pickup: { tone: 'moving', icon: 'storefront-outline' },
  courier_assigned: { tone: 'moving', icon: 'person-outline' },
  courier_left: { tone: 'waiting', icon: 'arrow-undo' },
  nobody_home: { tone: 'waiting', icon: 'home-outline' },
  handover_released: { tone: 'moving', icon: 'lock-open-outline' },
};

export const MODE_ICONS: Record<OrderMode, PillProps['icon']> = {
  delivery: 'bicycle',
  pickup: 'storefront-outline',
};
