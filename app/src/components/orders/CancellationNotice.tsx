import type { OrderProgress } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

export function CancellationNotice({
  order: { cancelledBy, cancelReason },
}: {
  order: OrderProgress;
}): ReactNode {
  const { t } = useTranslation();
  if (!cancelledBy) return null;
  return (
    <Notice
      tone="bad"
      text={[t(`orders.cancelledBy_${cancelledBy}`), cancelReason].filter(Boolean).join('\n')}
    />
  );
}
