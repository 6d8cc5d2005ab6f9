import type { Visit } from '@furasira/contract/routes/wellness';
import type { VisitStatus } from '@furasira/contract/rules/visits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow, Pill, Row, type PillProps } from '..';
import { useNavigator } from '../../hooks/navigation';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../i18n/format';
import { useAccount } from '../../services/account';

const STATUS_LOOKS: Record<VisitStatus, Omit<PillProps, 'label'>> = {
  requested: { tone: 'waiting', icon: 'hourglass' },
  confirmed: { tone: 'good', icon: 'checkmark-circle' },
  done: { tone: 'neutral', icon: 'checkmark-done' },
  cancelled: { tone: 'bad', icon: 'close-circle' },
};

export function VisitPills({ visit: { status, address } }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm">
      <Pill {...STATUS_LOOKS[status]} label={t(`wellness.${status}`)} />
      <Pill
        tone="brand"
        icon={address ? 'home' : 'business'}
        label={t(address ? 'wellness.atHome' : 'wellness.onSite')}
      />
    </Row>
  );
}

/** `name` is the other party's. */
export function VisitCard({
  visit,
  name,
  children,
}: {
  visit: Visit;
  name: string;
  children?: ReactNode;
}): ReactNode {
  const navigator = useNavigator();
  const details = useAccount().role === 'provider' ? 'ProviderVisit' : 'Visit';
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatDayAndTime(visit.startsAt, useNow())}
        onPress={() => navigator.navigate(details, { visitId: visit.id })}
      />
      <VisitPills visit={visit} />
      {children}
    </Card>
  );
}
