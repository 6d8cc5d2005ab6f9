import type { Consultation } from '@furasira/contract/routes/consultations';
import type { ConsultationStatus } from '@furasira/contract/rules/consultations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../i18n/format';
import { Card, Detail, ListRow, Pill, Row, type PillProps } from '../index';
import type { RowContent } from '../ListRow';
import { MODE_ICONS } from '../slots/slot-icons';

const LOOKS: Record<ConsultationStatus | 'missed', Omit<PillProps, 'label'>> = {
  booked: { tone: 'moving', icon: 'calendar' },
  waiting: { tone: 'waiting', icon: 'hourglass' },
  live: { tone: 'good', icon: 'radio-button-on' },
  done: { tone: 'neutral', icon: 'checkmark-circle' },
  cancelled: { tone: 'bad', icon: 'close-circle' },
  missed: { tone: 'bad', icon: 'alarm' },
};

export function ConsultationPills({
  consultation: { status, statusAt, cancellation, mode },
}: {
  consultation: Consultation;
}): ReactNode {
  const { t } = useTranslation();
  const duration = formatDuration(useNow().getTime() - new Date(statusAt).getTime());
  const state = cancellation === 'missed' ? cancellation : status;
  return (
    <Row wrap gap="sm">
      <Pill {...LOOKS[state]} label={t(`consultations.status_${state}`, { duration })} />
      <Pill tone="brand" icon={MODE_ICONS[mode]} label={t(`slots.${mode}`)} />
    </Row>
  );
}

/** A consultation in a list, under the name of whoever is on the other side. */
export function ConsultationCard({
  consultation,
  ...row
}: RowContent & { consultation: Consultation; trailing?: ReactNode; onPress: () => void }): ReactNode {
  return (
    <Card attention={consultation.status === 'waiting'}>
      <ListRow {...row} />
      {consultation.reason ? <Detail numberOfLines={2}>{consultation.reason}</Detail> : null}
      <ConsultationPills consultation={consultation} />
    </Card>
  );
}
