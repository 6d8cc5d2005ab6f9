import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

export function SectionLabel({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <Row style={styles.row}>
      <Text variant="overline" role="heading" grow>
        {text}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: space.xs } });
