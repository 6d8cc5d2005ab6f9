import { visitCanMove } from '@furasira/contract/rules/visits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, PendingScreen, Screen } from '../../components';
import { CancelVisit } from '../../components/wellness/CancelVisit';
import { VisitPills } from '../../components/wellness/VisitCard';
import type { ScreenProps } from '../../hooks/navigation';
import { useMarkSeen } from '../../hooks/useMarkSeen';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../i18n/format';
import { useFinishVisit, useVisit } from '../../services/wellness';
import { openDirections } from '../../utils/links';
import { PatientHeadline } from '../shared/PatientHeadline';
import { ReasonCard } from '../shared/ReasonCard';
import { ConfirmVisitButton } from './ConfirmVisitButton';

export function ProviderVisitScreen({ route }: ScreenProps<'ProviderVisit'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const finish = useFinishVisit();
  const query = useVisit(route.params.visitId);
  useMarkSeen(route.params.visitId);
  const visit = query.data;
  if (!visit) return <PendingScreen title={t('wellness.visit')} query={query} />;

  const { id, status, startsAt, patientName, patientAge, patientPhone, address, note } = visit;
  const finishButton = status === 'confirmed' && (
    <Button
      icon="checkmark-done"
      label={t('wellness.finish')}
      busy={finish.isPending}
      onPress={() => finish.mutate({ params: { id } })}
    />
  );

  return (
    <Screen
      title={t('wellness.visit')}
      pinned={
        <PatientHeadline
          name={patientName}
          age={patientAge}
          fact={formatDayAndTime(startsAt, now)}
          phone={patientPhone}
        />
      }
      onRefresh={query.refetch}
      dock={status === 'requested' ? <ConfirmVisitButton id={id} /> : finishButton}
    >
      <VisitPills visit={visit} />
      <ReasonCard reason={note} />
      {address && visitCanMove(status, 'cancelled') && (
        <Card>
          <ListRow icon="home" title={address.landmark} subtitle={address.district} />
          <Button
            compact
            look="soft"
            icon="navigate"
            label={t('common.directions')}
            onPress={() => openDirections(address)}
          />
        </Card>
      )}
      <CancelVisit visit={visit} />
    </Screen>
  );
}
