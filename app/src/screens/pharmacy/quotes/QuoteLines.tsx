import { LIMITS } from '@furasira/contract/rules/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, RowsCard } from '../../../components';
import { LineSheet } from '../../../components/medicines/LineSheet';
import { asEquivalent } from './answers';
import { EquivalentSheet } from './EquivalentSheet';
import { QuoteLineRow } from './QuoteLineRow';
import type { Worksheet } from './useWorksheet';

interface Props {
  worksheet: Worksheet;
  /** The patient's own lines come first. They can be marked missing, never removed. */
  prescribedCount: number;
  checked: boolean;
}

export function QuoteLines({
  worksheet: { lines, lookingUp, answer, write, remove },
  prescribedCount,
  checked,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [place, setPlace] = useState(() =>
    Math.max(
      0,
      lines.findIndex((line) => line.answer.priceXof === 0),
    ),
  );
  const [sheet, setSheet] = useState<'line' | 'equivalents' | 'otherEquivalent'>();
  const current = lines[place];
  const close = (): void => setSheet(undefined);

  function add(): void {
    setPlace(lines.length);
    setSheet('line');
  }

  return (
    <>
      {lines.length > 0 && (
        <RowsCard>
          {lines.map((line, index) => (
            <QuoteLineRow
              key={index}
              line={line}
              open={index === place}
              checked={checked}
              onOpen={() => setPlace(index)}
              onEdit={() => setSheet('line')}
              onAnswer={(given) => answer(index, given)}
              onEquivalent={() => setSheet('equivalents')}
            />
          ))}
        </RowsCard>
      )}
      {lines.length < LIMITS.lines ? (
        <Button
          look={lines.length > 0 ? 'link' : 'soft'}
          icon="add-circle-outline"
          label={t('prescriptions.addLine')}
          busy={lookingUp}
          onPress={add}
        />
      ) : (
        <Notice tone="neutral" text={t('prescriptions.mostLines', { limit: LIMITS.lines })} />
      )}
      <LineSheet
        open={sheet === 'line' || sheet === 'otherEquivalent'}
        line={sheet === 'otherEquivalent' && current ? { ...current.answer, name: '' } : current?.answer}
        onClose={close}
        onSave={(typed) =>
          void write(
            place,
            typed,
            sheet === 'otherEquivalent' || current?.answer.availability === 'equivalent',
          )
        }
        onRemove={place >= prescribedCount ? () => remove(place) : undefined}
      />
      {current && (
        <EquivalentSheet
          open={sheet === 'equivalents'}
          line={current}
          onClose={close}
          onWrite={() => setSheet('otherEquivalent')}
          onPick={(product) => {
            answer(place, asEquivalent(current, product));
            close();
          }}
        />
      )}
    </>
  );
}
