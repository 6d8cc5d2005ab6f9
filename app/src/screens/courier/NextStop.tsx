import type { DeliveryJob } from '@furasira/contract/routes/deliveries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Row } from '../../components';
import { formatPhone } from '../../i18n/format';
import { callPhone, openDirections } from '../../utils/links';

/** The pharmacy until the parcel is collected, then the door. */
export function NextStop({ job: { collected, pharmacy, address } }: { job: DeliveryJob }): ReactNode {
  const { t } = useTranslation();
  const { phone, ...position } = collected ? address : pharmacy;
  return (
    <Card>
      {collected ? (
        <ListRow icon="home" title={address.landmark} subtitle={formatPhone(address.phone)} />
      ) : (
        <ListRow icon="medkit" tone="good" title={pharmacy.name} subtitle={pharmacy.district} />
      )}
      <Row wrap gap="sm">
        <Button
          grow
          compact
          look="soft"
          icon="navigate"
          label={t('common.directions')}
          onPress={() => openDirections(position)}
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
    </Card>
  );
}
