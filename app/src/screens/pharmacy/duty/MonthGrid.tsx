import { isWeekend } from '@furasira/contract/rules/duty';
import { WEEKDAYS } from '@furasira/contract/rules/opening-hours';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Text, Touchable } from '../../../components';
import { useAccent } from '../../../context/preferences';
import { weekdayName } from '../../../i18n/format';
import { colors, radii, sizes, space, tones } from '../../../theme';
import { SHIFT_ICONS, type CalendarDay } from './calendar';

function DayCell({
  day,
  parts,
  holiday,
  today,
  muted,
}: CalendarDay & { today: boolean; muted: boolean }): ReactNode {
  const { strong, tint, highlight } = useAccent();
  const restFill = holiday ? tones.waiting.fill : tint;
  const freeFill = holiday || isWeekend(day) ? restFill : colors.clear;
  const freeInk = muted ? colors.quiet : colors.navy;
  const [fill, ink] = parts.length > 0 ? [strong, colors.white] : [freeFill, freeInk];

  return (
    <View style={[styles.cell, { backgroundColor: fill, borderColor: today ? highlight : colors.clear }]}>
      <Text variant={muted ? 'body' : 'strong'} color={ink}>
        {new Date(day).getUTCDate()}
      </Text>
      <Row gap="none" style={styles.marks}>
        {parts.map((part) => (
          <Icon
            key={part}
            name={SHIFT_ICONS[part]}
            size={12}
            color={part === 'day' ? highlight : colors.white}
          />
        ))}
        {holiday && parts.length === 0 ? <Icon name="flag" size={12} color={tones.waiting.text} /> : null}
      </Row>
    </View>
  );
}

interface Props {
  weeks: CalendarDay[][];
  month: Date;
  today: string;
  titleOf: (week: number) => string;
  onPress: (week: number) => void;
}

/** Duty goes by the week, and a whole row is a target that a thumb can hit on the smallest phone. */
export function MonthGrid({ weeks, month, today, titleOf, onPress }: Props): ReactNode {
  return (
    <Card style={styles.grid}>
      <Row gap="xs">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" color={colors.faint} centered grow>
            {weekdayName(weekday).slice(0, 3)}
          </Text>
        ))}
      </Row>
      {weeks.map((days, week) => (
        <Touchable key={week} label={titleOf(week)} onPress={() => onPress(week)} style={styles.week}>
          {days.map((cell) => (
            <DayCell
              key={cell.day}
              {...cell}
              today={cell.day === today}
              muted={cell.day < today || new Date(cell.day).getUTCMonth() !== month.getUTCMonth()}
            />
          ))}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6, padding: space.md },
  week: { flexDirection: 'row', gap: space.xs },
  cell: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 2,
  },
  marks: { minHeight: 14 },
});
