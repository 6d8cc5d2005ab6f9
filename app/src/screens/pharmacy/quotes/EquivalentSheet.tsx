import type { LineToQuote, StockedProduct } from '@furasira/contract/routes/prescriptions';
import { lineTitle } from '@furasira/contract/rules/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowsCard, Sheet, Text } from '../../../components';
import { formatFrancs } from '../../../i18n/format';

interface Props {
  open: boolean;
  onClose: () => void;
  line: LineToQuote;
  onPick: (product: StockedProduct) => void;
  onWrite: () => void;
}

export function EquivalentSheet({ line, onPick, onWrite, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const { prescribed, equivalents } = line;
  return (
    <Sheet title={t('prescriptions.offerEquivalent')} {...sheet}>
      <Text>
        {t(equivalents.length > 0 ? 'prescriptions.sameSubstance' : 'prescriptions.noEquivalent', {
          name: lineTitle(prescribed),
        })}
      </Text>
      {equivalents.length > 0 && (
        <RowsCard>
          {equivalents.map((product) => (
            <ListRow
              key={product.medicineId}
              title={lineTitle(product)}
              subtitle={product.pack}
              trailing={<Text variant="strong">{formatFrancs(product.priceXof)}</Text>}
              onPress={() => onPick(product)}
            />
          ))}
        </RowsCard>
      )}
      <Button look="soft" icon="create-outline" label={t('prescriptions.writeAnother')} onPress={onWrite} />
    </Sheet>
  );
}
