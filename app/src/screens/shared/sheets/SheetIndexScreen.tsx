import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Column,
  List,
  ListRow,
  Notice,
  Row,
  RowsCard,
  Screen,
  SearchBar,
  Text,
} from '../../../components';
import { familyDrawings } from '../../../components/art/families';
import { usePreferences } from '../../../context/preferences';
import type { ScreenProps } from '../../../hooks/navigation';
import { useDebounced } from '../../../hooks/useDebounced';
import { useSheetIndex } from '../../../services/catalogue';

export function SheetIndexScreen({ navigation }: ScreenProps<'SheetIndex'>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const sheets = useSheetIndex(useDebounced(typed.trim()), usePreferences().language);

  return (
    <Screen
      fill
      title={t('catalogue.sheets')}
      spoken={t('catalogue.indexSpoken')}
      pinned={<SearchBar label={t('catalogue.searchLabel')} value={typed} onChange={setTyped} />}
    >
      <List
        query={sheets}
        items={sheets.data}
        header={<Notice tone="good" icon="shield-checkmark" text={t('catalogue.allReviewed')} />}
        empty={{ art: 'search', title: t('catalogue.noSheet'), text: t('catalogue.noSheetText') }}
        renderItem={({ id, name, family, brands }, index) => (
          <Column gap="sm">
            {family !== sheets.data?.[index - 1]?.family && (
              <Row>
                <ArtDisc picture={familyDrawings[family]} size={48} />
                <Text variant="heading" role="heading" grow>
                  {t(`catalogue.family_${family}`)}
                </Text>
              </Row>
            )}
            <RowsCard>
              <ListRow
                title={name}
                subtitle={brands.join(', ')}
                onPress={() => navigation.navigate('MedicineSheet', { substanceId: id })}
              />
            </RowsCard>
          </Column>
        )}
      />
    </Screen>
  );
}
