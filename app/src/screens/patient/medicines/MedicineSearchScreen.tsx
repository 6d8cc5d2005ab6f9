import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Button,
  List,
  ListRow,
  Notice,
  RowsCard,
  Screen,
  SearchBar,
  SectionLabel,
} from '../../../components';
import { useCart } from '../../../context/cart';
import { usePictureMode } from '../../../context/preferences';
import { useNavigator, type ScreenProps } from '../../../hooks/navigation';
import { useDebounced } from '../../../hooks/useDebounced';
import { useMedicineSearch } from '../../../services/catalogue';
import { VoiceSearch } from '../home/VoiceSearch';
import { FamilyGrid } from './FamilyGrid';
import { MedicineCard } from './MedicineCard';

function SearchStart(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const pictureMode = usePictureMode();
  return (
    <>
      {!pictureMode && (
        <RowsCard>
          <ListRow
            leading={<ArtDisc picture="prescription" size={48} />}
            title={t('catalogue.havePrescription')}
            detail={t('catalogue.havePrescriptionText')}
            onPress={() => navigator.navigate('Capture')}
          />
        </RowsCard>
      )}
      <SectionLabel text={t('catalogue.byFamily')} />
      <FamilyGrid onPick={(family) => navigator.push('MedicineSearch', { family })} />
      <Button
        look="link"
        icon="book-outline"
        label={t('auth.sheets')}
        onPress={() => navigator.navigate('SheetIndex')}
      />
    </>
  );
}

export function MedicineSearchScreen({ navigation, route }: ScreenProps<'MedicineSearch'>): ReactNode {
  const { t } = useTranslation();
  const { query = '', family } = route.params ?? {};
  const [typed, setTyped] = useState(query);
  const search = useMedicineSearch(useDebounced(typed.trim()), family);
  const cart = useCart();
  const searching = Boolean(typed.trim() || family);
  // Without a network, the results kept from the last text would pass for those of this one.
  const found = search.isPaused && search.isPlaceholderData ? undefined : search.data;
  const resultsSpoken = found?.length === 0 ? 'catalogue.notFoundText' : 'catalogue.resultsSpoken';

  return (
    <Screen
      fill={searching}
      title={t(family ? `catalogue.family_${family}` : 'catalogue.medicines')}
      spoken={t(searching ? resultsSpoken : 'catalogue.searchSpoken')}
      pinned={
        <SearchBar
          label={t('catalogue.searchLabel')}
          value={typed}
          onChange={setTyped}
          trailing={<VoiceSearch look="tint" />}
        />
      }
      dock={
        cart && (
          <Button
            icon="basket"
            label={t('cart.open', { count: cart.lines.length })}
            onPress={() => navigation.navigate('Cart')}
          />
        )
      }
    >
      {searching ? (
        <List
          query={search}
          items={found}
          header={found?.[0]?.approximate && <Notice tone="brand" text={t('catalogue.approximate')} />}
          empty={{
            art: 'search',
            title: t('catalogue.notFound'),
            text: t('catalogue.notFoundText'),
            action: family
              ? {
                  icon: 'search',
                  label: t('catalogue.searchEverywhere'),
                  onPress: () => navigation.setParams({ family: undefined }),
                }
              : {
                  icon: 'camera',
                  label: t('catalogue.sendPrescription'),
                  onPress: () => navigation.navigate('Capture'),
                },
          }}
          renderItem={(medicine) => (
            <MedicineCard
              medicine={medicine}
              onPress={() => navigation.navigate('Medicine', { medicineId: medicine.id })}
            />
          )}
        />
      ) : (
        <SearchStart />
      )}
    </Screen>
  );
}
