import type { Order } from '@furasira/contract/routes/orders';
import type { Point } from '@furasira/contract/rules/geo';
import { isClosed } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ListRow } from '../../../components';
import { CityMap, useHasMap } from '../../../components/map/CityMap';
import { ContactRow } from '../../../components/orders/ContactRow';
import { CourierRow } from '../../../components/orders/CourierRow';
import { OrderTags } from '../../../components/orders/OrderTags';
import { formatKm, joinFacts, pharmacyName } from '../../../i18n/format';
import { radii } from '../../../theme';
import { openDirections } from '../../../utils/links';

function WayToPharmacy({ name, position }: { name: string; position: Point }): ReactNode {
  const { t } = useTranslation();
  const hasMap = useHasMap(position);
  return (
    <>
      {hasMap && (
        <CityMap
          markers={[{ ...position, id: 'pharmacy', kind: 'pharmacy', label: name }]}
          style={styles.map}
        />
      )}
      <Button
        look="soft"
        icon="navigate"
        label={t('common.directions')}
        onPress={() => openDirections(position)}
      />
    </>
  );
}

/** The pharmacy, with the way there for a pick-up, or the address and courier for a delivery. */
export function OrderPlaces({ order }: { order: Order }): ReactNode {
  const { pharmacy, address, courier } = order;
  const name = pharmacyName(pharmacy);
  return (
    <Card>
      <ContactRow
        icon="medkit"
        tone="good"
        title={name}
        subtitle={joinFacts(pharmacy.district, formatKm(pharmacy.distanceKm))}
        phone={pharmacy.phone}
      />
      {order.pickupCode && pharmacy.position && <WayToPharmacy name={name} position={pharmacy.position} />}
      {courier && !isClosed(order.status) && <CourierRow {...courier} />}
      {order.mode === 'delivery' && address && (
        <ListRow icon="location" title={address.district} subtitle={address.landmark} />
      )}
      <OrderTags order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 160, borderRadius: radii.control } });
