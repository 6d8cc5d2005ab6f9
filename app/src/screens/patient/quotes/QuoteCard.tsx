import type { Quote } from '@furasira/contract/routes/prescriptions';
import { lineTitle, totalWithDelivery } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AmountRow,
  Card,
  Column,
  Divider,
  Pill,
  RadioMark,
  Row,
  Speaker,
  Text,
  Touchable,
} from '../../../components';
import { describeOffer } from '../../../components/medicines/describe-offer';
import { usePictureMode } from '../../../context/preferences';
import { formatFrancs, pharmacyName } from '../../../i18n/format';
import { space, tones } from '../../../theme';
import { quoteMarks, replacedName, spokenQuote } from './describe-quote';
import { QuotePictures } from './QuotePictures';

function QuoteBill({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Divider />
      <Column gap="xs">
        {quote.lines.map((line, index) => (
          <Column key={index} gap="none">
            <AmountRow
              label={`${lineTitle(line)} ×\u00a0${line.qty}`}
              amount={line.availability === 'missing' ? t('prescriptions.missing') : line.qty * line.priceXof}
            />
            {line.availability === 'equivalent' && (
              <Text variant="small" color={tones.waiting.text}>
                {replacedName(line)}
              </Text>
            )}
          </Column>
        ))}
        <AmountRow label={t('orders.deliveryFee')} amount={quote.deliveryFeeXof} />
      </Column>
    </Column>
  );
}

interface Props {
  quote: Quote;
  among: readonly Quote[];
  selected: boolean;
  onSelect: () => void;
}

function QuoteSummary({ quote, selected }: Pick<Props, 'quote' | 'selected'>): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="xs" align="flex-start">
        <Row gap="xs" wrap grow>
          {quoteMarks(quote).map((mark) => (
            <Pill key={mark.icon} {...mark} />
          ))}
        </Row>
        <RadioMark selected={selected} />
      </Row>
      <Row justify="space-between" gap="sm">
        <Column gap="none" style={styles.name}>
          <Text variant="heading">{pharmacyName(quote.pharmacy)}</Text>
          <Text variant="small">{describeOffer(quote)}</Text>
        </Column>
        <Text variant="title">{formatFrancs(totalWithDelivery(quote))}</Text>
      </Row>
    </Column>
  );
}

export function QuoteCard({ quote, among, selected, onSelect }: Props): ReactNode {
  const pictureMode = usePictureMode();
  const spoken = spokenQuote(quote);

  return (
    <Card selected={selected}>
      <Touchable role="radio" aria-checked={selected} label={spoken} onPress={onSelect}>
        {pictureMode ? (
          <QuotePictures quote={quote} among={among} selected={selected} />
        ) : (
          <QuoteSummary quote={quote} selected={selected} />
        )}
      </Touchable>
      {pictureMode ? (
        <Column style={styles.speaker}>
          <Speaker about={pharmacyName(quote.pharmacy)} text={spoken} />
        </Column>
      ) : (
        selected && <QuoteBill quote={quote} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  speaker: { position: 'absolute', right: space.md, bottom: space.md },
});
