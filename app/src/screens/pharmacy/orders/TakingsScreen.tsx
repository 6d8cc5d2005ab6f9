import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AmountRow,
  ArtDisc,
  Card,
  Column,
  Headline,
  ListRow,
  PendingScreen,
  Row,
  RowsCard,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { takings } from '../../../components/art/pharmacies';
import { useNow } from '../../../hooks/useNow';
import { formatDay, formatFrancs } from '../../../i18n/format';
import { useTakings } from '../../../services/orders';
import { radii, space, tones, type Tone } from '../../../theme';
import { TakingsChart } from './TakingsChart';

function Figure({ label, count, tone }: { label: string; count: number; tone: Tone }): ReactNode {
  const { text, fill } = tones[tone];
  return (
    <Column grow gap="none" align="center" style={[styles.figure, { backgroundColor: fill }]}>
      <Text variant="display" color={text}>
        {count}
      </Text>
      <Text variant="caption" color={text} centered>
        {label}
      </Text>
    </Column>
  );
}

export function TakingsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useTakings();
  const today = query.data?.days.at(-1);
  if (!query.data || !today) return <PendingScreen title={t('orders.takings')} query={query} />;

  const { days, toPrepare, ready } = query.data;
  return (
    <Screen
      title={t('orders.takings')}
      pinned={
        <Headline
          leading={<ArtDisc picture={takings} size={56} />}
          overline={t('common.today')}
          title={formatFrancs(today.takingsXof)}
          subtitle={t('orders.paidOrders', { count: today.orders })}
        />
      }
      onRefresh={query.refetch}
    >
      <Row gap="sm" align="stretch">
        <Figure label={t('orders.stage_to_prepare')} count={toPrepare} tone="waiting" />
        <Figure label={t('orders.stage_ready')} count={ready} tone="good" />
        <Figure label={t('orders.cancelledCount')} count={today.cancelled} tone="neutral" />
      </Row>
      <Card>
        <AmountRow
          total
          label={t('orders.lastWeek')}
          amount={days.reduce((sum, { takingsXof }) => sum + takingsXof, 0)}
        />
        <TakingsChart days={days} />
        <Text variant="small">{t('orders.takingsHint')}</Text>
      </Card>
      <SectionLabel text={t('orders.dayByDay')} />
      <RowsCard>
        {[...days].reverse().map(({ day, orders, takingsXof }) => (
          <ListRow
            key={day}
            title={formatDay(day, now)}
            subtitle={t('orders.paidOrders', { count: orders })}
            trailing={<Text variant="heading">{formatFrancs(takingsXof)}</Text>}
          />
        ))}
      </RowsCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { paddingVertical: space.md, paddingHorizontal: space.xs, borderRadius: radii.button },
});
