import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { PatientPicker } from '../../../components/family/PatientPicker';
import { useInTabs } from '../../../components/Header';
import { choosePatient, usePatients } from '../../../context/active-patient';
import { useNavigator } from '../../../hooks/navigation';
import { useOpenRecords } from '../../../hooks/useOpenRecords';
import { RecordLock } from './lock/RecordLock';

function ClosedRecord(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [self] = usePatients();

  function openMine(): void {
    void choosePatient(self.profileId);
    navigator.popTo('Tabs', { screen: 'Record' });
  }

  return (
    <Screen title={t('records.title')} spoken={t('records.closedText')}>
      {useInTabs() && <PatientPicker />}
      <EmptyState
        art="lock"
        title={t('records.closedTitle')}
        text={t('records.closedText')}
        action={{ label: t('records.openMine'), icon: 'folder-open', onPress: openMine }}
      />
    </Screen>
  );
}

/** Every screen of the record stands behind this: first the right to read it, then the lock. */
export function RecordGate({ profileId, children }: { profileId: string; children: ReactNode }): ReactNode {
  const patient = useOpenRecords().find((person) => person.profileId === profileId);
  return patient ? <RecordLock patient={patient}>{children}</RecordLock> : <ClosedRecord />;
}
