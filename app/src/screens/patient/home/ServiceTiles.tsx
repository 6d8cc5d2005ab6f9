import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Art, ArtDisc, Row, Speaker, Text, Touchable } from '../../../components';
import { drawingOf } from '../../../components/art/Art';
import { usePictureMode } from '../../../context/preferences';
import { useNavigator } from '../../../hooks/navigation';
import { colors, pastels, radii, space } from '../../../theme';

const SERVICES = [
  { picture: 'medicines', screen: 'MedicineSearch' },
  { picture: 'prescription', screen: 'Capture' },
  { picture: 'doctor', screen: 'Doctors' },
  { picture: 'onDuty', screen: 'OnDuty' },
  { picture: 'family', screen: 'Family' },
  { picture: 'record', screen: 'Record' },
  { picture: 'wellness', screen: 'Wellness' },
  { picture: 'tracking', screen: 'Tracking' },
] as const;

const WIDTH_FOR_FOUR = 380;

export function ServiceTiles(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const pictureMode = usePictureMode();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= WIDTH_FOR_FOUR;

  return (
    <Row wrap gap="none" align="stretch" style={pictureMode ? styles.largeGrid : styles.grid}>
      {SERVICES.map(({ picture, screen }) => {
        const tile = { label: t(`home.${picture}`), onPress: () => navigator.navigate(screen) };
        return pictureMode ? (
          <View key={picture} style={styles.largeCell}>
            <Touchable
              {...tile}
              style={[styles.large, { backgroundColor: pastels[drawingOf(picture).ground] }]}
            >
              <View style={styles.picture}>
                <Art picture={picture} size={roomy ? 92 : 76} />
              </View>
              <Text variant={roomy ? 'heading' : 'strong'} centered>
                {tile.label}
              </Text>
            </Touchable>
            <View style={styles.speaker}>
              <Speaker look="bare" about={tile.label} text={t(`home.${picture}Spoken`)} />
            </View>
          </View>
        ) : (
          <Touchable key={picture} {...tile} style={[styles.small, { width: roomy ? '25%' : '33.3%' }]}>
            <ArtDisc picture={picture} size={76} />
            <Text variant="caption" centered maxFontSizeMultiplier={1.1}>
              {tile.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -space.md, marginBottom: -space.xs },
  small: { alignItems: 'center', justifyContent: 'flex-start', gap: 6, marginBottom: space.lg },
  largeGrid: { margin: -6 },
  largeCell: { width: '50%', padding: 6 },
  large: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radii.card,
  },
  picture: { marginRight: space.xl },
  speaker: {
    position: 'absolute',
    top: 10,
    right: 10,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
