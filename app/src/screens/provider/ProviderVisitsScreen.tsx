import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Headline, List, Screen } from '../../components';
import { ConfirmVisitButton } from '../../components/wellness/ConfirmVisitButton';
import { VisitCard } from '../../components/wellness/VisitCard';
import { useAccount } from '../../services/account';
import { useVisits } from '../../services/wellness';

export function ProviderVisitsScreen(): ReactNode {
  const { t } = useTranslation();
  const { name } = useAccount();
  const visits = useVisits();
  const count = visits.data?.filter(({ status }) => status === 'requested').length ?? 0;

  return (
    <Screen
      fill
      title={t('tabs.bookings')}
      pinned={<Headline leading={<ArtDisc picture="wellness" size={56} />} overline={name ?? undefined} title={count ? t('wellness.toConfirm', { count }) : t('wellness.allConfirmed')} />}
    >
      <List
        query={visits}
        items={visits.data}
        empty={{ art: 'calendar', title: t('wellness.noVisits'), text: t('wellness.publishSlots') }}
        renderItem={(visit) => (
          <VisitCard visit={visit} name={visit.patientName}>
            {visit.status === 'requested' && <ConfirmVisitButton compact id={visit.id} />}
          </VisitCard>
        )}
      />
    </Screen>
  );
}
