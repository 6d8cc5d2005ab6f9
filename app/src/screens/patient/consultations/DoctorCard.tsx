import type { Doctor } from '@furasira/contract/routes/consultations';
import { dayOf } from '@furasira/contract/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow, Pill, Row } from '../../../components';
import { doctorName } from '../../../components/slots/doctor-name';
import { MODE_ICONS } from '../../../components/slots/slot-icons';
import { formatDayAndTime } from '../../../i18n/format';

export function DoctorCard({
  doctor,
  now,
  onPress,
}: {
  doctor: Doctor;
  now: Date;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, specialty, place, modes, nextSlotAt } = doctor;
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} size={56} />}
        title={doctorName(name)}
        subtitle={t(`slots.${specialty}`)}
        detail={place}
        onPress={onPress}
      />
      <Row wrap gap="xs">
        {nextSlotAt ? (
          <Pill
            icon="time"
            tone={dayOf(nextSlotAt) === dayOf(now) ? 'good' : 'moving'}
            label={formatDayAndTime(nextSlotAt, now)}
          />
        ) : (
          <Pill icon="remove-circle" tone="neutral" label={t('consultations.fullyBooked')} />
        )}
        {modes.includes('video') && <Pill tone="brand" icon={MODE_ICONS.video} label={t('slots.video')} />}
      </Row>
    </Card>
  );
}
