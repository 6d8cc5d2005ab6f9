import type { OwnTime } from '@furasira/contract/routes/slots';
import { DAY, shift } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStrip, IconButton, List, ListRow, Pill, RowsCard, Screen } from '../../../components';
import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { useNow } from '../../../hooks/useNow';
import { formatDay, formatTime, joinFacts } from '../../../i18n/format';
import { useOwnDays, useOwnTimes, useRemoveSlots } from '../../../services/slots';
import { useSlotsInvitation } from './empty-diary';
import { PracticeHeadline } from './PracticeHeadline';

function TimeRow({ startsAt, endsAt, modes, booked }: OwnTime): ReactNode {
  const { t } = useTranslation();
  const remove = useRemoveSlots();
  return (
    <RowsCard>
      <ListRow
        title={`${formatTime(startsAt)} – ${formatTime(endsAt)}`}
        subtitle={joinFacts(...modes.map((mode) => t(`slots.${mode}`)))}
        trailing={
          booked ? (
            <Pill tone="good" icon="person" label={t('slots.booked')} />
          ) : (
            <IconButton
              look="tint"
              icon="trash-outline"
              label={t('slots.remove', { time: formatTime(startsAt) })}
              disabled={remove.isPending}
              onPress={() => remove.mutate({ query: { from: startsAt, to: endsAt } })}
            />
          )
        }
      />
    </RowsCard>
  );
}

function ClearDay({ day }: { day: string }): ReactNode {
  const { t } = useTranslation();
  const remove = useRemoveSlots();
  const query = { from: new Date(day).toISOString(), to: shift(day, DAY).toISOString() };
  return (
    <ConfirmButton
      icon="trash-outline"
      label={t('slots.clearDay')}
      question={formatDay(day, useNow())}
      consequence={t('slots.clearDayText')}
      yes={{ label: t('slots.clearDay') }}
      busy={remove.isPending}
      onConfirm={(onSuccess) => remove.mutate({ query }, { onSuccess })}
    />
  );
}

export function SlotEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const [chosenDay, setChosenDay] = useState<string>();
  const published = useOwnDays();
  const days = published.data?.days;
  const day = days?.find((candidate) => candidate === chosenDay) ?? days?.[0];
  const times = useOwnTimes(day);
  const invitation = useSlotsInvitation();

  return (
    <Screen fill title={t('slots.editorTitle')} action={invitation.action} pinned={<PracticeHeadline />}>
      <List
        query={day ? times : published}
        items={days?.length === 0 ? [] : times.data}
        header={days && day ? <DayStrip days={days} value={day} onChange={setChosenDay} /> : undefined}
        renderItem={(time) => <TimeRow {...time} />}
        footer={day ? <ClearDay day={day} /> : undefined}
        empty={invitation}
      />
    </Screen>
  );
}
