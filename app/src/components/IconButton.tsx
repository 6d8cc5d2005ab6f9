import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '../context/preferences';
import { colors, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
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
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="caption" color={colors.white}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.control },
  square: { backgroundColor: colors.white, borderWidth: 1, borderColor: colors.border },
  glass: { backgroundColor: colors.glass },
  tint: { borderRadius: radii.round },
  bare: {},
  count: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.emergency,
  },
});
