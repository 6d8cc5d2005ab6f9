import type { DeliveryJob } from '@furasira/contract/routes/deliveries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Row } from '../../components';
import { formatPhone } from '../../i18n/format';
import { callPhone, openDirections } from '../../utils/links';

interface Props {
  stop: DeliveryJob['pharmacy' | 'address'];
  /** What to do on arriving. */
  children: ReactNode;
}

/** A pharmacy, or the customer's door. */
export function NextStop({ stop, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { phone } = stop;
  return (
    <Card>
      {'landmark' in stop ? (
        <ListRow icon="home" title={stop.landmark} subtitle={formatPhone(stop.phone)} />
      ) : (
        <ListRow icon="medkit" tone="good" title={stop.name} subtitle={stop.district} />
      )}
      <Row wrap gap="sm">
        <Button
          grow
          compact
          look="soft"
          icon="navigate"
          label={t('common.directions')}
          onPress={() => openDirections(stop)}
        />
        {phone ? (
          <Button
            grow
            compact
            look="outline"
            icon="call"
            label={t('common.call')}
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </Row>
      {children}
    </Card>
  );
}
