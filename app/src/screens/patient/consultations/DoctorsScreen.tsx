import { SPECIALTIES_BY_ROLE } from '@furasira/contract/rules/slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Button, Chip, Hero, List, Screen, SearchBar, Strip } from '../../../components';
import { videoDoctorDrawing } from '../../../components/art/consultations';
import type { SlotRequest } from '../../../components/slots/BookingSheet';
import { SPECIALTY_ICONS } from '../../../components/slots/slot-icons';
import type { ScreenProps } from '../../../hooks/navigation';
import { useDebounced } from '../../../hooks/useDebounced';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format';
import { useDoctors, type DoctorSearch } from '../../../services/consultations';
import { useEarliestSlot } from '../../../services/slots';
import { VoiceSearch } from '../home/VoiceSearch';
import { ConsultationBooking } from './ConsultationBooking';
import { DoctorCard } from './DoctorCard';

function VideoOffer({ now, onPress }: { now: Date; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const slot = useEarliestSlot({ mode: 'video' }).data?.slot;
  if (slot === null) return null;
  return (
    <Hero
      overline={t('consultations.videoOverline')}
      title={t('consultations.videoTitle')}
      subtitle={t('consultations.videoEarliest', { when: slot ? formatDayAndTime(slot.startsAt, now) : '…' })}
      trailing={<ArtDisc picture={videoDoctorDrawing} size={72} />}
    >
      <Button icon="videocam" label={t('consultations.startVideo')} onPress={onPress} />
    </Hero>
  );
}

export function DoctorsScreen({ route: { params }, navigation }: ScreenProps<'Doctors'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [typed, setTyped] = useState(params?.query ?? '');
  const [specialty, setSpecialty] = useState<DoctorSearch['specialty']>();
  const [askingWhen, setAskingWhen] = useState(params?.askWhen ?? false);
  const [request, setRequest] = useState<SlotRequest>();
  const q = useDebounced(typed);
  const doctors = useDoctors({ q, specialty });

  // The list is sorted by next free slot, so its first doctor has the answer to "when?".
  if (askingWhen && doctors.data) {
    setAskingWhen(false);
    if (doctors.data[0]) setRequest({ practitionerId: doctors.data[0].id });
  }

  function search(text: string): void {
    setTyped(text);
    setSpecialty(undefined);
  }

  function openNamedDoctor(): void {
    const [named, namesake] = doctors.data?.filter(({ byName }) => byName) ?? [];
    if (named && !namesake) navigation.navigate('Doctor', { doctorId: named.id });
  }

  const browsing = (
    <>
      <VideoOffer now={now} onPress={() => setRequest({ mode: 'video' })} />
      <Strip>
        <Chip
          label={t('consultations.everySpecialty')}
          selected={!specialty}
          onPress={() => setSpecialty(undefined)}
        />
        {SPECIALTIES_BY_ROLE.doctor.map((choice) => (
          <Chip
            key={choice}
            icon={SPECIALTY_ICONS[choice]}
            label={t(`slots.${choice}`)}
            selected={choice === specialty}
            onPress={() => setSpecialty(choice)}
          />
        ))}
      </Strip>
    </>
  );

  return (
    <Screen
      fill
      title={t('consultations.doctorsTitle')}
      spoken={t('consultations.doctorsSpoken')}
      action={{
        icon: 'calendar-outline',
        label: t('consultations.mine'),
        onPress: () => navigation.navigate('Consultations'),
      }}
      pinned={
        <SearchBar
          label={t('consultations.search')}
          value={typed}
          onChange={search}
          onSubmit={openNamedDoctor}
          trailing={<VoiceSearch look="tint" />}
        />
      }
    >
      <List
        query={doctors}
        items={doctors.data}
        header={typed ? undefined : browsing}
        renderItem={(doctor) => (
          <DoctorCard
            doctor={doctor}
            now={now}
            onPress={() => navigation.navigate('Doctor', { doctorId: doctor.id })}
          />
        )}
        empty={{
          art: 'doctor',
          title: t('consultations.noDoctorTitle'),
          text: t('consultations.noDoctorText'),
          action: { icon: 'people', label: t('consultations.allDoctors'), onPress: () => search('') },
        }}
      />
      <ConsultationBooking request={request} onClose={() => setRequest(undefined)} />
    </Screen>
  );
}
