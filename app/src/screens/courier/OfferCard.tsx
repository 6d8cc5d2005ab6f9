import type { DeliveryOffer } from '@furasira/contract/routes/deliveries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Pill, Row, Text } from '../../components';
import { formatKm } from '../../i18n/format';
import { useJobStep } from '../../services/deliveries';

export function OfferCard({ offer }: { offer: DeliveryOffer }): ReactNode {
  const { id, number, priority, pharmacy, district, distanceKm } = offer;
  const { t } = useTranslation();
  const accept = useJobStep('accept');
  return (
    <Card attention={priority}>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="heading">{t('deliveries.parcel', { number })}</Text>
        {priority && <Pill tone="waiting" icon="flash" label={t('deliveries.priority')} />}
      </Row>
      <ListRow icon="medkit" tone="good" title={pharmacy.name} subtitle={pharmacy.district} />
      <ListRow
        icon="home"
        title={district}
        subtitle={t('deliveries.rideOf', { distance: formatKm(distanceKm) })}
      />
      <Button
        icon="bicycle"
        label={t('deliveries.accept')}
        busy={accept.isPending}
        onPress={() => accept.mutate({ params: { id } })}
      />
    </Card>
  );
}
