import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../theme';
import { CodeDigits } from '../codes/CodeDigits';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export function HandoverCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm" justify="space-between" style={styles.card}>
      <Column gap="none">
        <Text variant="overline" color={colors.softAqua}>
          {t('orders.handoverCode')}
        </Text>
        <Text variant="small" color={colors.onDark}>
          {t('orders.tellCourier')}
        </Text>
      </Column>
      <CodeDigits code={code} onDark />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radii.card, backgroundColor: colors.dusk },
});
