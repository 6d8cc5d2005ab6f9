import { PERK_TIERS, TIER_MONTHS } from '@furasira/contract/rules/tiers';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Button, Hero, Sheet } from '..';
import { useUpgrade } from '../../context/upgrade';
import { useNavigator } from '../../hooks/navigation';
import { tierDrawings } from '../art/tiers';
import { BuyButton } from './BuyButton';
import { PerkList } from './PerkList';

const close = (): void => useUpgrade.setState({ open: false, resume: undefined });

/** The one sheet behind every locked feature. */
export function UpgradeSheet(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { open, perk, resume } = useUpgrade();
  const tier = PERK_TIERS[perk];
  const [title, tierName] = [t(`subscriptions.${perk}`), t(`subscriptions.${tier}`)];
  useEffect(() => close, []);

  return (
    <Sheet
      open={open}
      onClose={close}
      title={title}
      spoken={`${title}. ${t('subscriptions.comesWith', { tier: tierName })}`}
    >
      <Hero
        leading={<ArtDisc picture={tierDrawings[tier]} size={64} />}
        overline={t('subscriptions.withPlan')}
        title={tierName}
        subtitle={t('subscriptions.months', { count: TIER_MONTHS[tier] })}
      />
      <PerkList tier={tier} />
      <BuyButton
        tier={tier}
        onBought={() => {
          close();
          resume?.();
        }}
      />
      <Button
        look="link"
        label={t('subscriptions.compare')}
        onPress={() => {
          close();
          navigator.navigate('Subscription', { wanted: tier });
        }}
      />
    </Sheet>
  );
}
