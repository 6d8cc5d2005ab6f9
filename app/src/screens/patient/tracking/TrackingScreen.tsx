import type { TrackingRow } from '@furasira/contract/routes/tracking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Button,
  Card,
  List,
  ListRow,
  Row,
  Screen,
  Steps,
  Text,
  WithSpeaker,
} from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { joinFacts } from '../../../i18n/format';
import { useTracking } from '../../../services/tracking';
import { colors } from '../../../theme';
import { AwaitedPill } from './AwaitedPill';
import { describeRow, factOf, openRow } from './describe-row';

function TrackingCard({ row }: { row: TrackingRow }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { picture, title, practitioner, steps, reached } = describeRow(row);
  const facts = joinFacts(practitioner, factOf(row, useNow()));
  const forWhom = t('tracking.forPatient', { name: row.patientName });
  const summary = [title, facts, forWhom, t(`tracking.${row.awaitedParty}Awaited`)].join('. ');

  return (
    <WithSpeaker label={title} spoken={summary}>
      <Card label={summary} onPress={() => openRow(navigator, row)}>
        <ListRow leading={<ArtDisc picture={picture} size={56} />} title={title} subtitle={facts} />
        <Steps steps={steps} reached={reached} />
        <Row wrap gap="sm" justify="space-between">
          <Text variant="label" color={colors.quiet}>
            {forWhom}
          </Text>
          <AwaitedPill party={row.awaitedParty} />
        </Row>
      </Card>
    </WithSpeaker>
  );
}

export function TrackingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const tracking = useTracking();
  const first = tracking.data?.[0];

  return (
    <Screen
      fill
      title={t('tabs.tracking')}
      spoken={
        tracking.data &&
        (first ? t('tracking.spoken', { news: describeRow(first).title }) : t('tracking.emptyText'))
      }
    >
      <List
        query={tracking}
        items={tracking.data}
        renderItem={(row) => <TrackingCard row={row} />}
        empty={{
          art: 'tracking',
          title: t('tracking.emptyTitle'),
          text: t('tracking.emptyText'),
          action: {
            icon: 'camera',
            label: t('tracking.start'),
            onPress: () => navigator.navigate('Capture'),
          },
        }}
        footer={
          <Button
            look="link"
            icon="receipt-outline"
            label={t('tracking.pastOrders')}
            onPress={() => navigator.navigate('Orders')}
          />
        }
      />
    </Screen>
  );
}
