import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePictureMode } from '../../context/preferences';
import { spellOut } from '../../i18n/format';
import { colors, radii } from '../../theme';
import { CodeDigits } from '../codes/CodeDigits';
import { ArtDisc, Column, Row, Speaker, Text } from '../index';

export function HandoverCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const digits = <CodeDigits code={code} onDark />;
  if (usePictureMode()) {
    return (
      <Row gap="sm" style={styles.card}>
        <ArtDisc picture="tracking" size={48} />
        <Column grow>{digits}</Column>
        <Speaker
          about={t('orders.handoverCode')}
          text={t('orders.spokenHandover', { code: spellOut(code) })}
        />
      </Row>
    );
  }
  return (
    <Row wrap gap="sm" justify="center" style={styles.card}>
      <Column gap="none" style={styles.words}>
        <Text variant="overline" color={colors.softAqua}>
          {t('orders.handoverCode')}
        </Text>
        <Text variant="small" color={colors.onDark}>
          {t('orders.tellCourier')}
        </Text>
      </Column>
      {digits}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radii.card, backgroundColor: colors.dusk },
  words: { flexGrow: 1 },
});
