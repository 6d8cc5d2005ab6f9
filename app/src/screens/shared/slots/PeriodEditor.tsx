import { MINUTES_A_DAY } from '@furasira/contract/rules/opening-hours';
import { MINUTE } from '@furasira/contract/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Stepper, Text, Toggle } from '../../../components';
import { DAY_PART_ICONS, type DayPart } from '../../../components/slots/slot-icons';
import { formatTime } from '../../../i18n/format';

const STEP_MINUTES = 30;

export interface Period {
  part: DayPart;
  worked: boolean;
  from: number;
  to: number;
}

export function PeriodEditor({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  const { t } = useTranslation();
  const name = t(`slots.${period.part}`);
  const bounds = {
    from: { min: 0, max: period.to / STEP_MINUTES - 1 },
    to: { min: period.from / STEP_MINUTES + 1, max: MINUTES_A_DAY / STEP_MINUTES },
  };

  return (
    <Column gap="xs">
      <Toggle
        icon={DAY_PART_ICONS[period.part]}
        tone={period.worked ? 'waiting' : 'neutral'}
        title={name}
        value={period.worked}
        onChange={(worked) => onChange({ ...period, worked })}
      />
      {period.worked &&
        (['from', 'to'] as const).map((end) => (
          <Row key={end}>
            <Text grow>{t(`slots.${end}`)}</Text>
            <Stepper
              {...bounds[end]}
              label={`${name}, ${t(`slots.${end}`)}`}
              value={period[end] / STEP_MINUTES}
              format={(steps) => formatTime(new Date(steps * STEP_MINUTES * MINUTE))}
              onChange={(steps) => onChange({ ...period, [end]: steps * STEP_MINUTES })}
            />
          </Row>
        ))}
    </Column>
  );
}
