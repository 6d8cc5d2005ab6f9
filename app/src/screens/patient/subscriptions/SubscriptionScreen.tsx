import { PAID_TIERS, TIER_MONTHS, tierRank, type PaidTier } from '@furasira/contract/rules/tiers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Button,
  Card,
  Hero,
  ListRow,
  Notice,
  RadioMark,
  Screen,
  Touchable,
} from '../../../components';
import { tierDrawings } from '../../../components/art/tiers';
import { BuyButton } from '../../../components/subscriptions/BuyButton';
import { PerkList, perksOf } from '../../../components/subscriptions/PerkList';
import type { Billing } from '../../../device/billing';
import type { ScreenProps } from '../../../hooks/navigation';
import { formatDate, joinFacts } from '../../../i18n/format';
import { useAccount } from '../../../services/account';
import { useBilling, useRestore, useStorePrices } from '../../../services/subscriptions';
import { showToast } from '../../../utils/toast';

function RestoreButton({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const restore = useRestore(billing);
  const report = (granted: boolean): void =>
    showToast(
      t(granted ? 'subscriptions.restored' : 'subscriptions.nothingToRestore'),
      granted ? 'good' : 'moving',
    );
  return (
    <Button
      look="link"
      icon="refresh"
      label={t('subscriptions.restore')}
      busy={restore.isPending}
      onPress={() => restore.mutate(undefined, { onSuccess: report })}
    />
  );
}

export function SubscriptionScreen({ route, navigation }: ScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const { tier: held, tierExpiresAt } = useAccount();
  const wanted = route.params?.wanted;
  const [chosen, setChosen] = useState<PaidTier>(wanted ?? (held === 'none' ? 'freemium' : held));
  const billing = useBilling();
  const prices = useStorePrices(billing).data;

  return (
    <Screen
      title={t('subscriptions.title')}
      spoken={[
        t(`subscriptions.${chosen}`),
        prices?.[chosen],
        ...perksOf(chosen).map((perk) => t(`subscriptions.${perk}`)),
      ]
        .filter(Boolean)
        .join('. ')}
      dock={
        tierRank(chosen) < tierRank(held) ? (
          <Notice tone="good" text={t('subscriptions.alreadyIncluded')} />
        ) : (
          <BuyButton tier={chosen} onBought={wanted && (() => navigation.goBack())} />
        )
      }
    >
      <Hero
        overline={t('subscriptions.yourPlan')}
        title={t(`subscriptions.${held}`)}
        subtitle={
          held !== 'none' && tierExpiresAt
            ? t('subscriptions.until', { date: formatDate(tierExpiresAt) })
            : t('subscriptions.alwaysFree')
        }
      />
      {PAID_TIERS.map((tier) => (
        <Touchable
          key={tier}
          role="radio"
          aria-checked={tier === chosen}
          label={joinFacts(t(`subscriptions.${tier}`), prices?.[tier])}
          onPress={() => setChosen(tier)}
        >
          <Card selected={tier === chosen}>
            <ListRow
              leading={<ArtDisc picture={tierDrawings[tier]} size={52} />}
              title={t(`subscriptions.${tier}`)}
              subtitle={joinFacts(prices?.[tier], t('subscriptions.months', { count: TIER_MONTHS[tier] }))}
              trailing={<RadioMark selected={tier === chosen} />}
            />
            <PerkList tier={tier} />
          </Card>
        </Touchable>
      ))}
      {billing && <RestoreButton billing={billing} />}
    </Screen>
  );
}
