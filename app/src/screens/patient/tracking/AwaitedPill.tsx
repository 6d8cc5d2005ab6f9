import type { TrackingRow } from '@furasira/contract/routes/tracking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type IconName } from '../../../components';

type Party = TrackingRow['awaitedParty'];

const ICONS: Record<Party, IconName> = {
  patient: 'hand-left',
  pharmacy: 'storefront',
  doctor: 'medkit',
  courier: 'bicycle',
  provider: 'leaf',
};

export function AwaitedPill({ party }: { party: Party }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      tone={party === 'patient' ? 'waiting' : 'moving'}
      icon={ICONS[party]}
      label={t(`tracking.${party}Awaited`)}
    />
  );
}
