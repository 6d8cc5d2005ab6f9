import type { Quote } from '@furasira/contract/routes/prescriptions';
import { countLines, lineTitle, totalWithDelivery } from '@furasira/contract/rules/quotes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, ListRow, RowsCard } from '../../../components';
import { LineMark } from '../../../components/prescriptions/LineMark';
import { formatFrancs } from '../../../i18n/format';
import { replacedName } from './describe-quote';

/** A quote that differs from the prescription is chosen only once the patient has accepted how. */
export function ChooseButton({
  quote,
  busy,
  onChoose,
}: {
  quote: Quote;
  busy: boolean;
  onChoose: (quote: Quote) => void;
}): ReactNode {
  const { t } = useTranslation();
  // The sheet keeps the quote that it was opened for, whatever arrives meanwhile.
  const [{ open, asked }, setQuestion] = useState({ open: false, asked: quote });
  const close = (): void => setQuestion({ open: false, asked });
  const asPrescribed = countLines(quote.lines, 'available') === quote.lines.length;
  const differences = asked.lines.filter(({ availability }) => availability !== 'available');
  const explanations = (['equivalent', 'missing'] as const)
    .map((kind) => ({ kind, count: countLines(differences, kind) }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => t(`prescriptions.explain_${kind}`, { count }));

  return (
    <>
      <Button
        icon="checkmark-circle"
        label={t('prescriptions.choose', { amount: formatFrancs(totalWithDelivery(quote)) })}
        busy={busy}
        onPress={() => (asPrescribed ? onChoose(quote) : setQuestion({ open: true, asked: quote }))}
      />
      <ConfirmSheet
        open={open}
        onClose={close}
        title={t('prescriptions.acceptTitle')}
        text={explanations.join(' ')}
        confirm={{
          label: t('prescriptions.accept'),
          onPress() {
            close();
            onChoose(asked);
          },
        }}
      >
        <RowsCard>
          {differences.map((line, index) => (
            <ListRow
              key={index}
              leading={<LineMark mark={line.availability} />}
              title={lineTitle(line)}
              subtitle={line.availability === 'missing' ? t('prescriptions.missing') : replacedName(line)}
            />
          ))}
        </RowsCard>
      </ConfirmSheet>
    </>
  );
}
