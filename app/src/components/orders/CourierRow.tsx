import type { OrderProgress } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from './ContactRow';

export function CourierRow({ name, phone }: NonNullable<OrderProgress['courier']>): ReactNode {
  const { t } = useTranslation();
  const role = t('orders.courier');
  return (
    <ContactRow
      icon="bicycle"
      tone="waiting"
      title={name ?? role}
      subtitle={name ? role : undefined}
      phone={phone}
    />
  );
}
