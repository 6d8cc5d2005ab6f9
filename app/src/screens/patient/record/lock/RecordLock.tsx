import { isMinorAt } from '@furasira/contract/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../../../components';
import type { Patient } from '../../../../context/active-patient';
import { useLockStage } from '../../../../context/record-lock';
import { useNow } from '../../../../hooks/useNow';
import { useSavedPin } from '../../../../services/pin';
import { ChoosePin } from './ChoosePin';
import { Unlock } from './Unlock';

/** Shows its screen once the PIN is given. A minor needs none for their own record. */
export function RecordLock({ patient, children }: { patient: Patient; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const stage = useLockStage();
  const saved = useSavedPin();

  if (stage === 'open' || (patient.isSelf && isMinorAt(patient.birthDate, now))) return children;
  if (saved.isError) return <PendingScreen title={t('records.title')} query={saved} />;
  if (saved.isPending) return null;
  return saved.data && stage === 'locked' ? (
    <Unlock saved={saved.data} />
  ) : (
    <ChoosePin replacing={saved.data} />
  );
}
