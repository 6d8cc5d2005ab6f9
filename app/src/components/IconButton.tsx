import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccent } from '../context/preferences';
import { colors, radii } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `glass` stands on a dark header. */
  look?: 'square' | 'glass' | 'tint' | 'bare';
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, look = 'square', count = 0, ...rest }: IconButtonProps): ReactNode {
  const accent = useAccent();
  const color = { square: colors.navy, glass: colors.white, tint: accent.strong, bare: accent.strong }[look];
  return (
    <Touchable
      style={[styles.button, styles[look], look === 'tint' && { backgroundColor: accent.tint }]}
      {...rest}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.control },
  square: { backgroundColor: colors.white, borderWidth: 1, borderColor: colors.border },
  glass: { backgroundColor: colors.glass },
  tint: { borderRadius: radii.round },
  bare: {},
});
