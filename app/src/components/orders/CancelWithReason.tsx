import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../services/orders';
import { Chip } from '../Chip';
import { Field } from '../Field';
import { ConfirmButton } from '../forms/ConfirmButton';
import { Row } from '../Layout';

const USUAL_REASONS = ['orders.reasonStock', 'orders.reasonAsked'] as const;

/** How a pharmacy or support cancels an order. The patient reads the reason. */
export function CancelWithReason({ orderId, label }: { orderId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const cancel = useCancelOrder();
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const blank = reason.trim() === '';

  function confirm(onSuccess: () => void): void {
    setTried(true);
    if (!blank) cancel.mutate({ params: { id: orderId }, body: { reason } }, { onSuccess });
  }

  return (
    <ConfirmButton
      icon="close-circle-outline"
      label={label}
      question={t('orders.cancelQuestion')}
      consequence={t('orders.cancelByStaff')}
      yes={{ label: t('orders.cancelYes') }}
      busy={cancel.isPending}
      onConfirm={confirm}
    >
      <Row wrap gap="sm">
        {USUAL_REASONS.map((key) => (
          <Chip key={key} label={t(key)} selected={reason === t(key)} onPress={() => setReason(t(key))} />
        ))}
      </Row>
      <Field
        label={t('orders.reason')}
        value={reason}
        onChangeText={setReason}
        error={tried && blank && t('errors.cancel_reason_needed')}
      />
    </ConfirmButton>
  );
}
