import type { StockItem } from '@furasira/contract/routes/pharmacies';
import { medicineTitle } from '@furasira/contract/rules/medicines';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, FieldError, IconButton, Row, Switch, Text } from '../../../components';
import { PriceInput } from '../../../components/pharmacies/PriceInput';
import { useEditOf } from '../../../hooks/useEditOf';
import { formatFrancs, joinFacts } from '../../../i18n/format';
import { useChangeStock } from '../../../services/pharmacies';
import { space, tones } from '../../../theme';
import { showToast } from '../../../utils/toast';
import { ProductRow } from './ProductRow';

export function StockCard({ item, onRemove }: { item: StockItem; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const repricing = useChangeStock();
  const restocking = useChangeStock();
  const [priceXof, setPrice] = useEditOf<number | undefined>(item.priceXof);
  const [available, setAvailable] = useEditOf(item.available);
  const name = medicineTitle(item);
  const params = { id: item.id };

  function savePrice(): void {
    if (priceXof === undefined || priceXof === item.priceXof) return;
    repricing.mutate(
      { params, body: { priceXof } },
      { onSuccess: () => showToast(joinFacts(t('common.saved'), formatFrancs(priceXof))) },
    );
  }

  function saveAvailable(next: boolean): void {
    setAvailable(next);
    restocking.mutate({ params, body: { available: next } }, { onError: () => setAvailable(item.available) });
  }

  // Going back with the keyboard open removes the box without its losing focus.
  const saveOnLeaving = useEffectEvent(savePrice);
  useEffect(() => () => saveOnLeaving(), []);

  const unsaved = repricing.isError && priceXof !== item.priceXof;
  return (
    <Card attention={!available} style={styles.card}>
      <ProductRow
        product={item}
        trailing={
          !available && (
            <IconButton
              look="bare"
              icon="trash-outline"
              label={t('pharmacies.removeNamed', { name })}
              onPress={onRemove}
            />
          )
        }
      />
      <Row gap="sm">
        <Switch label={t('pharmacies.availableNamed', { name })} value={available} onChange={saveAvailable} />
        <Text variant="label" color={tones[available ? 'good' : 'waiting'].text} grow>
          {t(available ? 'pharmacies.available' : 'pharmacies.soldOut')}
        </Text>
        <PriceInput
          label={t('pharmacies.priceOf', { name })}
          value={priceXof}
          invalid={unsaved}
          onChange={setPrice}
          onDone={savePrice}
        />
      </Row>
      <FieldError error={priceXof === undefined && t('pharmacies.priceInvalid')} />
      {unsaved && (
        <Button
          compact
          look="dangerSoft"
          icon="refresh"
          label={t('pharmacies.retryPrice')}
          onPress={savePrice}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: space.md } });
