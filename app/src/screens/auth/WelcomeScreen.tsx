import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Button, Card, Hero, Screen } from '../../components';
import { BirthDateField } from '../../components/family/BirthDateField';
import { JoinFamilyButton } from '../../components/family/JoinFamily';
import { NameField } from '../../components/family/NameField';
import { signOut } from '../../context/session';
import { useUpdateAccount } from '../../services/account';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const [birthDate, setBirthDate] = useState<string>();
  const [submitted, setSubmitted] = useState(false);
  const update = useUpdateAccount();

  function submit(): void {
    setSubmitted(true);
    if (name.trim() && birthDate) update.mutate({ body: { name, birthDate } });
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
        <BirthDateField onChange={setBirthDate} required={submitted} />
      </Card>
      <JoinFamilyButton />
      <Button look="link" icon="log-out-outline" label={t('auth.signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}
