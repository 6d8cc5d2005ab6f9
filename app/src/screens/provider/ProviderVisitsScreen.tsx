import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Headline, List, Screen, Text } from '../../components';
import { VisitCard } from '../../components/wellness/VisitCard';
import { joinFacts } from '../../i18n/format';
import { useAccount } from '../../services/account';
import { useVisits } from '../../services/wellness';
import { useEmptyDiary } from '../shared/slots/empty-diary';
import { ConfirmVisitButton } from './ConfirmVisitButton';

export function ProviderVisitsScreen(): ReactNode {
  const { t } = useTranslation();
  const { name } = useAccount();
  const visits = useVisits();
  const empty = useEmptyDiary(t('wellness.noVisits'), t('wellness.requestsArriveHere'));
  const count = visits.data?.filter(({ status }) => status === 'requested').length ?? 0;

  return (
    <Screen
      fill
      title={t('tabs.bookings')}
      pinned={
        visits.data && (
          <Headline
            leading={<ArtDisc picture="wellness" size={56} />}
            overline={name ?? undefined}
            title={count ? t('wellness.toConfirm', { count }) : t('wellness.allConfirmed')}
          />
        )
      }
    >
      <List
        query={visits}
        items={visits.data}
        empty={empty}
        renderItem={(visit) => {
          const brief = joinFacts(visit.address?.district, visit.note);
          return (
            <VisitCard visit={visit} name={visit.patientName}>
              {brief ? (
                <Text variant="small" numberOfLines={2}>
                  {brief}
                </Text>
              ) : null}
              {visit.status === 'requested' && <ConfirmVisitButton compact id={visit.id} />}
            </VisitCard>
          );
        }}
      />
    </Screen>
  );
}
