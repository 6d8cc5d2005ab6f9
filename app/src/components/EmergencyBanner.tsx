import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../hooks/navigation';
import { useEmergencyNumbers } from '../services/auth';
import { colors, fonts, radii, space } from '../theme';
import { callPhone } from '../utils/links';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The round button calls at once; the words open the Emergency screen. */
export function EmergencyBanner(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { ambulance: number } = useEmergencyNumbers();
  const title = t('common.emergencyCall', { number });
  return (
    <Row gap="sm" style={styles.banner}>
      <Touchable
        label={`${title}. ${t('common.disclaimer')}`}
        onPress={() => navigator.navigate('Emergency')}
        style={styles.words}
      >
        <Text variant="strong" color={colors.white} style={styles.title}>
          {title}
        </Text>
        <Text variant="small" color={colors.white}>
          {t('common.disclaimer')}
        </Text>
      </Touchable>
      <Touchable
        label={t('common.callNumber', { number })}
        onPress={() => callPhone(number)}
        style={styles.call}
      >
        <Icon name="call" color={colors.emergency} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: 10,
    paddingLeft: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.emergency,
  },
  words: { flex: 1 },
  title: { fontFamily: fonts.heavy },
  call: { alignItems: 'center', borderRadius: radii.round, backgroundColor: colors.white },
});
