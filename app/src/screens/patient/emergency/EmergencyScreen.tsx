import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Button, Card, Column, Detail, ListRow, Notice, Screen, Text } from '../../../components';
import { ambulance as ambulanceDrawing } from '../../../components/art/emergency';
import { useSession } from '../../../context/session';
import { usePerk } from '../../../context/upgrade';
import { useNavigator } from '../../../hooks/navigation';
import { useEmergencyNumbers } from '../../../services/auth';
import { useDoctorOnCall, useOpenEmergencyThread } from '../../../services/messages';
import { callPhone } from '../../../utils/links';

function TriageCard(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { has, unlock } = usePerk('emergencyChat');
  const opening = useOpenEmergencyThread();
  const open = (): void =>
    opening.mutate({}, { onSuccess: ({ id }) => navigator.navigate('Thread', { threadId: id }) });

  return (
    <Card>
      <ListRow
        leading={<ArtDisc picture="doctor" size={56} />}
        title={t('messages.onCallDoctor')}
        subtitle={has ? undefined : t('subscriptions.comesWith', { tier: t('subscriptions.premium') })}
        detail={t('messages.triage')}
      />
      {useDoctorOnCall().data?.doctorOnCall === false ? (
        <Notice text={t('errors.nobody_on_call')} />
      ) : (
        <Button
          look="soft"
          icon={has ? 'chatbubbles' : 'lock-closed'}
          label={t('messages.writeNow')}
          busy={opening.isPending}
          onPress={() => unlock(open)}
        />
      )}
    </Card>
  );
}

export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation();
  const { ambulance, fireBrigade } = useEmergencyNumbers();
  const signedIn = useSession(({ status }) => status === 'signedIn');

  return (
    <Screen
      title={t('messages.emergency')}
      spoken={`${t('messages.spokenEmergency')} ${t('common.disclaimer')}`}
    >
      <Card>
        <Column gap="sm" align="center">
          <ArtDisc picture={ambulanceDrawing} size={112} />
          <Text variant="title" centered>
            {t('messages.lifeAtRisk')}
          </Text>
          <Detail variant="body" centered>
            {t('common.disclaimer')}
          </Detail>
        </Column>
        <Button
          look="danger"
          icon="call"
          label={t('messages.ambulance', { number: ambulance })}
          onPress={() => callPhone(ambulance)}
        />
        <Button
          look="dangerSoft"
          icon="flame"
          label={t('messages.fireBrigade', { number: fireBrigade })}
          onPress={() => callPhone(fireBrigade)}
        />
        <Detail centered>{t('messages.ifNoAnswer')}</Detail>
      </Card>
      {signedIn && <TriageCard />}
    </Screen>
  );
}
