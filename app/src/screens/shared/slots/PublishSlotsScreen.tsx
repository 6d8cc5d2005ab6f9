import { WEEKDAYS } from '@furasira/contract/rules/opening-hours';
import {
  MODES_BY_ROLE,
  PATTERN_LIMITS,
  SLOT_MINUTES,
  timesOf,
  type SlotMode,
} from '@furasira/contract/rules/slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  FieldError,
  ListRow,
  Row,
  RowsCard,
  Screen,
  SectionLabel,
  Segmented,
  Stepper,
} from '../../../components';
import { MODE_ICONS } from '../../../components/slots/slot-icons';
import type { ScreenProps } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { weekdayName } from '../../../i18n/format';
import { usePublishSlots } from '../../../services/slots';
import { showToast } from '../../../utils/toast';
import { PeriodEditor, type Period } from './PeriodEditor';
import { usePractitionerRole } from './usePractitionerRole';

const USUAL_PERIODS: Period[] = [
  { part: 'morning', worked: true, from: 8 * 60, to: 12 * 60 },
  { part: 'afternoon', worked: false, from: 14 * 60, to: 17 * 60 },
  { part: 'evening', worked: false, from: 18 * 60, to: 21 * 60 },
];

function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function PublishSlotsScreen({ navigation }: ScreenProps<'PublishSlots'>): ReactNode {
  const { t } = useTranslation();
  const ownModes: readonly SlotMode[] = MODES_BY_ROLE[usePractitionerRole()];
  const now = useNow();
  const publish = usePublishSlots();
  const [modes, setModes] = useState([...ownModes]);
  const [weekdays, setWeekdays] = useState(WEEKDAYS.slice(0, 5));
  const [periods, setPeriods] = useState(USUAL_PERIODS);
  const [slotMinutes, setSlotMinutes] = useState(30);
  const [weeks, setWeeks] = useState(4);
  const pattern = { weekdays, periods: periods.filter(({ worked }) => worked), slotMinutes, weeks };
  const count = modes.length > 0 ? timesOf(pattern, now).length : 0;

  function leave({ published }: { published: number }): void {
    if (published === 0) return showToast(t('slots.alreadyPublished'), 'moving');
    showToast(t('slots.published', { count: published }));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('slots.publishTitle')}
      dock={
        <>
          <FieldError error={count === 0 && t('slots.patternIncomplete')} />
          <Button
            icon="checkmark-circle"
            label={t('slots.publish', { count })}
            disabled={count === 0}
            busy={publish.isPending}
            onPress={() => publish.mutate({ body: { ...pattern, modes } }, { onSuccess: leave })}
          />
        </>
      }
    >
      {ownModes.length > 1 && (
        <>
          <SectionLabel text={t('slots.modes')} />
          <Row wrap gap="sm">
            {ownModes.map((mode) => (
              <Chip
                key={mode}
                icon={MODE_ICONS[mode]}
                label={t(`slots.${mode}`)}
                selected={modes.includes(mode)}
                onPress={() => setModes(toggled(modes, mode))}
              />
            ))}
          </Row>
        </>
      )}
      <SectionLabel text={t('slots.days')} />
      <Row wrap gap="sm">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={weekdayName(weekday)}
            selected={weekdays.includes(weekday)}
            onPress={() => setWeekdays(toggled(weekdays, weekday))}
          />
        ))}
      </Row>
      <SectionLabel text={t('slots.hours')} />
      <RowsCard>
        {periods.map((period) => (
          <PeriodEditor
            key={period.part}
            period={period}
            onChange={(changed) => setPeriods(periods.map((other) => (other === period ? changed : other)))}
          />
        ))}
      </RowsCard>
      <SectionLabel text={t('slots.length')} />
      <Segmented
        label={t('slots.length')}
        options={SLOT_MINUTES.map(String).map((minutes) => ({ value: minutes, label: minutes }))}
        value={String(slotMinutes)}
        onChange={(minutes) => setSlotMinutes(Number(minutes))}
      />
      <RowsCard>
        <ListRow
          title={t('slots.weeks')}
          trailing={
            <Stepper label={t('slots.weeks')} value={weeks} max={PATTERN_LIMITS.weeks} onChange={setWeeks} />
          }
        />
      </RowsCard>
    </Screen>
  );
}
