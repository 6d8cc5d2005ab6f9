import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../../components';
import { askForNewPin, lockRecord } from '../../../../context/record-lock';

export function LockSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('records.lock')} spoken={t('records.spokenLock')}>
      <Button icon="lock-closed" label={t('records.lockNow')} onPress={lockRecord} />
      <Button look="soft" icon="keypad" label={t('records.changePin')} onPress={askForNewPin} />
    </Sheet>
  );
}
