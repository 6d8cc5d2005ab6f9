import { isClosed } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Headline, Notice, PendingScreen, RowsCard, Screen, SectionLabel } from '../../components';
import { CancelWithReason } from '../../components/orders/CancelWithReason';
import { CancellationNotice } from '../../components/orders/CancellationNotice';
import { ContactRow } from '../../components/orders/ContactRow';
import { CourierRow } from '../../components/orders/CourierRow';
import { PaymentsList } from '../../components/orders/PaymentsList';
import { StepHistory } from '../../components/orders/StepHistory';
import type { ScreenProps } from '../../hooks/navigation';
import { formatFrancs } from '../../i18n/format';
import { useDeskOrder, useReleaseHandover } from '../../services/complaints';
import { showToast } from '../../utils/toast';

export function DeskOrderScreen({ route }: ScreenProps<'DeskOrder'>): ReactNode {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const query = useDeskOrder(orderId);
  const release = useReleaseHandover();
  const order = query.data;
  if (!order) return <PendingScreen title={t('complaints.order')} query={query} />;

  const open = !isClosed(order.status);
  const locked = open && order.handoverLocked;
  const paid = order.status !== 'awaiting_payment';

  return (
    <Screen
      title={t('orders.number', { number: order.number })}
      pinned={<Headline overline={t(`orders.step_${order.status}`)} title={formatFrancs(order.totalXof)} />}
      onRefresh={query.refetch}
      dock={
        locked && (
          <Button
            icon="lock-open"
            label={t('complaints.release')}
            busy={release.isPending}
            onPress={() =>
              release.mutate(
                { params: { id: orderId } },
                { onSuccess: () => showToast(t('complaints.released')) },
              )
            }
          />
        )
      }
    >
      {locked && <Notice icon="lock-closed" text={t('complaints.handoverLockedText')} />}
      <CancellationNotice order={order} />
      <RowsCard>
        {order.patientName !== null && (
          <ContactRow
            icon="person"
            title={order.patientName}
            subtitle={t('complaints.patient')}
            phone={order.patientPhone}
          />
        )}
        <ContactRow icon="storefront" tone="good" title={order.pharmacyName} phone={order.pharmacyPhone} />
        {order.courier && <CourierRow {...order.courier} />}
      </RowsCard>
      {order.payments.length > 0 && <SectionLabel text={t('complaints.payments')} />}
      <PaymentsList payments={order.payments} refunds={order.refunds} />
      <SectionLabel text={t('complaints.steps')} />
      <StepHistory steps={order.steps} />
      {open && (
        <CancelWithReason
          orderId={orderId}
          label={t(paid ? 'complaints.cancelAndRefund' : 'orders.cancel')}
        />
      )}
    </Screen>
  );
}
