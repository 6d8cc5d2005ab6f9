import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '../context/preferences';
import { colors, radii } from '../theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Progress as a row of bars: `steps` is their labels, or just how many there are. */
export function Steps({ steps, reached }: { steps: readonly string[] | number; reached: number }): ReactNode {
  const { strong } = useAccent();
  const labels = typeof steps === 'number' ? Array.from({ length: steps }, () => '') : steps;
  return (
    <Row align="flex-start" style={styles.row}>
      {labels.map((label, index) => (
        <Column key={index} gap="xs" grow>
          <View style={[styles.bar, index < reached && { backgroundColor: strong }]} />
          {label ? (
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.1}
              color={index < reached ? strong : colors.faint}
            >
              {label}
            </Text>
          ) : null}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  bar: { height: 5, borderRadius: radii.round, backgroundColor: colors.border },
});
