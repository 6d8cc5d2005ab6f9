import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { unlockRecord } from '../../../../context/record-lock';
import { useDevice } from '../../../../device';
import { useNow } from '../../../../hooks/useNow';
import { formatTime } from '../../../../i18n/format';
import { useHasBiometrics, useTryPin, type SavedPin } from '../../../../services/pin';
import { ForgotPinSheet } from './ForgotPinSheet';
import { PinPrompt } from './PinPrompt';

export function Unlock({ saved }: { saved: SavedPin }): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const [forgot, setForgot] = useState(false);
  const attempt = useTryPin(unlockRecord);
  const paused = saved.pausedUntil > useNow().getTime();
  const offersBiometrics = useHasBiometrics() && saved.biometrics && !paused;

  async function askSensor(): Promise<void> {
    if (await biometrics.confirm({ prompt: t('records.title'), cancel: t('records.usePin') })) unlockRecord();
  }

  return (
    <PinPrompt
      title={t('records.locked')}
      text={t('records.lockedText')}
      error={attempt.data === false && t('records.pinWrong', { count: saved.triesLeft })}
      refusal={paused && t('records.pinPaused', { time: formatTime(new Date(saved.pausedUntil)) })}
      onTyped={attempt.mutate}
    >
      {offersBiometrics && (
        <Button
          look="soft"
          icon="finger-print"
          label={t('records.biometrics')}
          onPress={() => void askSensor()}
        />
      )}
      <Button
        look="link"
        icon="help-circle-outline"
        label={t('records.forgotPin')}
        onPress={() => setForgot(true)}
      />
      <ForgotPinSheet open={forgot} onClose={() => setForgot(false)} />
    </PinPrompt>
  );
}
