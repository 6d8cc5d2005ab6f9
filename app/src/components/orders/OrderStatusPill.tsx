import type { OrderStatus } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../Pill';
import { STEP_LOOKS } from './step-looks';

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`orders.step_${status}`)} {...STEP_LOOKS[status]} />;
}
