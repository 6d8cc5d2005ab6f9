import type { Quote } from '@furasira/contract/routes/prescriptions';
import { totalWithDelivery } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Art, Column, RadioMark, Row, Text } from '../../../components';
import { house } from '../../../components/art/places';
import { LineMark } from '../../../components/prescriptions/LineMark';
import { formatFrancs, formatKm } from '../../../i18n/format';
import { colors, radii, sizes, space } from '../../../theme';

const PICTURE = 44;
const MOST_COINS = 8;

// So that a few hundred metres never look like a long way.
const LEAST_SCALE_KM = 3;

interface Props {
  quote: Quote;
  among: readonly Quote[];
  selected: boolean;
}

/** A quote without words: more coins for a dearer one, a mark for each medicine, a longer road for a farther one. */
export function QuotePictures({ quote, among, selected }: Props): ReactNode {
  const { distanceKm } = quote.pharmacy;
  const farthest = Math.max(LEAST_SCALE_KM, ...among.map(({ pharmacy }) => pharmacy.distanceKm));
  const total = totalWithDelivery(quote);
  const coins = Math.ceil((MOST_COINS * total) / Math.max(...among.map(totalWithDelivery)));

  return (
    <Column gap="xs">
      <Row gap="sm" wrap>
        <RadioMark selected={selected} />
        <Text variant="display">{formatFrancs(total)}</Text>
        <Row gap="none" style={styles.coins}>
          {Array.from({ length: coins }, (_, index) => (
            <View key={index} style={styles.coin} />
          ))}
        </Row>
      </Row>
      <Row gap="sm">
        <Art picture="medicines" size={PICTURE} />
        <Row gap="none" wrap grow>
          {quote.lines.map(({ availability }, index) => (
            <LineMark key={index} mark={availability} size={36} />
          ))}
        </Row>
      </Row>
      <Row gap="xs" style={styles.besideSpeaker}>
        <Art picture={house} size={PICTURE} />
        <View style={[styles.road, { flex: distanceKm }]} />
        <Art picture="onDuty" size={PICTURE} />
        <Text variant="caption" color={colors.quiet}>
          {formatKm(distanceKm)}
        </Text>
        <View style={{ flex: farthest - distanceKm }} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  coins: { marginLeft: 'auto', paddingLeft: 17 },
  coin: {
    width: 26,
    height: 26,
    marginLeft: -17,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.cream,
    backgroundColor: colors.amber,
  },
  besideSpeaker: { minHeight: sizes.touch, marginRight: sizes.touch },
  road: { height: 6, marginTop: space.xl, borderRadius: radii.round, backgroundColor: colors.faint },
});
