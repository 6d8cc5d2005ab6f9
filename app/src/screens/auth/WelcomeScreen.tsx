import { isPlausibleBirthDate } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Button, Card, DateField, Hero, Screen } from '../../components';
import { JoinFamilyButton } from '../../components/family/JoinFamily';
import { NameField } from '../../components/family/NameField';
import { signOut } from '../../context/session';
import { useNow } from '../../hooks/useNow';
import { useUpdateAccount } from '../../services/account';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [name, setName] = useState('');
  const [birthDate, setBirthDate] = useState<string>();
  const [submitted, setSubmitted] = useState(false);
  const update = useUpdateAccount();
  const impossibleDate = birthDate !== undefined && !isPlausibleBirthDate(birthDate, now);

  function submit(): void {
    setSubmitted(true);
    if (name.trim() && birthDate && !impossibleDate) update.mutate({ body: { name, birthDate } });
  }

  return (
    <Screen
      title={t('auth.welcome')}
      spoken={t('auth.spokenWelcome')}
      dock={
        <Button label={t('common.continue')} icon="arrow-forward" busy={update.isPending} onPress={submit} />
      }
    >
      <Hero
        leading={<ArtDisc picture="family" size={56} />}
        title={t('auth.introduce')}
        detail={t('auth.whyAge')}
      />
      <Card>
        <NameField value={name} onChange={setName} required={submitted} />
        <DateField
          label={t('auth.birthDate')}
          value={birthDate}
          onChange={setBirthDate}
          required={submitted}
          error={impossibleDate && t('errors.birth_date_invalid')}
        />
      </Card>
      <JoinFamilyButton />
      <Button look="link" icon="log-out-outline" label={t('auth.signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}
