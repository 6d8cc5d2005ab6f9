import type { Consultation } from '@furasira/contract/routes/consultations';
import { WAITING_ROOM_MINUTES, waitingRoomOpensAt } from '@furasira/contract/rules/consultations';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, PendingScreen, Screen } from '../../components';
import { CallStage } from '../../components/calls/CallStage';
import { CancelConsultation } from '../../components/consultations/CancelConsultation';
import { ConsultationPills } from '../../components/consultations/ConsultationCard';
import { MODE_ICONS } from '../../components/slots/slot-icons';
import { useNavigator, type ScreenProps } from '../../hooks/navigation';
import { useMarkSeen } from '../../hooks/useMarkSeen';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../i18n/format';
import { useConsultation, useConsultationStep } from '../../services/consultations';
import { PatientHeadline } from '../shared/PatientHeadline';
import { ReasonCard } from '../shared/ReasonCard';
import { IssuedPrescription } from './IssuedPrescription';

function ConsultingRoom({ consultation }: { consultation: Consultation }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const focused = useIsFocused();
  const now = useNow();
  const start = useConsultationStep('start');
  const finish = useConsultationStep('finish');
  const [inCall, setInCall] = useState(false);
  const { id, status, mode, startsAt, patient, reason, prescription } = consultation;
  const params = { id };
  const callIsOpen = status === 'live' && mode === 'video';
  const tooEarly = status === 'booked' && now < waitingRoomOpensAt(startsAt);

  if (callIsOpen && inCall && focused)
    return <CallStage side="doctor" consultation={consultation} onLeave={() => setInCall(false)} />;

  function acts(): ReactNode {
    if (tooEarly || status === 'cancelled' || (prescription && prescription.status !== 'revoked'))
      return (
        <Button
          look="soft"
          icon="calendar"
          label={t('consultations.backToAgenda')}
          onPress={() => navigator.navigate('Tabs', { screen: 'Agenda' }, { pop: true })}
        />
      );
    if (status === 'booked' || status === 'waiting')
      return (
        <Button
          icon={MODE_ICONS[mode]}
          label={t(mode === 'video' ? 'consultations.start_video' : 'consultations.start_in_person')}
          busy={start.isPending}
          onPress={() => start.mutate({ params }, { onSuccess: () => setInCall(true) })}
        />
      );
    return (
      <>
        <Button
          icon="create"
          label={t('consultations.writePrescription')}
          onPress={() => navigator.navigate('IssuePrescription', { consultationId: id })}
        />
        {status === 'live' && (
          <Button
            compact
            look="neutral"
            label={t('consultations.finish')}
            busy={finish.isPending}
            onPress={() => finish.mutate({ params })}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('consultations.title')}
      pinned={<PatientHeadline {...patient} fact={formatDayAndTime(startsAt, now)} />}
      dock={acts()}
    >
      <ConsultationPills consultation={consultation} />
      <ReasonCard reason={reason} />
      {tooEarly && (
        <Notice
          tone="neutral"
          icon="time"
          text={t('consultations.startsFrom', { minutes: WAITING_ROOM_MINUTES })}
        />
      )}
      {callIsOpen && (
        <Button
          look="soft"
          icon="videocam"
          label={t('consultations.joinCall')}
          onPress={() => setInCall(true)}
        />
      )}
      {prescription && <IssuedPrescription key={prescription.id} id={prescription.id} />}
      <CancelConsultation consultation={consultation} />
    </Screen>
  );
}

export function DoctorConsultationScreen({
  route: { params },
}: ScreenProps<'DoctorConsultation'>): ReactNode {
  const { t } = useTranslation();
  const consultation = useConsultation(params.consultationId);
  useMarkSeen(params.consultationId);
  if (!consultation.data) return <PendingScreen title={t('consultations.title')} query={consultation} />;
  return <ConsultingRoom key={params.consultationId} consultation={consultation.data} />;
}
