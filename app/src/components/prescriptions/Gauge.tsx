import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii } from '../../theme';

/** A bar filled to a `share` between 0 and 1. */
export function Gauge({ share, ...rest }: ViewProps & { share: number }): ReactNode {
  return (
    <View style={styles.track} {...rest}>
      <View style={[styles.level, { width: `${100 * share}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: colors.border },
  level: { height: 10, minWidth: 10, borderRadius: radii.round, backgroundColor: colors.blue },
});
