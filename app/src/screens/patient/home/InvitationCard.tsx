import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArtDisc, Column, Text, Touchable } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { colors, radii, space } from '../../../theme';

/** Stands where the live card will, while nothing is under way, and leads back to a photo not yet sent. */
export function InvitationCard({ about }: { about: 'invitation' | 'draft' }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const short = useShortScreen();
  return (
    <Touchable label={t(`home.${about}`)} onPress={() => navigator.navigate('Capture')}>
      <LinearGradient
        colors={[colors.blue, colors.deepBlue]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <Column gap="xs" grow>
          <Text variant={short ? 'heading' : 'title'} color={colors.white}>
            {t(`home.${about}`)}
          </Text>
          <Text variant="small" color={colors.white}>
            {t(`home.${about}Text`)}
          </Text>
        </Column>
        <ArtDisc picture="prescription" size={short ? 64 : 88} />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.gutter,
    borderRadius: radii.card,
  },
});
