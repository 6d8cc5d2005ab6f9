import { PERK_TIERS, type PaidTier, type Perk } from '@furasira/contract/rules/tiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text, type IconName } from '..';
import { colors } from '../../theme';

const PERK_ICONS: Record<Perk, IconName> = {
  prices: 'pricetag',
  multiLineCart: 'basket',
  pharmacyLocations: 'map',
  dependants: 'people',
  messages: 'chatbubbles',
  emergencyChat: 'medkit',
  pharmacyNames: 'storefront',
  priorityDelivery: 'flash',
  freeDelivery: 'gift',
  bulkOrders: 'cube',
  scheduledDelivery: 'calendar',
};

/** The perks that a tier adds to the one below. */
export function perksOf(tier: PaidTier): Perk[] {
  return (Object.keys(PERK_TIERS) as Perk[]).filter((perk) => PERK_TIERS[perk] === tier);
}

export function PerkList({ tier }: { tier: PaidTier }): ReactNode {
  const { t } = useTranslation();
  const lines = perksOf(tier).map((perk) => ({ icon: PERK_ICONS[perk], text: t(`subscriptions.${perk}`) }));
  if (tier !== 'freemium') lines.push({ icon: 'checkmark-done', text: t(`subscriptions.${tier}Includes`) });

  return (
    <Column gap="sm">
      {lines.map(({ icon, text }) => (
        <Row key={icon}>
          <Icon name={icon} size={18} color={colors.green} />
          <Text grow>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
