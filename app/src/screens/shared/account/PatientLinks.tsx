import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowsCard, SectionLabel } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { formatDate } from '../../../i18n/format';
import { useAccount } from '../../../services/account';

const LINKS = [
  { screen: 'Family', icon: 'people', tone: 'orange', title: 'family.title' },
  { screen: 'Orders', icon: 'bag-handle', tone: 'moving', title: 'orders.mine' },
  { screen: 'Addresses', icon: 'location', tone: 'good', title: 'places.addresses' },
  { screen: 'Threads', icon: 'chatbubbles', tone: 'violet', title: 'tabs.messages' },
  { screen: 'Complaints', icon: 'help-buoy', tone: 'brand', title: 'tabs.complaints' },
] as const;

export function PatientLinks(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { tier, tierExpiresAt } = useAccount();
  return (
    <>
      <SectionLabel text={t('account.mine')} />
      <RowsCard>
        <ListRow
          icon="star"
          tone="waiting"
          title={t('account.subscription')}
          subtitle={
            tier !== 'none' && tierExpiresAt
              ? t('account.tierUntil', { tier: t(`subscriptions.${tier}`), date: formatDate(tierExpiresAt) })
              : t('account.noTier')
          }
          onPress={() => navigator.navigate('Subscription')}
        />
        {LINKS.map(({ screen, title, ...look }) => (
          <ListRow key={screen} {...look} title={t(title)} onPress={() => navigator.navigate(screen)} />
        ))}
      </RowsCard>
    </>
  );
}
