import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, List, Screen } from '../../../components';
import { ComplaintCard } from '../../../components/complaints/ComplaintCard';
import type { ScreenProps } from '../../../hooks/navigation';
import { useComplaints } from '../../../services/complaints';

export function ComplaintsScreen({ navigation }: ScreenProps<'Complaints'>): ReactNode {
  const { t } = useTranslation();
  const complaints = useComplaints();
  return (
    <Screen
      fill
      title={t('tabs.complaints')}
      spoken={t('complaints.spokenList')}
      dock={
        <Button
          icon="create"
          label={t('complaints.write')}
          onPress={() => navigation.navigate('NewComplaint')}
        />
      }
    >
      <List
        query={complaints}
        items={complaints.data}
        renderItem={(complaint) => (
          <ComplaintCard
            complaint={complaint}
            onPress={() => navigation.navigate('Complaint', { complaintId: complaint.id })}
          />
        )}
        empty={{ art: 'chat', title: t('complaints.none'), text: t('complaints.noneText') }}
      />
    </Screen>
  );
}
