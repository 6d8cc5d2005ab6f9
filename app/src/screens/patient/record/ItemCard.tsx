import type { RecordItem } from '@furasira/contract/routes/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Icon, ListRow, RowsCard } from '../../../components';
import { recordDrawings } from '../../../components/art/records';
import { useNavigator } from '../../../hooks/navigation';
import { formatDate, joinFacts } from '../../../i18n/format';
import { colors } from '../../../theme';
import { summaryOf, titleOf } from './item-words';

export function ItemCard({ item }: { item: RecordItem }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <RowsCard>
      <ListRow
        leading={
          <ArtDisc picture={item.doctorPrescriptionId ? 'doctor' : recordDrawings[item.type]} size={56} />
        }
        title={titleOf(item)}
        subtitle={joinFacts(formatDate(item.date), item.doctorPrescriptionId && t('records.fromDoctor'))}
        detail={summaryOf(item)}
        trailing={item.files.length > 0 && <Icon name="attach" color={colors.faint} />}
        onPress={() => navigator.navigate('RecordItem', { profileId: item.profileId, itemId: item.id })}
      />
    </RowsCard>
  );
}
