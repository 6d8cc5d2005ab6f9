import type { PharmacyOrder, QueueStage } from '@furasira/contract/routes/orders';
import { isBeingPrepared } from '@furasira/contract/rules/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, List, ListRow, Screen, Segmented, Text } from '../../../components';
import { medicineBag } from '../../../components/art/orders';
import { CourierRow } from '../../../components/orders/CourierRow';
import { OrderLines } from '../../../components/orders/OrderLines';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatAgo, formatFrancs, joinFacts } from '../../../i18n/format';
import { useOrderQueue } from '../../../services/orders';
import { NextStepButton } from './NextStepButton';
import { QueueTags } from './QueueTags';

const STAGES: QueueStage[] = ['to_prepare', 'ready', 'done'];
const LINES_SHOWN = 4;

function QueueCard({ order }: { order: PharmacyOrder }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const hidden = order.lines.length - LINES_SHOWN;
  const name = order.patientName ?? t('orders.patient');

  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} />}
        title={joinFacts(t('orders.number', { number: order.number }), name)}
        subtitle={joinFacts(formatFrancs(order.itemsXof), formatAgo(order.paidAt, now))}
        onPress={() => navigator.navigate('PharmacyOrder', { orderId: order.id })}
      />
      <QueueTags order={order} />
      {order.status === 'ready' && order.courier && <CourierRow {...order.courier} />}
      {isBeingPrepared(order.status) && (
        <>
          <OrderLines lines={order.lines.slice(0, LINES_SHOWN)} />
          {hidden > 0 && <Text variant="label">{t('orders.moreLines', { count: hidden })}</Text>}
          <NextStepButton order={order} compact />
        </>
      )}
    </Card>
  );
}

export function OrderQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [stage, setStage] = useState<QueueStage>('to_prepare');
  const queue = useOrderQueue(stage);

  return (
    <Screen
      fill
      title={t('tabs.orders')}
      action={{
        icon: 'stats-chart',
        label: t('orders.takings'),
        onPress: () => navigator.navigate('Takings'),
      }}
      pinned={
        <Segmented
          capsule
          label={t('tabs.orders')}
          options={STAGES.map((value) => ({ value, label: t(`orders.stage_${value}`) }))}
          value={stage}
          onChange={setStage}
        />
      }
    >
      <List
        query={queue}
        items={queue.data}
        renderItem={(order) => <QueueCard order={order} />}
        empty={{ art: medicineBag, title: t(`orders.empty_${stage}`), text: t(`orders.emptyText_${stage}`) }}
      />
    </Screen>
  );
}
