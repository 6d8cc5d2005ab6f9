import type { Consultation } from '@furasira/contract/routes/consultations';
import { WAITING_ROOM_MINUTES } from '@furasira/contract/rules/consultations';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  EmptyState,
  Hero,
  ListRow,
  PendingScreen,
  RowsCard,
  Screen,
  type ButtonProps,
} from '../../../components';
import { CallStage } from '../../../components/calls/CallStage';
import { CancelConsultation } from '../../../components/consultations/CancelConsultation';
import { doctorName } from '../../../components/slots/doctor-name';
import { useNavigator, type ScreenProps } from '../../../hooks/navigation';
import { useMarkSeen } from '../../../hooks/useMarkSeen';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime, joinFacts } from '../../../i18n/format';
import { useConsultation, useConsultationStep } from '../../../services/consultations';
import { STAGE_ART, stageOf } from './consultation-stage';

function ConsultationProgress({ consultation }: { consultation: Consultation }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const focused = useIsFocused();
  const now = useNow();
  const wait = useConsultationStep('wait');
  const { id, status, mode, startsAt, doctor, patient, reason, prescription } = consultation;
  // The camera opens by itself only for someone who is sitting in the waiting room.
  const [readyForCall, setReadyForCall] = useState(status === 'waiting');
  const stage = stageOf(consultation, now);

  if (stage === 'calling' && readyForCall && focused)
    return <CallStage side="patient" consultation={consultation} onLeave={() => setReadyForCall(false)} />;

  function nextAct(): ButtonProps | undefined {
    if (stage === 'open')
      return {
        icon: 'enter',
        label: t(mode === 'video' ? 'consultations.enterWaitingRoom' : 'consultations.arrived'),
        busy: wait.isPending,
        onPress: () => wait.mutate({ params: { id } }, { onSuccess: () => setReadyForCall(true) }),
      };
    if (stage === 'calling')
      return { icon: 'videocam', label: t('consultations.joinCall'), onPress: () => setReadyForCall(true) };
    if (prescription)
      return {
        icon: 'document-text',
        label: t('consultations.seePrescription'),
        onPress: () => navigator.navigate('DoctorPrescription', { prescriptionId: prescription.id }),
      };
    if (status !== 'done' && status !== 'cancelled') return undefined;
    return {
      icon: 'calendar',
      label: t('consultations.bookAgain'),
      onPress: () => navigator.popTo('Doctor', { doctorId: doctor.id }),
    };
  }

  const act = nextAct();
  const name = doctorName(doctor.name);
  const when = formatDayAndTime(startsAt, now);
  const title = t(`consultations.title_${stage}`);
  const text = t(`consultations.text_${stage}`, { name, minutes: WAITING_ROOM_MINUTES });

  return (
    <Screen
      title={t('consultations.title')}
      spoken={`${title}. ${status === 'booked' ? `${when}. ` : ''}${text}`}
      dock={act && <Button {...act} />}
    >
      <Hero
        leading={<Avatar name={doctor.name} size={56} />}
        overline={when}
        title={name}
        subtitle={joinFacts(t(`slots.${doctor.specialty}`), t(`slots.${mode}`))}
      />
      <EmptyState
        live={status === 'waiting' || stage === 'calling'}
        art={STAGE_ART[stage]}
        title={title}
        text={text}
      />
      <RowsCard>
        <ListRow icon="person" title={t('family.for', { name: patient.name })} detail={reason} />
        {mode === 'in_person' && <ListRow icon="location" title={doctor.place} />}
      </RowsCard>
      <CancelConsultation consultation={consultation} />
    </Screen>
  );
}

export function ConsultationScreen({ route: { params } }: ScreenProps<'Consultation'>): ReactNode {
  const { t } = useTranslation();
  const consultation = useConsultation(params.consultationId);
  useMarkSeen(params.consultationId);
  if (!consultation.data) return <PendingScreen title={t('consultations.title')} query={consultation} />;
  return <ConsultationProgress key={params.consultationId} consultation={consultation.data} />;
}
