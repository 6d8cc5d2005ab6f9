import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Card, CodeInput, Hero, Notice, Screen } from '../../../../components';
import { PIN_LENGTH } from '../../../../services/pin';

interface Props {
  title: string;
  text: string;
  error?: string | false;
  /** Shown in place of the boxes. */
  refusal?: string | false;
  onTyped: (pin: string) => void;
  children: ReactNode;
}

export function PinPrompt({ title, text, error, refusal, onTyped, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  // The record also relocks behind other screens, where it must not raise the keyboard.
  const inView = useIsFocused();

  return (
    <Screen title={t('records.title')} spoken={refusal || error || `${title}. ${text}`}>
      <Hero
        leading={<ArtDisc picture="lock" size={56} />}
        title={title}
        detail={refusal ? undefined : text}
      />
      {refusal ? (
        <Notice tone="bad" icon="time" text={refusal} />
      ) : (
        <Card>
          <CodeInput
            key={String(inView)}
            secret
            autoFocus={inView}
            label={t('records.pin')}
            length={PIN_LENGTH}
            value={digits}
            error={digits === '' && error}
            onChange={setDigits}
            onComplete={(pin) => {
              setDigits('');
              onTyped(pin);
            }}
          />
        </Card>
      )}
      {children}
    </Screen>
  );
}
