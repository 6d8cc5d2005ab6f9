import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent, usePictureMode } from '../context/preferences';
import { colors, radii, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** A white capsule, for use on a coloured ground. */
  capsule?: boolean;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  capsule,
}: Props<Value>): ReactNode {
  const { strong } = useAccent();
  const iconSize = usePictureMode() ? 36 : 20;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, capsule && styles.capsule]}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? colors.white : colors.navy;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              capsule && styles.round,
              selected && { backgroundColor: capsule ? colors.navy : strong },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={iconSize} color={ink} />}
            <Text variant="label" color={ink} centered maxFontSizeMultiplier={1.15}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', padding: 3, borderRadius: radii.button, backgroundColor: colors.well },
  capsule: { borderRadius: radii.round, backgroundColor: colors.white },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radii.control,
  },
  round: { borderRadius: radii.round },
});
