import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, HeaderFrame, Icon, IconButton, Row, Speaker, Text, Touchable } from '../../../components';
import { PatientSheet } from '../../../components/family/PatientSheet';
import { useActivePatient } from '../../../context/active-patient';
import { usePictureMode } from '../../../context/preferences';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { useEmergencyNumbers } from '../../../services/auth';
import { usePendingNotifications } from '../../../services/notifications';
import { colors, radii, space } from '../../../theme';
import { HomeSearch } from './HomeSearch';
import { PlaceButton } from './PlaceButton';
import { VoiceSearch } from './VoiceSearch';

function greetingAt(now: Date): 'morning' | 'midday' | 'afternoon' | 'evening' {
  const hour = now.getUTCHours();
  if (hour < 5 || hour >= 19) return 'evening';
  if (hour < 12) return 'morning';
  return hour < 15 ? 'midday' : 'afternoon';
}

function Greeting(): ReactNode {
  const { t } = useTranslation();
  const { name, isSelf } = useActivePatient();
  const short = useShortScreen();
  const [choosing, setChoosing] = useState(false);
  const greeting = t(`home.${greetingAt(useNow())}`);
  return (
    <>
      <Touchable
        label={t('home.choosePatient', { name })}
        onPress={() => setChoosing(true)}
        style={styles.greeting}
      >
        <Text variant="label" color={isSelf ? colors.onDark : colors.amber}>
          {isSelf ? greeting : t('home.actingFor')}
        </Text>
        <Row gap="xs">
          <Text
            variant={short ? 'title' : 'display'}
            color={colors.white}
            numberOfLines={1}
            style={styles.shrinks}
          >
            {name.split(' ')[0]}
          </Text>
          <Icon name="chevron-down" size={18} color={colors.softAqua} />
        </Row>
      </Touchable>
      <PatientSheet open={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}

function Bell(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const unread = usePendingNotifications().data?.items.filter(({ delivered }) => delivered).length;
  return (
    <IconButton
      look="glass"
      icon="notifications-outline"
      label={t('notifications.title')}
      count={unread}
      onPress={() => navigator.navigate('Notifications')}
    />
  );
}

function EmergencyButton(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Touchable
      label={t('messages.emergency')}
      onPress={() => navigator.navigate('Emergency')}
      style={styles.emergency}
    >
      <Icon name="call" color={colors.white} />
      <Text variant="heading" color={colors.white}>
        {useEmergencyNumbers().ambulance}
      </Text>
    </Touchable>
  );
}

export function HomeHeader({ spoken }: { spoken: string }): ReactNode {
  if (usePictureMode()) {
    return (
      <HeaderFrame dark>
        <Row gap="sm" wrap justify="space-between">
          <Greeting />
          <Row gap="sm">
            <VoiceSearch look="glass" />
            <Bell />
            <EmergencyButton />
          </Row>
        </Row>
      </HeaderFrame>
    );
  }
  return (
    <HeaderFrame dark>
      <Row gap="sm">
        <Greeting />
        <PlaceButton />
        <Bell />
      </Row>
      <Row gap="sm">
        <Column grow>
          <HomeSearch />
        </Column>
        <Speaker look="glass" text={spoken} />
      </Row>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  greeting: { flexShrink: 1, maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
  emergency: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radii.control,
    backgroundColor: colors.emergency,
  },
});
