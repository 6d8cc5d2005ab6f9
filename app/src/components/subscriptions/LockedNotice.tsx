import { PERK_TIERS, type Perk } from '@furasira/contract/rules/tiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, ListRow, RowsCard } from '..';
import { usePerk } from '../../context/upgrade';

/** Says what a perk gives and which tier has it. Shows nothing to someone who has it. */
export function LockedNotice({ perk }: { perk: Perk }): ReactNode {
  const { t } = useTranslation();
  const { has, unlock } = usePerk(perk);
  if (has) return null;
  return (
    <RowsCard>
      <ListRow
        leading={<ArtDisc picture="lock" size={48} />}
        title={t(`subscriptions.${perk}`)}
        subtitle={t('subscriptions.comesWith', { tier: t(`subscriptions.${PERK_TIERS[perk]}`) })}
        onPress={() => unlock()}
      />
    </RowsCard>
  );
}
