import { isClosed } from '@furasira/contract/rules/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Headline,
  IconButton,
  ListRow,
  Notice,
  PendingScreen,
  RowsCard,
  Screen,
  SectionLabel,
  type IconName,
} from '../../components';
import { CancelWithReasonSheet } from '../../components/orders/CancelWithReasonSheet';
import { PaymentsList } from '../../components/orders/PaymentsList';
import { StepHistory } from '../../components/orders/StepHistory';
import type { ScreenProps } from '../../hooks/navigation';
import { formatFrancs, formatPhone, joinFacts } from '../../i18n/format';
import { useDeskOrder, useReleaseHandover } from '../../services/complaints';
import { callPhone } from '../../utils/links';
import { showToast } from '../../utils/toast';

interface Party {
  icon: IconName;
  part: string;
  name: string | null;
  phone: string | null;
}

function PartyRow({ icon, part, name, phone }: Party): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={icon}
      title={name ?? part}
      subtitle={joinFacts(part, phone && formatPhone(phone))}
      trailing={
        phone !== null && (
          <IconButton
            look="tint"
            icon="call"
            label={t('common.callNumber', { number: formatPhone(phone) })}
            onPress={() => callPhone(phone)}
          />
        )
      }
    />
  );
}

export function DeskOrderScreen({ route }: ScreenProps<'DeskOrder'>): ReactNode {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const query = useDeskOrder(orderId);
  const release = useReleaseHandover();
  const [cancelling, setCancelling] = useState(false);
  const order = query.data;
  if (!order) return <PendingScreen title={t('complaints.order')} query={query} />;

  const open = !isClosed(order.status);
  return (
    <Screen
      title={t('orders.numbered', { number: order.number })}
      pinned={<Headline overline={t(`orders.step_${order.status}`)} title={formatFrancs(order.totalXof)} />}
      onRefresh={query.refetch}
      dock={
        open && (
          <Button
            look="dangerSoft"
            icon="arrow-undo"
            label={t(
              order.status === 'awaiting_payment' ? 'complaints.cancelOrder' : 'complaints.cancelAndRefund',
            )}
            onPress={() => setCancelling(true)}
          />
        )
      }
    >
      {open && order.handoverLocked && (
        <Notice icon="lock-closed" text={t('complaints.handoverLockedText')}>
          <Button
            compact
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
        </Notice>
      )}
      {order.cancelReason !== null && <Notice tone="neutral" icon="close-circle" text={order.cancelReason} />}
      <RowsCard>
        <PartyRow
          icon="person"
          part={t('complaints.patient')}
          name={order.patientName}
          phone={order.patientPhone}
        />
        <PartyRow
          icon="storefront"
          part={t('account.role_pharmacy')}
          name={order.pharmacyName}
          phone={order.pharmacyPhone}
        />
        {order.courier && <PartyRow icon="bicycle" part={t('account.role_courier')} {...order.courier} />}
      </RowsCard>
      {order.payments.length > 0 && <SectionLabel text={t('complaints.payments')} />}
      <PaymentsList payments={order.payments} refunds={order.refunds} />
      <SectionLabel text={t('complaints.steps')} />
      <StepHistory steps={order.steps} />
      <CancelWithReasonSheet orderId={orderId} open={cancelling} onClose={() => setCancelling(false)} />
    </Screen>
  );
}
