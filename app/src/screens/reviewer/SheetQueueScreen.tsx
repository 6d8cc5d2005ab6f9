import type { ResponseOf } from '@furasira/contract/api';
import type { SheetStatus } from '@furasira/contract/routes/catalogue';
import { LANGUAGES } from '@furasira/contract/rules/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Card, List, ListRow, Pill, Row, Screen, SearchBar, Segmented } from '../../components';
import { familyDrawings } from '../../components/art/families';
import { useNavigator } from '../../hooks/navigation';
import { useDebounced } from '../../hooks/useDebounced';
import { joinFacts } from '../../i18n/format';
import { useSheetQueue } from '../../services/catalogue';
import { STATUS_LOOKS, statusOf } from './sheet-status';

const STATUSES = ['draft', 'missing', 'approved'] as const;

function QueueCard({
  substance,
}: {
  substance: ResponseOf<'GET /review/sheets'>['items'][number];
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { id, name, family, products, sheets } = substance;
  const language = sheets.find(({ approved }) => !approved)?.language ?? 'fr';
  return (
    <Card label={name} onPress={() => navigator.navigate('SheetEditor', { substanceId: id, language })}>
      <ListRow
        leading={<ArtDisc picture={familyDrawings[family]} size={48} />}
        title={name}
        subtitle={joinFacts(t(`catalogue.family_${family}`), t('catalogue.products', { count: products }))}
      />
      <Row wrap gap="sm">
        {LANGUAGES.map((code) => {
          const status = statusOf(sheets.find((sheet) => sheet.language === code)?.approved);
          return <Pill key={code} {...STATUS_LOOKS[status]} label={t(`catalogue.language_${code}`)} />;
        })}
      </Row>
    </Card>
  );
}

export function SheetQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<SheetStatus>('draft');
  const search = useDebounced(typed.trim());
  const queue = useSheetQueue(search, search ? undefined : status);

  return (
    <Screen
      fill
      title={t('catalogue.sheets')}
      pinned={<SearchBar label={t('catalogue.searchLabel')} value={typed} onChange={setTyped} />}
    >
      <List
        query={queue}
        items={queue.data}
        header={
          search ? undefined : (
            <Segmented
              label={t('catalogue.sheets')}
              options={STATUSES.map((value) => ({ value, label: t(`catalogue.status_${value}`) }))}
              value={status}
              onChange={setStatus}
            />
          )
        }
        empty={
          search
            ? { art: 'search', title: t('catalogue.notFound'), text: t('catalogue.checkSpelling') }
            : { art: 'inbox', title: t('catalogue.noSheet'), text: t(`catalogue.none_${status}`) }
        }
        renderItem={(substance) => <QueueCard substance={substance} />}
      />
    </Screen>
  );
}
