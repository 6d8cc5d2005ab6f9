import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  format?: (value: number) => string;
}

export function Stepper({ label, value, onChange, min = 1, max, format = String }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        look="tint"
        icon="remove"
        label={t('common.less', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" centered aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        look="tint"
        icon="add"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32, fontVariant: ['tabular-nums'] } });
