import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Art, Hero, ListRow, Notice, RowsCard, Screen } from '../../../components';

const SOURCES = [
  { topic: 'map', icon: 'map', source: '© OpenStreetMap contributors (ODbL) · Natural Earth' },
  { topic: 'places', icon: 'location', source: 'OCHA Mali (CC0) · HOT Open Cities Africa' },
  { topic: 'vaccines', icon: 'shield-checkmark', source: 'OMS / WHO, 2023' },
  { topic: 'holidays', icon: 'calendar', source: 'vacanza/holidays (MIT)' },
  {
    topic: 'bambara',
    icon: 'language',
    source: 'Bamadaba · GATITOS (Google, CC BY 4.0) · Unicode CLDR · Medic CHT',
  },
  { topic: 'reading', icon: 'scan', source: 'PaddleOCR (Apache 2.0)' },
  { topic: 'type', icon: 'text', source: 'Inter (SIL OFL) · Ionicons (MIT)' },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.credits')} spoken={`${t('account.creditsText')} ${t('account.modelWritten')}`}>
      <Hero leading={<Art picture="logo" size={64} />} title="Furasira" subtitle={t('account.creditsText')} />
      <Notice icon="sparkles" text={t('account.modelWritten')} />
      <RowsCard>
        {SOURCES.map(({ topic, icon, source }) => (
          <ListRow key={topic} icon={icon} title={t(`account.credit_${topic}`)} subtitle={source} />
        ))}
      </RowsCard>
    </Screen>
  );
}
