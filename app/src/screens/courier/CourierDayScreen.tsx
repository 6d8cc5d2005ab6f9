import type { DeliveryRun } from '@furasira/contract/routes/deliveries';
import { DAY, dayOf, shift } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Card,
  Column,
  DayStrip,
  Headline,
  List,
  Pill,
  Row,
  Screen,
  Text,
  type PillProps,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatKm, formatTime, joinFacts } from '../../i18n/format';
import { useRuns, useRunTotals } from '../../services/deliveries';

const DAYS_SHOWN = 7;

const OUTCOME_LOOKS: Record<DeliveryRun['outcome'], Omit<PillProps, 'label'>> = {
  delivered: { tone: 'good', icon: 'checkmark-circle' },
  nobody_home: { tone: 'waiting', icon: 'home-outline' },
  given_back: { tone: 'neutral', icon: 'return-up-back' },
};

function RunCard({ run }: { run: DeliveryRun }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="xs">
        <Row wrap gap="sm" justify="space-between">
          <Text variant="heading">{formatTime(run.endedAt)}</Text>
          <Pill label={t(`deliveries.outcome_${run.outcome}`)} {...OUTCOME_LOOKS[run.outcome]} />
        </Row>
        <Text variant="strong">{`${run.fromDistrict} → ${run.toDistrict}`}</Text>
        <Text variant="small">
          {joinFacts(t('deliveries.parcel', { number: run.number }), formatKm(run.distanceKm))}
        </Text>
      </Column>
    </Card>
  );
}

export function CourierDayScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [chosenDay, setChosenDay] = useState<string>();
  const day = chosenDay ?? dayOf(now);
  const days = Array.from({ length: DAYS_SHOWN }, (_, daysAgo) => dayOf(shift(now, -daysAgo * DAY)));
  const runs = useRuns(day);
  const totals = useRunTotals(day).data;

  return (
    <Screen
      fill
      title={t('tabs.day')}
      pinned={
        totals && (
          <Headline
            leading={<ArtDisc picture="tracking" size={64} />}
            overline={formatDay(day, now)}
            title={t('deliveries.dayDelivered', { count: totals.delivered })}
            subtitle={
              totals.delivered > 0
                ? t('deliveries.dayDistance', { distance: formatKm(totals.distanceKm) })
                : undefined
            }
          />
        )
      }
    >
      <List
        query={runs}
        items={runs.data}
        header={<DayStrip days={days} value={day} onChange={setChosenDay} />}
        empty={{ art: 'calendar', title: t('deliveries.noRun'), text: t('deliveries.noRunText') }}
        renderItem={(run) => <RunCard run={run} />}
      />
    </Screen>
  );
}
