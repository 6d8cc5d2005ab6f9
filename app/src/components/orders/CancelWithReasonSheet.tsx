import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelOrder } from '../../services/orders';
import { Chip } from '../Chip';
import { ConfirmSheet } from '../ConfirmSheet';
import { Field } from '../Field';
import { Row } from '../Layout';

const USUAL_REASONS = ['orders.reasonStock', 'orders.reasonAsked'] as const;

interface Props {
  orderId: string;
  open: boolean;
  onClose: () => void;
}

/** How a pharmacy or support cancels an order. The patient reads the reason. */
export function CancelWithReasonSheet({ orderId, open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const cancel = useCancelOrder();
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const blank = reason.trim() === '';

  function confirm(): void {
    setTried(true);
    if (!blank) cancel.mutate({ params: { id: orderId }, body: { reason } }, { onSuccess: onClose });
  }

  return (
    <ConfirmSheet
      open={open}
      onClose={onClose}
      title={t('orders.cancelQuestion')}
      text={t('orders.cancelByStaff')}
      confirm={{
        label: t('orders.cancelYes'),
        look: 'danger',
        icon: 'close-circle',
        busy: cancel.isPending,
        onPress: confirm,
      }}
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
    </ConfirmSheet>
  );
}
