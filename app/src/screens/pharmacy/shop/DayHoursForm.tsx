import {
  MINUTES_A_DAY,
  parseTimeOfDay,
  USUAL_HOURS,
  WORKING_DAYS,
  type DayHours,
} from '@furasira/contract/rules/opening-hours';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, Row, Segmented, Toggle } from '../../../components';
import { useSetHours } from '../../../services/pharmacies';
import { formatMinutes, openingOf, OPENINGS } from './hours-text';

interface Props {
  weekday: number;
  week: DayHours[];
  onSaved: () => void;
}

export function DayHoursForm({ weekday, week, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const setHours = useSetHours();
  const saved = week.find((day) => day.weekday === weekday);
  const initial = saved && openingOf(saved) === 'hours' ? saved : USUAL_HOURS;
  const [opening, setOpening] = useState(saved ? openingOf(saved) : 'hours');
  const [typed, setTyped] = useState({
    opens: formatMinutes(initial.opens),
    closes: formatMinutes(initial.closes),
  });
  const [allWeek, setAllWeek] = useState(false);
  const [tried, setTried] = useState(false);

  const [opens, closes] = opening === 'hours' ? [typed.opens, typed.closes].map(parseTimeOfDay) : [0, 0];
  const overnight = opens !== undefined && closes !== undefined && closes <= opens;

  function save(): void {
    setTried(true);
    if (opens === undefined || closes === undefined) return;
    const days = allWeek ? WORKING_DAYS : [weekday];
    const others = week.filter((day) => !days.includes(day.weekday));
    const edited = days.map((day) => ({
      weekday: day,
      opens,
      closes: closes + (overnight ? MINUTES_A_DAY : 0),
    }));
    setHours.mutate(
      { body: { hours: opening === 'closed' ? others : [...others, ...edited] } },
      { onSuccess: onSaved },
    );
  }

  return (
    <>
      <Segmented
        label={t('pharmacies.hours')}
        options={OPENINGS.map((value) => ({ value, label: t(`pharmacies.opening_${value}`) }))}
        value={opening}
        onChange={setOpening}
      />
      {opening === 'hours' && (
        <Row align="flex-start">
          {(['opens', 'closes'] as const).map((end) => (
            <Column key={end} grow>
              <Field
                label={t(`pharmacies.${end}`)}
                value={typed[end]}
                inputMode="numeric"
                selectTextOnFocus
                onChangeText={(text) => setTyped({ ...typed, [end]: text })}
                hint={end === 'closes' && overnight ? t('pharmacies.nextDay') : undefined}
                error={tried && parseTimeOfDay(typed[end]) === undefined && t('pharmacies.timeInvalid')}
              />
            </Column>
          ))}
        </Row>
      )}
      {WORKING_DAYS.includes(weekday) && (
        <Toggle title={t('pharmacies.mondayToFriday')} value={allWeek} onChange={setAllWeek} />
      )}
      <Button icon="checkmark-circle" label={t('common.save')} busy={setHours.isPending} onPress={save} />
    </>
  );
}
