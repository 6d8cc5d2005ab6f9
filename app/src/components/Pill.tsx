import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePictureMode } from '../context/preferences';
import { radii, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** A status. In a column, put it in a `<Row>` so that it keeps its own width. */
export function Pill({ label, tone, icon }: PillProps): ReactNode {
  const { text, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: fill }]}>
      <Icon name={icon} size={usePictureMode() ? 24 : 14} color={text} />
      <Text variant="caption" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
