import type { Consultation } from '@furasira/contract/routes/consultations';
import { dayOf } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, DayStrip, List, RowsCard, Screen, SectionLabel, Text, Toggle } from '../../components';
import { ConsultationCard } from '../../components/consultations/ConsultationCard';
import { useNavigator } from '../../hooks/navigation';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatTime } from '../../i18n/format';
import { useAgenda, useAgendaDays } from '../../services/consultations';
import { usePractice, useUpdatePractice } from '../../services/slots';

function OnCallSwitch(): ReactNode {
  const { t } = useTranslation();
  const practice = usePractice().data;
  const update = useUpdatePractice();
  const onCall = practice?.onCall ?? false;
  return (
    <RowsCard>
      <Toggle
        icon="pulse"
        tone={onCall ? 'good' : 'neutral'}
        title={t('consultations.onCall')}
        subtitle={practice && t(onCall ? 'consultations.onCallYes' : 'consultations.onCallNo')}
        value={onCall}
        disabled={!practice || update.isPending}
        onChange={(value) => update.mutate({ body: { onCall: value } })}
      />
    </RowsCard>
  );
}

const isWaiting = ({ status }: Consultation): boolean => status === 'waiting';

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const [chosenDay, setChosenDay] = useState<string>();
  const day = chosenDay ?? dayOf(now);
  const days = [...new Set([dayOf(now), day, ...(useAgendaDays().data?.days ?? [])])].sort();
  const agenda = useAgenda(day);
  const waiting = agenda.data?.filter(isWaiting).length;

  return (
    <Screen fill title={t('consultations.agendaTitle')} pinned={<OnCallSwitch />}>
      <List
        query={agenda}
        items={agenda.data}
        header={
          <>
            {days.length > 1 && <DayStrip days={days} value={day} onChange={setChosenDay} />}
            <SectionLabel
              text={waiting ? t('consultations.waitingCount', { count: waiting }) : formatDay(day, now)}
            />
          </>
        }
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
        empty={{
          art: 'calendar',
          title: t('consultations.noneTitle'),
          text: t('consultations.emptyAgendaText'),
          action: {
            icon: 'time',
            label: t('consultations.seeSlots'),
            onPress: () => navigator.navigate('Tabs', { screen: 'SlotEditor' }),
          },
        }}
      />
    </Screen>
  );
}
