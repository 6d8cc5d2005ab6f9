import type { ImportLine } from '@furasira/contract/routes/pharmacies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Pill, Row, Text, type PillProps } from '../../../components';
import { formatFrancs } from '../../../i18n/format';
import { space, tones } from '../../../theme';
import { ProductRow } from './ProductRow';

const EFFECTS: Partial<Record<ImportLine['outcome'], Omit<PillProps, 'label'>>> = {
  added: { tone: 'good', icon: 'add-circle' },
  changed: { tone: 'moving', icon: 'swap-horizontal' },
  unchanged: { tone: 'neutral', icon: 'checkmark' },
};

export function ImportLineCard({
  line,
  text,
  outcome,
  hint,
  candidates,
  match,
  previousPriceXof,
}: ImportLine): ReactNode {
  const { t } = useTranslation();
  const effect = EFFECTS[outcome];
  const verdict = t(`pharmacies.outcome_${outcome}`, { hint: hint || t('pharmacies.emptyCell') });

  if (!match || !effect) {
    return (
      <Card attention style={styles.card}>
        <Text variant="strong">{t('pharmacies.fileLine', { line, text })}</Text>
        <Text variant="small" color={tones.waiting.text}>
          {verdict}
        </Text>
        {candidates.map((candidate) => (
          <ProductRow key={candidate.id} product={candidate} />
        ))}
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <Text variant="small">{t('pharmacies.fileLine', { line, text })}</Text>
      <ProductRow product={match} />
      <Row gap="sm" wrap>
        <Pill {...effect} label={verdict} />
        {!match.available && <Pill tone="waiting" icon="alert-circle" label={t('pharmacies.soldOut')} />}
        <Column grow />
        {previousPriceXof !== null && previousPriceXof !== match.priceXof && (
          <Text variant="small" style={styles.former}>
            {formatFrancs(previousPriceXof)}
          </Text>
        )}
        <Text variant="heading">{formatFrancs(match.priceXof)}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  former: { textDecorationLine: 'line-through' },
});
