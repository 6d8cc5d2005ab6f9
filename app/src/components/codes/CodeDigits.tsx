import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spellOut } from '../../i18n/format';
import { colors, radii } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';

/** A code to read out or type, one character a tile. */
export function CodeDigits({ code, onDark }: { code: string; onDark?: boolean }): ReactNode {
  return (
    <Row accessible role="img" aria-label={spellOut(code)} justify="center" style={styles.row}>
      {code.split('').map((character, index) => (
        <View key={index} style={[styles.tile, onDark && styles.glass]}>
          <Text variant="display" color={onDark ? colors.white : colors.navy} allowFontScaling={false}>
            {character}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, maxWidth: '100%' },
  tile: {
    flexShrink: 1,
    width: 38,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.well,
  },
  glass: { backgroundColor: colors.glass },
});
