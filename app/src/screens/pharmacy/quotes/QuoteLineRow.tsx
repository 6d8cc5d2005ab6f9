import type { LineToQuote, QuoteLine } from '@furasira/contract/routes/prescriptions';
import { AVAILABILITIES, lineTitle, type Availability } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FieldError, Icon, ListRow, Row, Segmented, Text, Touchable } from '../../../components';
import { PriceInput } from '../../../components/pharmacies/PriceInput';
import { LineMark } from '../../../components/prescriptions/LineMark';
import { formatFrancs, joinFacts } from '../../../i18n/format';
import { colors, tones } from '../../../theme';
import { asAvailable, asMissing, lacksPrice } from './answers';

interface Props {
  line: LineToQuote;
  open: boolean;
  /** Sending was tried, so a missing price is now an error. */
  checked: boolean;
  onOpen: () => void;
  onEdit: () => void;
  onAnswer: (answer: QuoteLine) => void;
  onEquivalent: () => void;
}

export function QuoteLineRow({
  line,
  open,
  checked,
  onOpen,
  onEdit,
  onAnswer,
  onEquivalent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { prescribed, product, equivalents, answer } = line;
  const { availability, insteadOf, qty, priceXof } = answer;
  const name = lineTitle(answer);
  const unpriced = lacksPrice(answer);
  const missing = availability === 'missing';
  const typedByHand = priceXof > 0 && priceXof !== product?.priceXof;
  const remark = joinFacts(
    !prescribed.sure && t('prescriptions.checkOnPhoto'),
    insteadOf && t('prescriptions.insteadOf', { name: lineTitle(insteadOf) }),
    missing && equivalents.length > 0 && t('prescriptions.equivalentsInStock', { count: equivalents.length }),
  );

  function setAvailability(next: Availability): void {
    if (next === 'equivalent') onEquivalent();
    else if (next !== availability) onAnswer(next === 'missing' ? asMissing(line) : asAvailable(line));
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column grow>
          <Touchable
            label={open ? t('prescriptions.editLine', { name }) : name}
            onPress={open ? onEdit : onOpen}
          >
            <ListRow
              leading={!open && <LineMark mark={unpriced ? 'unsure' : availability} />}
              title={name}
              subtitle={joinFacts(missing ? t('prescriptions.missing') : answer.pack, `×\u00a0${qty}`)}
              trailing={open && <Icon name="create-outline" size={20} color={colors.faint} />}
            />
          </Touchable>
        </Column>
        <PriceInput
          label={t('prescriptions.priceOf', { name })}
          value={priceXof || undefined}
          invalid={checked && unpriced}
          onChange={(typed = 0) =>
            onAnswer({ ...answer, priceXof: typed, availability: missing ? 'available' : availability })
          }
        />
      </Row>
      {remark ? (
        <Text variant="small" color={tones.waiting.text}>
          {remark}
        </Text>
      ) : null}
      {typedByHand && qty > 1 && (
        <Text variant="small">{`${qty} × ${formatFrancs(priceXof)} = ${formatFrancs(qty * priceXof)}`}</Text>
      )}
      <FieldError error={checked && unpriced && t('prescriptions.priceNeeded')} />
      {open && (
        <Segmented
          label={name}
          options={AVAILABILITIES.map((value) => ({ value, label: t(`prescriptions.${value}`) }))}
          value={availability}
          onChange={setAvailability}
        />
      )}
    </Column>
  );
}
