import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowsCard, Toggle } from '../../../../components';
import { lockRecord, unlockRecord } from '../../../../context/record-lock';
import { useChoosePin, useHasBiometrics, type SavedPin } from '../../../../services/pin';
import { PinPrompt } from './PinPrompt';

export function ChoosePin({ replacing }: { replacing: SavedPin | null }): ReactNode {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string>();
  const [differed, setDiffered] = useState(false);
  // Off at first: a shared phone knows other people's fingers too.
  const [biometrics, setBiometrics] = useState(replacing?.biometrics ?? false);
  const hasBiometrics = useHasBiometrics();
  const choose = useChoosePin(unlockRecord);

  function take(pin: string): void {
    if (pin === first) return choose.mutate({ pin, biometrics });
    setDiffered(first !== undefined);
    setFirst(first === undefined ? pin : undefined);
  }

  return (
    <PinPrompt
      title={t(first ? 'records.repeatPin' : 'records.choosePin')}
      text={t('records.choosePinText')}
      error={differed && t('records.pinsDiffer')}
      onTyped={take}
    >
      {hasBiometrics && (
        <RowsCard>
          <Toggle
            icon="finger-print"
            title={t('records.biometrics')}
            detail={t('records.biometricsHint')}
            value={biometrics}
            onChange={setBiometrics}
          />
        </RowsCard>
      )}
      {replacing && <Button look="link" icon="close" label={t('common.cancel')} onPress={lockRecord} />}
    </PinPrompt>
  );
}
