import type { TrackingRow } from '@furasira/contract/routes/tracking';
import { countLines, totalWithDelivery } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, Speaker, Steps, Text } from '../../../components';
import { usePictureMode } from '../../../context/preferences';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatFrancs } from '../../../i18n/format';
import { useQuotes } from '../../../services/prescriptions';
import { colors, space } from '../../../theme';
import { AwaitedPill } from '../tracking/AwaitedPill';
import { describeRow, factOf, openRow } from '../tracking/describe-row';

function Fact({ caption, value }: { caption: string; value: string }): ReactNode {
  return (
    <Column gap="none" grow>
      <Text variant="small">{caption}</Text>
      <Text variant="heading">{value}</Text>
    </Column>
  );
}

function BestQuote({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const best = useQuotes(requestId).data?.[0];
  if (!best) return <Column grow />;
  return (
    <Fact
      caption={t(countLines(best.lines, 'missing') > 0 ? 'home.partialQuote' : 'home.completeQuote')}
      value={t('home.fromPrice', { amount: formatFrancs(totalWithDelivery(best)) })}
    />
  );
}

export function LiveCard({ row }: { row: TrackingRow }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const pictureMode = usePictureMode();
  const { title, action, steps, reached } = describeRow(row);

  return (
    <Card style={styles.card}>
      <Row wrap gap="sm" justify="space-between" style={styles.top}>
        <Column gap="none" style={styles.heading}>
          <Text variant="overline" color={colors.white}>
            {t('home.underWay')}
          </Text>
          <Text variant="heading" color={colors.white}>
            {title}
          </Text>
        </Column>
        <AwaitedPill party={row.awaitedParty} />
      </Row>
      <Column style={styles.body}>
        <Steps steps={steps} reached={reached} />
        <Row gap="sm">
          {row.quoteCount ? (
            <BestQuote requestId={row.id} />
          ) : (
            <Fact caption={t('tracking.forPatient', { name: row.patientName })} value={factOf(row, now)} />
          )}
          <Button
            compact
            icon={pictureMode ? 'arrow-forward' : undefined}
            label={action}
            onPress={() => openRow(navigator, row)}
          />
          {pictureMode && <Speaker about={title} text={t('home.spokenWithNews', { news: title })} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  top: { paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.blue },
  heading: { maxWidth: '100%' },
  body: { paddingHorizontal: space.lg, paddingVertical: 14 },
});
