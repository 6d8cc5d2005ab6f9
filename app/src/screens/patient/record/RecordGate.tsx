import { isMinorAt } from '@furasira/contract/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { PatientPicker } from '../../../components/family/PatientPicker';
import { useInTabs } from '../../../components/Header';
import { choosePatient, usePatients } from '../../../context/active-patient';
import { useLockStage } from '../../../context/record-lock';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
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

/** First the right to read a record, then the lock. A minor needs no PIN for their own. */
export function useRecordAccess(profileId: string): 'closed' | 'locked' | 'open' {
  const now = useNow();
  const stage = useLockStage();
  const patient = useOpenRecords().find((person) => person.profileId === profileId);
  if (!patient) return 'closed';
  return stage === 'open' || (patient.isSelf && isMinorAt(patient.birthDate, now)) ? 'open' : 'locked';
}

/** Every screen of the record stands behind this. */
export function RecordGate({ profileId, children }: { profileId: string; children?: ReactNode }): ReactNode {
  const access = useRecordAccess(profileId);
  if (access === 'open') return children;
  return access === 'locked' ? <RecordLock /> : <ClosedRecord />;
}
