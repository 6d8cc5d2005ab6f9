import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePictureMode } from '../context/preferences';
import { colors, typography, type TextVariant } from '../theme';

const QUIET_VARIANTS: Partial<Record<TextVariant, string>> = {
  body: colors.quiet,
  small: colors.quiet,
  overline: colors.faint,
};

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  centered?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', color, centered, grow, style, ...rest }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        typography[variant],
        { color: color ?? QUIET_VARIANTS[variant] ?? colors.navy },
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

/** An explanation, which picture mode leaves to the voice. */
export function Detail(props: Props): ReactNode {
  return usePictureMode() ? null : <Text variant="small" {...props} />;
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' }, grow: { flex: 1 } });
