import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Hero, PendingScreen, Screen, Steps } from '../../../components';
import { Exchange } from '../../../components/complaints/Exchange';
import type { ScreenProps } from '../../../hooks/navigation';
import { useMarkSeen } from '../../../hooks/useMarkSeen';
import { useComplaint } from '../../../services/complaints';

const STATUSES = ['received', 'in_review', 'closed'] as const;

export function ComplaintScreen({ route, navigation }: ScreenProps<'Complaint'>): ReactNode {
  const { t } = useTranslation();
  const complaint = useComplaint(route.params.complaintId);
  useMarkSeen(route.params.complaintId);
  if (!complaint.data) return <PendingScreen title={t('complaints.one')} query={complaint} />;

  const { subject, status, reply, orderId } = complaint.data;
  const news = t(`complaints.news_${status}`);
  return (
    <Screen
      title={t('complaints.one')}
      spoken={reply ? `${news} ${reply}` : news}
      onRefresh={complaint.refetch}
    >
      <Steps
        steps={STATUSES.map((step) => t(`complaints.status_${step}`))}
        reached={STATUSES.indexOf(status) + 1}
      />
      <Hero title={subject} subtitle={news} />
      <Exchange
        complaint={complaint.data}
        onOpenOrder={(id) => navigation.navigate('Order', { orderId: id })}
      />
      {status === 'closed' && (
        <Button
          look="link"
          icon="create-outline"
          label={t('complaints.another')}
          onPress={() => navigation.replace('NewComplaint', { orderId: orderId ?? undefined })}
        />
      )}
    </Screen>
  );
}
