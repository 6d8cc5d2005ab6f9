import type { Medicine } from '@furasira/contract/routes/catalogue';
import { medicineTitle } from '@furasira/contract/rules/medicines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  List,
  Screen,
  SearchBar,
  Segmented,
  Sheet,
  type EmptyStateProps,
} from '../../../components';
import { spreadsheet } from '../../../components/art/pharmacies';
import { useNavigator } from '../../../hooks/navigation';
import { useDebounced } from '../../../hooks/useDebounced';
import { useRemoveFromStock, useStock } from '../../../services/pharmacies';
import { AddStockForm } from './AddStockForm';
import { StockCard } from './StockCard';

export function StockScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [typed, setTyped] = useState('');
  const [show, setShow] = useState<'all' | 'unavailable'>('all');
  const [adding, setAdding] = useState(false);
  const [removal, setRemoval] = useState({ open: false, id: '', name: '' });
  const words = useDebounced(typed.trim());
  const stock = useStock(words, show);
  const shelfIsBare = show === 'all' && !words && stock.data?.length === 0;
  const remove = useRemoveFromStock();
  const endRemoval = (): void => setRemoval({ ...removal, open: false });
  const addAction = {
    icon: 'add',
    label: t('pharmacies.addMedicine'),
    onPress: () => setAdding(true),
  } as const;

  function whenEmpty(): EmptyStateProps {
    if (show === 'unavailable')
      return {
        art: 'success',
        title: t('pharmacies.nothingSoldOut'),
        text: t('pharmacies.nothingSoldOutText'),
      };
    if (words)
      return {
        art: 'search',
        title: t('pharmacies.notStocked'),
        text: t('pharmacies.notStockedText'),
        action: addAction,
      };
    return {
      art: spreadsheet,
      title: t('pharmacies.noStock'),
      text: t('pharmacies.noStockText'),
      action: {
        icon: 'cloud-upload',
        label: t('pharmacies.importTitle'),
        onPress: () => navigator.navigate('StockImport'),
      },
    };
  }

  function showAdded(medicine: Medicine): void {
    setAdding(false);
    setShow('all');
    setTyped(medicineTitle(medicine));
  }

  return (
    <Screen
      fill
      title={t('pharmacies.stock')}
      action={addAction}
      pinned={<SearchBar label={t('pharmacies.searchStock')} value={typed} onChange={setTyped} />}
    >
      <List
        query={stock}
        items={stock.data}
        empty={whenEmpty()}
        header={
          shelfIsBare ? undefined : (
            <Segmented
              label={t('pharmacies.stock')}
              options={[
                { value: 'all', label: t('pharmacies.allStock') },
                { value: 'unavailable', label: t('pharmacies.soldOut') },
              ]}
              value={show}
              onChange={setShow}
            />
          )
        }
        renderItem={(item) => (
          <StockCard
            item={item}
            onRemove={() => setRemoval({ open: true, id: item.id, name: medicineTitle(item) })}
          />
        )}
      />
      <Sheet open={adding} onClose={() => setAdding(false)} title={addAction.label}>
        <AddStockForm searched={words} onAdded={showAdded} />
      </Sheet>
      <ConfirmSheet
        open={removal.open}
        onClose={endRemoval}
        title={t('pharmacies.removeQuestion')}
        text={t('pharmacies.removeText', { name: removal.name })}
        confirm={{
          label: t('pharmacies.remove'),
          look: 'danger',
          icon: 'trash',
          busy: remove.isPending,
          onPress: () => remove.mutate({ params: { id: removal.id } }, { onSuccess: endRemoval }),
        }}
      />
    </Screen>
  );
}
