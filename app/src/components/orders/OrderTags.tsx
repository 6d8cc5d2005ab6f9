import type { OrderProgress } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../i18n/format';
import { Row } from '../Layout';
import { Pill } from '../Pill';

/** What sets an order apart, after any pills given as children. */
export function OrderTags({ order, children }: { order: OrderProgress; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { priority, bulk, scheduledFor } = order;
  if (!children && !priority && !bulk && !scheduledFor) return null;
  return (
    <Row wrap gap="sm">
      {children}
      {priority && <Pill tone="violet" icon="flash" label={t('orders.priority')} />}
      {bulk && <Pill tone="orange" icon="cube" label={t('orders.bulk')} />}
      {scheduledFor && <Pill tone="moving" icon="calendar" label={formatDay(scheduledFor, now)} />}
    </Row>
  );
}
