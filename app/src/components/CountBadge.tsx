import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii } from '../theme';
import { Text } from './Text';

/** How many things wait, on the corner of what holds them. Nothing when there are none. */
export function CountBadge({ count, style, ...rest }: ViewProps & { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]} {...rest}>
      <Text variant="caption" color={colors.white} maxFontSizeMultiplier={1.1}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.emergency,
    pointerEvents: 'none',
  },
});
