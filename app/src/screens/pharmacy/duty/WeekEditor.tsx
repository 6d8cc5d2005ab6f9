import { dutyWeek, isOver, isWeekend, SHIFT_PARTS, type DutyShift } from '@furasira/contract/rules/duty';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Detail, Icon, ListRow, Row, Switch, Text } from '../../../components';
import { useAccent } from '../../../context/preferences';
import { useEditOf } from '../../../hooks/useEditOf';
import { formatDay } from '../../../i18n/format';
import { useSetDuty } from '../../../services/pharmacies';
import { colors, radii, sizes } from '../../../theme';
import { SHIFT_ICONS, type CalendarDay } from './calendar';

function ShiftSwitch({ shift, saved, now }: { shift: DutyShift; saved: boolean; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { strong } = useAccent();
  const setDuty = useSetDuty();
  const [taken, setTaken] = useEditOf(saved);
  const name = t(`pharmacies.shift_${shift.part}`);
  const ink = taken ? colors.white : colors.quiet;

  function change(onDuty: boolean): void {
    setTaken(onDuty);
    setDuty.mutate({ body: { shifts: [shift], onDuty } }, { onError: () => setTaken(saved) });
  }

  return (
    <Switch
      label={`${formatDay(shift.day, now)}, ${name}`}
      value={taken}
      disabled={isOver(shift, now)}
      onChange={change}
    >
      <View style={[styles.shift, { backgroundColor: taken ? strong : colors.well }]}>
        <Icon name={SHIFT_ICONS[shift.part]} size={18} color={ink} />
        <Text variant="caption" color={ink}>
          {name}
        </Text>
      </View>
    </Switch>
  );
}

export function WeekEditor({ days, now }: { days: CalendarDay[]; now: Date }): ReactNode {
  const { t } = useTranslation();
  const setDuty = useSetDuty();
  const toCome = (shifts: DutyShift[]): DutyShift[] => shifts.filter((shift) => !isOver(shift, now));
  const holidays = days.filter(({ holiday }) => holiday).map(({ day }) => day);
  const usual = toCome(days[0] ? dutyWeek(days[0].day, holidays) : []);
  const taken = toCome(days.flatMap(({ day, parts }) => parts.map((part) => ({ day, part }))));
  const complete = usual.every(({ day, part }) =>
    taken.some((shift) => shift.day === day && shift.part === part),
  );

  return (
    <>
      <Column gap="sm">
        {days.map(({ day, parts, holiday }) => (
          <ListRow
            key={day}
            title={formatDay(day, now)}
            subtitle={holiday ?? (isWeekend(day) ? t('pharmacies.weekend') : undefined)}
            trailing={
              <Row gap="sm">
                {SHIFT_PARTS.map((part) => (
                  <ShiftSwitch key={part} shift={{ day, part }} saved={parts.includes(part)} now={now} />
                ))}
              </Row>
            }
          />
        ))}
      </Column>
      {usual.length > 0 && (
        <Button
          look={complete ? 'neutral' : 'primary'}
          icon={complete ? 'close-circle' : 'moon'}
          label={t(complete ? 'pharmacies.freeWeek' : 'pharmacies.takeWeek')}
          busy={setDuty.isPending}
          onPress={() => setDuty.mutate({ body: { shifts: complete ? taken : usual, onDuty: !complete } })}
        />
      )}
      {!complete && <Detail centered>{t('pharmacies.takeWeekNote')}</Detail>}
    </>
  );
}

const styles = StyleSheet.create({
  shift: {
    minWidth: sizes.button,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
