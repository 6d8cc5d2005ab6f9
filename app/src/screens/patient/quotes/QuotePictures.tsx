import type { Quote } from '@furasira/contract/routes/prescriptions';
import { totalWithDelivery } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { Art, Column, Icon, RadioMark, Row } from '../../../components';
import { Gauge } from '../../../components/prescriptions/Gauge';
import { LineMark } from '../../../components/prescriptions/LineMark';
import { colors } from '../../../theme';

const PICTURE = 40;

// So that a few hundred metres never look like a long way.
const LEAST_SCALE_KM = 3;

interface Props {
  quote: Quote;
  among: readonly Quote[];
  selected: boolean;
}

/** A quote without words: a mark for each medicine, then its distance and price beside the other quotes'. */
export function QuotePictures({ quote, among, selected }: Props): ReactNode {
  const farthest = Math.max(LEAST_SCALE_KM, ...among.map(({ pharmacy }) => pharmacy.distanceKm));
  const dearest = Math.max(...among.map(totalWithDelivery));
  return (
    <Column gap="xs">
      <Row>
        <Art picture="medicines" size={PICTURE} />
        <Row gap="none" wrap grow>
          {quote.lines.map(({ availability }, index) => (
            <LineMark key={index} mark={availability} size={34} />
          ))}
        </Row>
        <RadioMark selected={selected} />
      </Row>
      <Row>
        <Art picture="tracking" size={PICTURE} />
        <Column grow>
          <Gauge share={quote.pharmacy.distanceKm / farthest} />
        </Column>
      </Row>
      <Row>
        <Icon name="cash" size={PICTURE} color={colors.green} />
        <Column grow>
          <Gauge share={totalWithDelivery(quote) / dearest} color={colors.green} />
        </Column>
      </Row>
    </Column>
  );
}
