import type { PharmacyOrder } from '@furasira/contract/routes/orders';
import { isBeingPrepared, isClosed } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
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
import { CancelWithReason } from '../../../components/orders/CancelWithReason';
import { CourierRow } from '../../../components/orders/CourierRow';
import { OrderLines } from '../../../components/orders/OrderLines';
import { StepHistory } from '../../../components/orders/StepHistory';
import { Photo } from '../../../components/photos/Photo';
import { useNavigator, type ScreenProps } from '../../../hooks/navigation';
import { useMarkSeen } from '../../../hooks/useMarkSeen';
import { usePharmacyOrder } from '../../../services/orders';
import { PatientHeadline } from '../../shared/PatientHeadline';
import { NextStepButton } from './NextStepButton';
import { QueueTags } from './QueueTags';

function CourierAndPhoto({ order }: { order: PharmacyOrder }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { fileRefs, courier } = order;
  if (!courier && !fileRefs?.[0]) return null;

  return (
    <RowsCard>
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
  useMarkSeen(route.params.orderId);
  const order = query.data;
  if (!order) return <PendingScreen title={t('orders.order')} query={query} />;

  const { status, mode } = order;
  const scanButton = status === 'ready' && mode === 'pickup' && (
    <Button icon="scan" label={t('orders.scanPickup')} onPress={() => navigation.navigate('Scan')} />
  );

  return (
    <Screen
      title={t('orders.number', { number: order.number })}
      pinned={
        <PatientHeadline
          name={order.patientName ?? t('orders.patient')}
          fact={mode === 'delivery' && order.district}
          phone={order.patientPhone}
        />
      }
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
      <CourierAndPhoto order={order} />
      <SectionLabel text={t('orders.history')} />
      <StepHistory steps={order.steps} />
      {!isClosed(status) && <CancelWithReason orderId={order.id} label={t('orders.cancel')} />}
    </Screen>
  );
}
