import type { OrderStep } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../i18n/format';
import { colors, radii, space, tones } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { STEP_LOOKS } from './step-looks';

/** A card with what has happened to an order, oldest first. */
export function StepHistory({ steps }: { steps: OrderStep[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Card style={styles.card}>
      {steps.map(({ kind, at }, index) => {
        const latest = index === steps.length - 1;
        const { text, fill } = tones[latest ? STEP_LOOKS[kind].tone : 'neutral'];
        return (
          <Row key={index} align="stretch">
            <Column gap="none" align="center">
              <View style={[styles.dot, { backgroundColor: fill }]}>
                <Icon name={STEP_LOOKS[kind].icon} size={18} color={text} />
              </View>
              {!latest && <View style={styles.thread} />}
            </Column>
            <Column gap="none" grow style={!latest && styles.followed}>
              <Text variant="strong">
                {t(kind === 'awaiting_payment' ? 'orders.placed' : `orders.step_${kind}`)}
              </Text>
              <Text variant="small">{formatDayAndTime(at, now)}</Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.none },
  dot: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  thread: { flex: 1, width: 2, backgroundColor: colors.border },
  followed: { paddingBottom: space.md },
});
