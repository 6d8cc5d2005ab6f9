import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Avatar,
  Card,
  Column,
  Detail,
  ListRow,
  PendingScreen,
  RowsCard,
  Screen,
  Text,
} from '../../../components';
import { CancelVisit } from '../../../components/wellness/CancelVisit';
import { VisitPills } from '../../../components/wellness/VisitCard';
import type { ScreenProps } from '../../../hooks/navigation';
import { useMarkSeen } from '../../../hooks/useMarkSeen';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format';
import { useVisit } from '../../../services/wellness';

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useVisit(route.params.visitId);
  useMarkSeen(route.params.visitId);
  const visit = query.data;
  if (!visit) return <PendingScreen title={t('wellness.visit')} query={query} />;

  const { status, startsAt, provider, patientName, address, note } = visit;
  const when = formatDayAndTime(startsAt, now);
  const news = t(`wellness.${status}Text`, { name: provider.name });

  return (
    <Screen title={t('wellness.visit')} spoken={`${when}. ${news}`}>
      <Card>
        <Column align="center">
          <ArtDisc picture={status === 'confirmed' ? 'success' : 'calendar'} size={96} />
          <Text variant="title" centered>
            {when}
          </Text>
          <VisitPills visit={visit} />
          <Detail centered>{news}</Detail>
        </Column>
      </Card>
      <RowsCard>
        <ListRow
          leading={<Avatar name={provider.name} />}
          title={provider.name}
          subtitle={t(`slots.${provider.specialty}`)}
        />
        <ListRow icon="person" title={t('tracking.forPatient', { name: patientName })} subtitle={note} />
        <ListRow icon="location" title={address?.district ?? provider.place} subtitle={address?.landmark} />
      </RowsCard>
      <CancelVisit visit={visit} />
    </Screen>
  );
}
