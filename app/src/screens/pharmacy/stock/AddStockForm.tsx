import type { Medicine } from '@furasira/contract/routes/catalogue';
import { parseFrancs } from '@furasira/contract/rules/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Detail, Field, IconButton, Pending, SearchBar } from '../../../components';
import { useDebounced } from '../../../hooks/useDebounced';
import { useMedicineSearch } from '../../../services/catalogue';
import { useAddToStock } from '../../../services/pharmacies';
import { ProductRow } from './ProductRow';

const MOST_CHOICES = 8;

function CatalogueChoices({
  typed,
  onPick,
}: {
  typed: string;
  onPick: (medicine: Medicine) => void;
}): ReactNode {
  const { t } = useTranslation();
  const words = useDebounced(typed.trim());
  const search = useMedicineSearch(words);
  if (!words) return <Detail centered>{t('pharmacies.addHint')}</Detail>;
  if (!search.data) return <Pending query={search} />;
  if (search.data.length === 0) return <Detail centered>{t('pharmacies.notInCatalogue')}</Detail>;
  return (
    <>
      {search.data.slice(0, MOST_CHOICES).map((medicine) => (
        <ProductRow key={medicine.id} product={medicine} onPress={() => onPick(medicine)} />
      ))}
      {search.data.length > MOST_CHOICES && <Detail centered>{t('pharmacies.narrowSearch')}</Detail>}
    </>
  );
}

export function AddStockForm({
  searched,
  onAdded,
}: {
  searched: string;
  onAdded: (medicine: Medicine) => void;
}): ReactNode {
  const { t } = useTranslation();
  const add = useAddToStock();
  const [typed, setTyped] = useState(searched);
  const [medicine, setMedicine] = useState<Medicine>();
  const [price, setPrice] = useState('');
  const [tried, setTried] = useState(false);
  const priceXof = parseFrancs(price);

  if (!medicine) {
    return (
      <>
        <SearchBar label={t('pharmacies.searchCatalogue')} value={typed} onChange={setTyped} />
        <CatalogueChoices typed={typed} onPick={setMedicine} />
      </>
    );
  }

  const save = (): void => {
    setTried(true);
    if (priceXof)
      add.mutate({ params: { id: medicine.id }, body: { priceXof } }, { onSuccess: () => onAdded(medicine) });
  };
  return (
    <>
      <ProductRow
        product={medicine}
        trailing={
          <IconButton
            look="bare"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => setMedicine(undefined)}
          />
        }
      />
      <Field
        label={t('pharmacies.sellingPrice')}
        suffix="F"
        inputMode="numeric"
        autoFocus
        value={price}
        onChangeText={setPrice}
        onSubmitEditing={save}
        error={tried && !priceXof && t('pharmacies.priceInvalid')}
      />
      <Button icon="add-circle" label={t('pharmacies.addToStock')} busy={add.isPending} onPress={save} />
    </>
  );
}
