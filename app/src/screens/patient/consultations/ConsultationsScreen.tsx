import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, List, Screen } from '../../../components';
import { ConsultationCard } from '../../../components/consultations/ConsultationCard';
import { doctorName } from '../../../components/slots/doctor-name';
import type { ScreenProps } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format';
import { useConsultations } from '../../../services/consultations';

export function ConsultationsScreen({ navigation }: ScreenProps<'Consultations'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const consultations = useConsultations();

  return (
    <Screen
      fill
      title={t('consultations.mine')}
      spoken={t(consultations.data?.length === 0 ? 'consultations.noneTitle' : 'consultations.mineSpoken')}
    >
      <List
        query={consultations}
        items={consultations.data}
        renderItem={(consultation) => (
          <ConsultationCard
            consultation={consultation}
            leading={<Avatar name={consultation.doctor.name} />}
            title={doctorName(consultation.doctor.name)}
            subtitle={formatDayAndTime(consultation.startsAt, now)}
            detail={t('family.for', { name: consultation.patient.name })}
            onPress={() => navigation.navigate('Consultation', { consultationId: consultation.id })}
          />
        )}
        empty={{
          art: 'calendar',
          title: t('consultations.noneTitle'),
          text: t('consultations.noneText'),
          action: {
            icon: 'search',
            label: t('consultations.findDoctor'),
            onPress: () => navigation.popTo('Doctors'),
          },
        }}
      />
    </Screen>
  );
}
