import type { Consultation } from '@furasira/contract/routes/consultations';
import { dayOf } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, DayStrip, Headline, List, Screen, Text } from '../../components';
import { ConsultationCard } from '../../components/consultations/ConsultationCard';
import { useNavigator } from '../../hooks/navigation';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatTime } from '../../i18n/format';
import { useAgenda, useAgendaDays } from '../../services/consultations';
import { useEmptyDiary } from '../shared/slots/empty-diary';
import { OnCallSwitch } from './OnCallSwitch';

function DaySummary({ day, agenda }: { day: string; agenda: Consultation[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const waiting = agenda?.filter(({ status }) => status === 'waiting').length;
  const next = agenda?.find(({ status }) => status === 'booked');
  const ahead = next
    ? t('consultations.nextAt', { time: formatTime(next.startsAt) })
    : t('consultations.nobodyWaiting');
  return (
    <Headline
      title={formatDay(day, useNow())}
      subtitle={agenda && (waiting ? t('consultations.waitingCount', { count: waiting }) : ahead)}
      trailing={<OnCallSwitch />}
    />
  );
}

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const [chosenDay, setChosenDay] = useState<string>();
  const day = chosenDay ?? dayOf(now);
  const days = [...new Set([dayOf(now), day, ...(useAgendaDays().data?.days ?? [])])].sort();
  const agenda = useAgenda(day);
  const empty = useEmptyDiary(t('consultations.noneTitle'), t('consultations.emptyAgendaText'));

  return (
    <Screen
      fill
      title={t('consultations.agendaTitle')}
      pinned={<DaySummary day={day} agenda={agenda.data} />}
    >
      <List
        query={agenda}
        items={agenda.data}
        header={days.length > 1 ? <DayStrip days={days} value={day} onChange={setChosenDay} /> : undefined}
        renderItem={(consultation) => (
          <ConsultationCard
            consultation={consultation}
            leading={<Avatar name={consultation.patient.name} />}
            title={consultation.patient.name}
            subtitle={t('common.years', { count: consultation.patient.age })}
            trailing={<Text variant="heading">{formatTime(consultation.startsAt)}</Text>}
            onPress={() => navigator.navigate('DoctorConsultation', { consultationId: consultation.id })}
          />
        )}
        empty={empty}
      />
    </Screen>
  );
}
