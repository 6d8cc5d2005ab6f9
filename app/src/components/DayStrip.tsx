import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccent } from '../context/preferences';
import { useNow } from '../hooks/useNow';
import { formatDay, monthName, weekdayName } from '../i18n/format';
import { colors, radii, space } from '../theme';
import { Strip } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** As YYYY-MM-DD. */
  days: readonly string[];
  value: string | undefined;
  onChange: (day: string) => void;
}

export function DayStrip({ days, value, onChange }: Props): ReactNode {
  const { strong } = useAccent();
  const now = useNow();
  return (
    <Strip>
      {days.map((day) => {
        const selected = day === value;
        const ink = selected ? colors.white : undefined;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={selected}
            label={formatDay(day, now)}
            onPress={() => onChange(day)}
            style={[styles.day, selected && { backgroundColor: strong, borderColor: strong }]}
          >
            <Text variant="small" color={ink}>
              {weekdayName(new Date(day).getUTCDay()).slice(0, 3)}
            </Text>
            <Text variant="title" color={ink}>
              {new Date(day).getUTCDate()}
            </Text>
            <Text variant="small" color={ink}>
              {monthName(day)}
            </Text>
          </Touchable>
        );
      })}
    </Strip>
  );
}

const styles = StyleSheet.create({
  day: {
    minWidth: 64,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
});
