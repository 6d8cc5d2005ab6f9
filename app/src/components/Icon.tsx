import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePictureMode } from '../context/preferences';
import { colors, radii, sizes, space, tones, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 22,
  color = colors.navy,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

/** An icon on a tinted square, to lead a row. */
export function IconTile({ name, tone = 'brand' }: { name: IconName; tone?: Tone }): ReactNode {
  const side = usePictureMode() ? sizes.button : sizes.touch;
  return (
    <View style={[styles.tile, { width: side, height: side, backgroundColor: tones[tone].fill }]}>
      <Icon name={name} size={side - space.xl} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.control, alignItems: 'center', justifyContent: 'center' },
});
