import type { OrderLine } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '../../context/preferences';
import { formatFrancs } from '../../i18n/format';
import { radii, space } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';

/** Rows for a card: how many, of what, for how much. */
export function OrderLines({ lines }: { lines: OrderLine[] }): ReactNode {
  const { tint, onTint } = useAccent();
  return lines.map(({ name, qty, priceXof }, index) => (
    <Row key={index}>
      <View style={[styles.quantity, { backgroundColor: tint }]}>
        <Text variant="label" color={onTint} centered>{`${qty}\u00a0×`}</Text>
      </View>
      <Text variant="strong" grow>
        {name}
      </Text>
      <Text variant="small">{formatFrancs(qty * priceXof)}</Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  quantity: { minWidth: 40, paddingHorizontal: space.sm, paddingVertical: 6, borderRadius: radii.small },
});
