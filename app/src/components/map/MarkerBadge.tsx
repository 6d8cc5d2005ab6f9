import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { Art, Icon } from '../index';

export type MarkerKind = 'pharmacy' | 'home' | 'courier' | 'you';

const LOOKS = {
  pharmacy: { size: sizes.button, disc: 36, fill: colors.green, halo: colors.green },
  home: { size: sizes.button, disc: 40, fill: colors.navy, halo: colors.navy },
  courier: { size: 74, disc: 56, fill: colors.white, halo: colors.blue },
  you: { size: 40, disc: 20, fill: colors.blue, halo: colors.blue },
};

export const badgeSize = (kind: MarkerKind): number => LOOKS[kind].size;

export function MarkerBadge({
  kind,
  selected = false,
}: {
  kind: MarkerKind;
  selected?: boolean | undefined;
}): ReactNode {
  const { size, disc, fill, halo } = LOOKS[kind];
  const glowing = selected || kind === 'courier' || kind === 'you';
  return (
    // Android draws a marker from its first native child, so this one must not be flattened away.
    <View collapsable={false} style={[styles.centred, { width: size, height: size }]}>
      {glowing && <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: halo }]} />}
      <View style={[styles.centred, styles.disc, { width: disc, height: disc, backgroundColor: fill }]}>
        {kind === 'courier' && <Art picture="tracking" size={40} />}
        {kind === 'pharmacy' && <Icon name="medkit" size={17} color={colors.white} />}
        {kind === 'home' && <Icon name="home" size={18} color={colors.white} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.round, opacity: 0.25 },
  disc: { borderRadius: radii.round, borderWidth: 3, borderColor: colors.white },
});
