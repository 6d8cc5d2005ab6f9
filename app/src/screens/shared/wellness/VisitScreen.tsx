import type { Visit } from '@furasira/contract/routes/wellness';
import { visitCanMove } from '@furasira/contract/rules/visits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Avatar,
  Button,
  Card,
  Column,
  ConfirmSheet,
  Detail,
  ListRow,
  PendingScreen,
  Row,
  RowsCard,
  Screen,
  Text,
} from '../../../components';
import { ConfirmVisitButton } from '../../../components/wellness/ConfirmVisitButton';
import { VisitPills } from '../../../components/wellness/VisitCard';
import type { ScreenProps } from '../../../hooks/navigation';
import { useMarkSeen } from '../../../hooks/useMarkSeen';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format';
import { useAccount } from '../../../services/account';
import { useCancelVisit, useFinishVisit, useVisit } from '../../../services/wellness';
import { callPhone, openDirections } from '../../../utils/links';

function Actions({ visit: { id, status }, isProvider }: { visit: Visit; isProvider: boolean }): ReactNode {
  const { t } = useTranslation();
  const [finish, cancel] = [useFinishVisit(), useCancelVisit()];
  const [asking, setAsking] = useState(false);
  return (
    <>
      {isProvider && status === 'requested' && <ConfirmVisitButton id={id} />}
      {isProvider && status === 'confirmed' && (
        <Button
          icon="checkmark-done"
          label={t('wellness.finish')}
          busy={finish.isPending}
          onPress={() => finish.mutate({ params: { id } })}
        />
      )}
      <Button
        look="link"
        icon="close-circle-outline"
        label={t('wellness.cancel')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('wellness.cancelQuestion')}
        text={t('wellness.cancelText')}
        confirm={{
          look: 'danger',
          label: t('wellness.cancelYes'),
          busy: cancel.isPending,
          onPress: () => cancel.mutate({ params: { id } }, { onSuccess: () => setAsking(false) }),
        }}
      />
    </>
  );
}

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isProvider = useAccount().role === 'provider';
  const query = useVisit(route.params.visitId);
  useMarkSeen(route.params.visitId);
  const visit = query.data;
  if (!visit) return <PendingScreen title={t('wellness.visit')} query={query} />;

  const { status, startsAt, provider, patientName, address, note } = visit;
  const when = formatDayAndTime(startsAt, now);
  const news = t(`wellness.${status}Text`, { name: provider.name });
  const isOpen = visitCanMove(status, 'cancelled');
  const actions = isOpen && <Actions visit={visit} isProvider={isProvider} />;

  return (
    <Screen
      title={t('wellness.visit')}
      spoken={isProvider ? undefined : `${when}. ${news}`}
      dock={isProvider && actions}
    >
      <Card>
        <Column align="center">
          <ArtDisc picture={status === 'confirmed' ? 'success' : 'calendar'} size={96} />
          <Text variant="title" centered>
            {when}
          </Text>
          <VisitPills visit={visit} />
          {!isProvider && <Detail centered>{news}</Detail>}
        </Column>
      </Card>
      <RowsCard>
        {!isProvider && (
          <ListRow
            leading={<Avatar name={provider.name} />}
            title={provider.name}
            subtitle={t(`slots.${provider.specialty}`)}
          />
        )}
        <ListRow icon="person" title={t('tracking.forPatient', { name: patientName })} subtitle={note} />
        <ListRow icon="location" title={address?.district ?? provider.place} subtitle={address?.landmark} />
      </RowsCard>
      {isProvider && isOpen && address && (
        <Row>
          <Button
            grow
            compact
            look="soft"
            icon="call"
            label={t('common.call')}
            onPress={() => callPhone(address.phone)}
          />
          <Button
            grow
            compact
            look="soft"
            icon="navigate"
            label={t('common.directions')}
            onPress={() => openDirections(address)}
          />
        </Row>
      )}
      {!isProvider && actions}
    </Screen>
  );
}
