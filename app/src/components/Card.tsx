import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAccent } from '../context/preferences';
import { colors, radii, shadows, space } from '../theme';
import { Divider } from './Layout';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  selected?: boolean;
  /** Amber, for what the user should check. */
  attention?: boolean;
  style?: StyleProp<ViewStyle>;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({ children, selected, attention, style, onPress, label }: Props): ReactNode {
  const { strong } = useAccent();
  const look = [
    styles.card,
    attention && styles.attention,
    selected && { borderColor: strong, boxShadow: `0 0 0 1px ${strong}` },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

/** A card of rows with a line between each two. */
export function RowsCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  attention: { borderColor: colors.amber, backgroundColor: colors.cream },
  rows: { gap: space.sm, paddingVertical: space.md },
});
