import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PendingScreen, Screen } from '../../components';
import { useHandOver, useShift } from '../../services/deliveries';
import { JobInHand } from './JobInHand';
import { ReturnTrip } from './ReturnTrip';
import { ShiftBoard } from './ShiftBoard';
import { usePositionSharing } from './usePositionSharing';

export function DeliveriesScreen(): ReactNode {
  const { t } = useTranslation();
  const shift = useShift();
  const sharing = usePositionSharing(shift.data && shift.data.job?.collected === true);
  // Held here because the job is gone, with its screen, as soon as the handover succeeds.
  const handOver = useHandOver();

  if (handOver.isSuccess) {
    return (
      <Screen
        title={t('tabs.deliveries')}
        spoken={`${t('deliveries.delivered')}. ${t('deliveries.deliveredText')}`}
      >
        <EmptyState
          art="success"
          title={t('deliveries.delivered')}
          text={t('deliveries.deliveredText')}
          action={{ label: t('deliveries.nextJob'), icon: 'bicycle', onPress: handOver.reset }}
        />
      </Screen>
    );
  }
  if (!shift.data) return <PendingScreen title={t('tabs.deliveries')} query={shift} />;
  const { job, toReturn, onShift } = shift.data;
  if (toReturn) return <ReturnTrip parcel={toReturn} />;
  return job ? (
    <JobInHand key={job.id} job={job} sharing={sharing} handOver={handOver} />
  ) : (
    <ShiftBoard onShift={onShift} />
  );
}
