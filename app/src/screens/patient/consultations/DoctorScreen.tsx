import type { Doctor } from '@furasira/contract/routes/consultations';
import { MODES_BY_ROLE, type SlotMode } from '@furasira/contract/rules/slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Hero, PendingScreen, Screen, Segmented } from '../../../components';
import type { SlotRequest } from '../../../components/slots/BookingSheet';
import { doctorName } from '../../../components/slots/doctor-name';
import { MODE_ICONS } from '../../../components/slots/slot-icons';
import { SlotPicker } from '../../../components/slots/SlotPicker';
import type { ScreenProps } from '../../../hooks/navigation';
import { useDoctor } from '../../../services/consultations';
import { useUnreadThreads } from '../../../services/messages';
import { ConsultationBooking } from './ConsultationBooking';
import { MessageDoctor } from './MessageDoctor';

function DoctorProfile({ doctor, askWhen }: { doctor: Doctor; askWhen: boolean | undefined }): ReactNode {
  const { t } = useTranslation();
  const practitionerId = doctor.id;
  // Until a mode is chosen, "When?" looks in both.
  const [chosenMode, setChosenMode] = useState<SlotMode>();
  const [request, setRequest] = useState<SlotRequest | undefined>(askWhen ? { practitionerId } : undefined);
  const mode = chosenMode ?? doctor.modes[0] ?? 'video';
  const name = doctorName(doctor.name);
  const specialty = t(`slots.${doctor.specialty}`);
  const unread = useUnreadThreads().find(({ otherId }) => otherId === doctor.id);
  const messages = <MessageDoctor doctorId={doctor.id} unread={unread} />;

  return (
    <Screen
      title={t('consultations.doctorTitle')}
      spoken={t('consultations.doctorSpoken', { name, specialty })}
      dock={
        <Button
          icon="time"
          label={t('slots.when')}
          onPress={() => setRequest({ practitionerId, mode: chosenMode })}
        />
      }
    >
      <Hero
        leading={<Avatar name={doctor.name} size={56} />}
        overline={specialty}
        title={name}
        subtitle={doctor.place}
      />
      {unread && messages}
      <Segmented<SlotMode>
        label={t('slots.modes')}
        options={MODES_BY_ROLE.doctor.map((value) => ({
          value,
          label: t(`slots.${value}`),
          icon: MODE_ICONS[value],
        }))}
        value={mode}
        onChange={setChosenMode}
      />
      <SlotPicker
        practitionerId={practitionerId}
        mode={mode}
        selectedId={request?.pickedId}
        onPick={({ id, startsAt }) => setRequest({ practitionerId, mode, from: startsAt, pickedId: id })}
      />
      {!unread && messages}
      <ConsultationBooking request={request} onClose={() => setRequest(undefined)} />
    </Screen>
  );
}

export function DoctorScreen({ route: { params } }: ScreenProps<'Doctor'>): ReactNode {
  const { t } = useTranslation();
  const doctor = useDoctor(params.doctorId);
  if (!doctor.data) return <PendingScreen title={t('consultations.doctorTitle')} query={doctor} />;
  return <DoctorProfile doctor={doctor.data} askWhen={params.askWhen} />;
}
