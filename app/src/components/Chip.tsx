import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccent } from '../context/preferences';
import { colors, radii, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts rather than selects. */
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, selected, icon }: Props): ReactNode {
  const { strong, tintBorder, onTint } = useAccent();
  const ink = selected ? colors.white : onTint;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={[
        styles.chip,
        selected ? { backgroundColor: strong, borderColor: strong } : { borderColor: tintBorder },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A row that scrolls sideways, out to the screen's edges. */
export function Strip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.items}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.white,
  },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  items: { gap: space.sm, paddingHorizontal: space.gutter },
});
