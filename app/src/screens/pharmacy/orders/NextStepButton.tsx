import type { PharmacyOrder } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { usePreparationStep } from '../../../services/orders';
import { showToast } from '../../../utils/toast';

/** What the pharmacy does next with an order that is not ready yet: verify its prescription, start, or finish. */
export function NextStepButton({ order, compact }: { order: PharmacyOrder; compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const step = order.status === 'paid' ? 'prepare' : 'ready';
  const advance = usePreparationStep(step);

  // Not `onSuccess`, which is dropped if the order leaves the queue before the answer comes.
  function takeStep(): void {
    const { id, mode, number } = order;
    const whenReady = t(mode === 'delivery' ? 'orders.labelParcel' : 'orders.patientTold', { number });
    advance.mutateAsync({ params: { id } }).then(
      () => step === 'ready' && showToast(whenReady),
      () => undefined,
    );
  }

  if (order.verified === false) {
    return (
      <Button
        compact={compact}
        icon="shield-checkmark"
        label={t('orders.verify')}
        onPress={() => navigator.navigate('Verify', { orderId: order.id })}
      />
    );
  }
  return (
    <Button
      compact={compact}
      look={compact && step === 'prepare' ? 'soft' : 'primary'}
      icon={step === 'prepare' ? 'play' : 'bag-check'}
      label={t(`orders.do_${step}`)}
      busy={advance.isPending}
      onPress={takeStep}
    />
  );
}
