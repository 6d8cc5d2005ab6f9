import type { OwnTime } from '@furasira/contract/routes/slots';
import { DAY, shift } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  DayStrip,
  IconButton,
  List,
  ListRow,
  Pill,
  RowsCard,
  Screen,
  type ButtonProps,
} from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatDay, formatTime, joinFacts } from '../../../i18n/format';
import { useOwnDays, useOwnTimes, useRemoveSlots } from '../../../services/slots';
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
  const [asking, setAsking] = useState(false);
  const query = { from: new Date(day).toISOString(), to: shift(day, DAY).toISOString() };
  return (
    <>
      <Button look="link" icon="trash-outline" label={t('slots.clearDay')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={formatDay(day, useNow())}
        text={t('slots.clearDayText')}
        confirm={{
          look: 'danger',
          icon: 'trash',
          label: t('slots.clearDay'),
          busy: remove.isPending,
          onPress: () => remove.mutate({ query }, { onSuccess: () => setAsking(false) }),
        }}
      />
    </>
  );
}

export function SlotEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [chosenDay, setChosenDay] = useState<string>();
  const published = useOwnDays();
  const days = published.data?.days;
  const day = days?.find((candidate) => candidate === chosenDay) ?? days?.[0];
  const times = useOwnTimes(day);
  const publish: ButtonProps = {
    icon: 'add-circle',
    label: t('slots.publishTitle'),
    onPress: () => navigator.navigate('PublishSlots'),
  };

  return (
    <Screen fill title={t('slots.editorTitle')} pinned={<PracticeHeadline />}>
      <List
        query={day ? times : published}
        items={days?.length === 0 ? [] : times.data}
        header={
          days && day ? (
            <>
              <Button {...publish} />
              <DayStrip days={days} value={day} onChange={setChosenDay} />
            </>
          ) : undefined
        }
        renderItem={(time) => <TimeRow {...time} />}
        footer={day ? <ClearDay day={day} /> : undefined}
        empty={{ art: 'calendar', title: t('slots.noneTitle'), text: t('slots.noneText'), action: publish }}
      />
    </Screen>
  );
}
