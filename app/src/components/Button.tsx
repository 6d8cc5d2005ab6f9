import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAccent, usePictureMode } from '../context/preferences';
import { colors, fonts, radii, sizes, space, tones, type Accent } from '../theme';
import { Icon, type IconName } from './Icon';
import { WithSpeaker } from './Speaker';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Look = 'primary' | 'soft' | 'outline' | 'neutral' | 'link' | 'danger' | 'dangerSoft';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: Look;
  icon?: IconName;
  /** 48 high instead of 56, for use inside a card. */
  compact?: boolean;
  /** Shares the width of a row. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What picture mode says, when the label alone is not enough. */
  spoken?: string;
}

function paint(look: Look, accent: Accent): { fill: string; ink: string; edge?: string } {
  return {
    primary: { fill: accent.action, ink: accent.onAction },
    soft: { fill: accent.tint, ink: accent.onTint, edge: accent.tintBorder },
    outline: { fill: colors.white, ink: accent.onTint, edge: accent.tintBorder },
    neutral: { fill: colors.well, ink: colors.navy },
    link: { fill: colors.clear, ink: accent.strong },
    danger: { fill: colors.emergency, ink: colors.white },
    dangerSoft: { fill: tones.bad.fill, ink: tones.bad.text },
  }[look];
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  compact,
  grow,
  busy = false,
  disabled = false,
  spoken,
}: ButtonProps): ReactNode {
  const { fill, ink, edge = fill } = paint(look, useAccent());
  const small = compact ?? look === 'link';
  const large = usePictureMode() && !small;

  const button = (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        large && styles.large,
        { backgroundColor: fill, borderColor: edge },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={large ? 30 : 20} />
      )}
      <Text
        variant="strong"
        color={ink}
        centered
        style={[styles.label, look !== 'link' && (small ? styles.smallLabel : styles.mainLabel)]}
      >
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.frame, grow && styles.grow]}>
      {compact ? (
        button
      ) : (
        <WithSpeaker label={label} spoken={spoken}>
          {button}
        </WithSpeaker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: 14, borderRadius: radii.control },
  large: { minHeight: sizes.pictureButton, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  mainLabel: { fontFamily: fonts.heavy, fontSize: 16 },
  smallLabel: { fontFamily: fonts.heavy, fontSize: 14 },
});
