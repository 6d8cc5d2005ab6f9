import type { Order } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { formatFrancs, pharmacyName } from '../../../i18n/format';
import { useSwitchToPickup } from '../../../services/orders';

export function SwitchToPickup({ order: { id, pharmacy, deliveryFeeXof } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const switchToPickup = useSwitchToPickup();

  return (
    <ConfirmButton
      look="soft"
      icon="storefront-outline"
      label={t('orders.switch')}
      question={t('orders.switchQuestion')}
      consequence={t(deliveryFeeXof > 0 ? 'orders.switchRefund' : 'orders.switchFree', {
        pharmacy: pharmacyName(pharmacy),
        amount: formatFrancs(deliveryFeeXof),
      })}
      yes={{ label: t('orders.switchYes'), look: 'primary' }}
      busy={switchToPickup.isPending}
      onConfirm={(onSettled) => switchToPickup.mutate({ params: { id } }, { onSettled })}
    />
  );
}
