import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../../../components';
import { useLockStage } from '../../../../context/record-lock';
import { useSavedPin } from '../../../../services/pin';
import { ChoosePin } from './ChoosePin';
import { Unlock } from './Unlock';

export function RecordLock(): ReactNode {
  const { t } = useTranslation();
  const stage = useLockStage();
  const saved = useSavedPin();

  if (saved.isError) return <PendingScreen title={t('records.title')} query={saved} />;
  if (saved.isPending) return null;
  return saved.data && stage === 'locked' ? (
    <Unlock saved={saved.data} />
  ) : (
    <ChoosePin replacing={saved.data} />
  );
}
