import type { DeskStage, LockedHandover } from '@furasira/contract/routes/complaints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, List, ListRow, Screen, Segmented } from '../../components';
import { ComplaintCard } from '../../components/complaints/ComplaintCard';
import { useNavigator } from '../../hooks/navigation';
import { useNow } from '../../hooks/useNow';
import { formatAgo, joinFacts } from '../../i18n/format';
import { useDeskQueue, useLockedHandovers } from '../../services/complaints';

const STAGES = ['open', 'closed'] as const;

function HandoverCard({ id, number, patientName, since }: LockedHandover): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Card attention>
      <ListRow
        icon="lock-closed"
        tone="waiting"
        title={t('complaints.handoverLocked')}
        subtitle={t('orders.numbered', { number })}
        detail={joinFacts(patientName, formatAgo(since, useNow()))}
        onPress={() => navigator.navigate('DeskOrder', { orderId: id })}
      />
    </Card>
  );
}

export function ComplaintDeskScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [stage, setStage] = useState<DeskStage>('open');
  const queue = useDeskQueue(stage);
  const locked = useLockedHandovers().data ?? [];
  const handovers =
    stage === 'open' ? locked.map((handover) => <HandoverCard key={handover.id} {...handover} />) : [];

  return (
    <Screen
      fill
      title={t('tabs.complaints')}
      pinned={
        <Segmented
          capsule
          label={t('tabs.complaints')}
          options={STAGES.map((value) => ({ value, label: t(`complaints.stage_${value}`) }))}
          value={stage}
          onChange={setStage}
        />
      }
    >
      <List
        query={queue}
        items={queue.data}
        header={handovers.length > 0 ? <>{handovers}</> : undefined}
        renderItem={(complaint) => (
          <ComplaintCard
            showAuthor
            complaint={complaint}
            onPress={() => navigator.navigate('DeskComplaint', { complaintId: complaint.id })}
          />
        )}
        empty={{ art: 'inbox', title: t('complaints.none'), text: t(`complaints.empty_${stage}`) }}
      />
    </Screen>
  );
}
