import type { Order } from '@furasira/contract/routes/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../components';
import { formatFrancs, pharmacyName } from '../../../i18n/format';
import { useSwitchToPickup } from '../../../services/orders';

export function SwitchToPickup({ order: { id, pharmacy, deliveryFeeXof } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const switchToPickup = useSwitchToPickup();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  return (
    <>
      <Button
        look="soft"
        icon="storefront-outline"
        label={t('orders.switch')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={close}
        title={t('orders.switchQuestion')}
        text={t(deliveryFeeXof > 0 ? 'orders.switchRefund' : 'orders.switchFree', {
          pharmacy: pharmacyName(pharmacy),
          amount: formatFrancs(deliveryFeeXof),
        })}
        confirm={{
          label: t('orders.switchYes'),
          busy: switchToPickup.isPending,
          onPress: () => switchToPickup.mutate({ params: { id } }, { onSettled: close }),
        }}
      />
    </>
  );
}
