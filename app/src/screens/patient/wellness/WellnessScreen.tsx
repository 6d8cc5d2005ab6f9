import type { Provider } from '@furasira/contract/routes/wellness';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, List, ListRow, Pill, Row, Screen, Segmented } from '../../../components';
import { SPECIALTY_ICONS } from '../../../components/slots/slot-icons';
import { VisitCard } from '../../../components/wellness/VisitCard';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format';
import { useProviders, useVisits } from '../../../services/wellness';
import type { Tone } from '../../../theme';

const TONES: Partial<Record<Provider['specialty'], Tone>> = {
  physiotherapy: 'moving',
  massage: 'violet',
  nutrition: 'good',
  home_nursing: 'orange',
  midwifery: 'waiting',
};

function ProviderCard({
  provider: { id, name, specialty, place, homeVisits, nextSlotAt },
}: {
  provider: Provider;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  return (
    <Card>
      <ListRow
        icon={SPECIALTY_ICONS[specialty]}
        tone={TONES[specialty]}
        title={t(`slots.${specialty}`)}
        subtitle={name}
        detail={place}
        onPress={() => navigator.navigate('Provider', { providerId: id })}
      />
      <Row wrap gap="sm">
        <Pill
          tone={nextSlotAt ? 'good' : 'neutral'}
          icon="time"
          label={nextSlotAt ? formatDayAndTime(nextSlotAt, now) : t('wellness.full')}
        />
        {homeVisits && <Pill tone="brand" icon="home" label={t('wellness.atHome')} />}
      </Row>
    </Card>
  );
}

function Providers(): ReactNode {
  const { t } = useTranslation();
  const providers = useProviders();
  return (
    <List
      query={providers}
      items={providers.data}
      renderItem={(provider) => <ProviderCard provider={provider} />}
      empty={{ art: 'wellness', title: t('wellness.noProviders'), text: t('wellness.comeBack') }}
    />
  );
}

function Bookings({ onBrowse }: { onBrowse: () => void }): ReactNode {
  const { t } = useTranslation();
  const visits = useVisits();
  return (
    <List
      query={visits}
      items={visits.data}
      renderItem={(visit) => <VisitCard visit={visit} name={visit.provider.name} />}
      empty={{
        art: 'calendar',
        title: t('wellness.noVisits'),
        text: t('wellness.spoken'),
        action: { icon: 'leaf', label: t('wellness.browse'), onPress: onBrowse },
      }}
    />
  );
}

export function WellnessScreen(): ReactNode {
  const { t } = useTranslation();
  const [part, setPart] = useState<'providers' | 'bookings'>('providers');
  const options = [
    { value: 'providers', label: t('wellness.providers'), icon: 'leaf' },
    { value: 'bookings', label: t('wellness.bookings'), icon: 'calendar' },
  ] as const;
  return (
    <Screen
      fill
      title={t('home.wellness')}
      spoken={t('wellness.spoken')}
      pinned={<Segmented label={t('home.wellness')} options={options} value={part} onChange={setPart} />}
    >
      {part === 'providers' ? <Providers /> : <Bookings onBrowse={() => setPart('providers')} />}
    </Screen>
  );
}
