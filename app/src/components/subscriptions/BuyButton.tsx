import { TIER_MONTHS, type PaidTier } from '@furasira/contract/rules/tiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '..';
import type { Billing } from '../../device/billing';
import { errorMessage } from '../../services/api-error';
import { useOnline } from '../../services/online';
import { useBilling, useBuy, useStorePrices } from '../../services/subscriptions';
import { showToast } from '../../utils/toast';

interface Props {
  tier: PaidTier;
  onBought?: () => void;
}

function PricedButton({ billing, tier, onBought }: Props & { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const prices = useStorePrices(billing);
  const buy = useBuy(billing);

  if (prices.error) {
    return (
      <Notice text={errorMessage(prices.error)}>
        <Button compact look="outline" label={t('common.retry')} onPress={() => void prices.refetch()} />
      </Notice>
    );
  }

  const offer = {
    tier: t(`subscriptions.${tier}`),
    price: prices.data?.[tier],
    length: t('subscriptions.months', { count: TIER_MONTHS[tier] }),
  };
  function report(granted: boolean): void {
    if (!granted) return showToast(t('subscriptions.notBought'), 'bad');
    showToast(t('subscriptions.bought', offer));
    onBought?.();
  }

  return (
    <Button
      icon="sparkles"
      label={offer.price ? t('subscriptions.buy', offer) : t('common.loading')}
      spoken={offer.price && t('subscriptions.spokenBuy', offer)}
      busy={!offer.price || buy.isPending}
      onPress={() => buy.mutate(tier, { onSuccess: report })}
    />
  );
}

/** Names the store's price, or says why nothing can be bought. */
export function BuyButton(props: Props): ReactNode {
  const { t } = useTranslation();
  const billing = useBilling();
  if (!useOnline()) return <Notice icon="cloud-offline" text={t('errors.offline')} />;
  return billing ? (
    <PricedButton billing={billing} {...props} />
  ) : (
    <Notice text={t('errors.purchases_unavailable')} />
  );
}
