import type { PharmacyOrder } from '@furasira/contract/routes/orders';
import { isBeingPrepared, isClosed } from '@furasira/contract/rules/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
  Avatar,
  Button,
  Card,
  Divider,
  ListRow,
  Notice,
  PendingScreen,
  RowsCard,
  Screen,
  SectionLabel,
} from '../../../components';
import { CancellationNotice } from '../../../components/orders/CancellationNotice';
import { CancelWithReasonSheet } from '../../../components/orders/CancelWithReasonSheet';
import { ContactRow } from '../../../components/orders/ContactRow';
import { CourierRow } from '../../../components/orders/CourierRow';
import { OrderLines } from '../../../components/orders/OrderLines';
import { StepHistory } from '../../../components/orders/StepHistory';
import { Photo } from '../../../components/photos/Photo';
import { useNavigator, type ScreenProps } from '../../../hooks/navigation';
import { joinFacts } from '../../../i18n/format';
import { usePharmacyOrder } from '../../../services/orders';
import { NextStepButton } from './NextStepButton';
import { QueueTags } from './QueueTags';

function Parties({ order }: { order: PharmacyOrder }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { fileRefs, courier } = order;
  const name = order.patientName ?? t('orders.patient');
  return (
    <RowsCard>
      <ContactRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinFacts(t('orders.patient'), order.mode === 'delivery' && order.district)}
        phone={order.patientPhone}
      />
      {courier && <CourierRow {...courier} />}
      {fileRefs?.[0] && (
        <ListRow
          leading={<Photo fileRef={fileRefs[0]} size={48} />}
          title={t('orders.seePrescription')}
          onPress={() => navigator.navigate('PhotoViewer', { fileRefs })}
        />
      )}
    </RowsCard>
  );
}

export function PharmacyOrderScreen({ route, navigation }: ScreenProps<'PharmacyOrder'>): ReactNode {
  const { t } = useTranslation();
  const query = usePharmacyOrder(route.params.orderId);
  const [cancelling, setCancelling] = useState(false);
  const order = query.data;
  if (!order) return <PendingScreen title={t('orders.order')} query={query} />;

  const { status, mode } = order;
  const scanButton = status === 'ready' && mode === 'pickup' && (
    <Button icon="scan" label={t('orders.scanPickup')} onPress={() => navigation.navigate('Scan')} />
  );

  return (
    <Screen
      title={t('orders.number', { number: order.number })}
      onRefresh={query.refetch}
      dock={isBeingPrepared(status) ? <NextStepButton order={order} /> : scanButton}
    >
      <QueueTags order={order} />
      <CancellationNotice order={order} />
      {status === 'ready' && mode === 'delivery' && (
        <Notice tone="moving" icon="bicycle" text={t('orders.labelParcel', { number: order.number })} />
      )}
      <Card>
        <OrderLines lines={order.lines} />
        <Divider />
        <AmountRow total label={t('common.total')} amount={order.itemsXof} />
      </Card>
      <Parties order={order} />
      <SectionLabel text={t('orders.history')} />
      <StepHistory steps={order.steps} />
      {!isClosed(status) && (
        <Button
          look="dangerSoft"
          icon="close-circle-outline"
          label={t('orders.cancel')}
          onPress={() => setCancelling(true)}
        />
      )}
      <CancelWithReasonSheet orderId={order.id} open={cancelling} onClose={() => setCancelling(false)} />
    </Screen>
  );
}
