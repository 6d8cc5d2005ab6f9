import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { colors, space, type Space } from '../theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...rest }: Props): ReactNode {
  return (
    <View
      style={[{ gap: space[gap], alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
      {...rest}
    />
  );
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return <Column align="center" style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
});
