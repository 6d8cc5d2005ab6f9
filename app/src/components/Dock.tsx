import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShortScreen } from '../hooks/useShortScreen';
import { colors, radii, shadows, space } from '../theme';

/** How far content scrolls under a dock's rounded top. */
export const DOCK_OVERLAP = radii.hero;

/** Floats at the foot of a screen, clear of the phone's navigation bar. */
export function Dock({ style, ...rest }: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const fit = useShortScreen()
    ? { padding: space.md, marginBottom: Math.max(bottom, space.sm) }
    : { padding: 14, marginBottom: Math.max(bottom + space.xs, space.md) };
  return <View style={[styles.dock, fit, style]} {...rest} />;
}

const styles = StyleSheet.create({
  dock: {
    gap: space.sm,
    marginTop: -DOCK_OVERLAP,
    marginHorizontal: space.md,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
});
