import type { Order } from '@furasira/contract/routes/orders';
import { distanceKm, type Point } from '@furasira/contract/rules/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components';
import { CityMap, useHasMap, type MapMarker } from '../../../components/map/CityMap';
import { MarkerBadge } from '../../../components/map/MarkerBadge';
import { colors, radii, space } from '../../../theme';
import type { Viewport } from '../../../utils/map-frame';

interface Props {
  order: Order;
  courier: Point | undefined;
  covered: Viewport['covered'];
}

/** Where there is no map: the courier on a straight road from the pharmacy to the door. */
function Road({ order: { pharmacy, address }, courier, covered }: Props): ReactNode {
  const known = courier &&
    pharmacy.position &&
    address && { behind: distanceKm(pharmacy.position, courier), ahead: distanceKm(courier, address) };
  const ridden = known ? known.behind / (known.behind + known.ahead || 1) : 0;
  return (
    <Row
      aria-hidden
      gap="none"
      style={[styles.road, { paddingTop: covered.top, paddingBottom: covered.bottom }]}
    >
      <MarkerBadge kind="pharmacy" />
      <View style={[styles.stretch, styles.ridden, { flexGrow: ridden }]} />
      <MarkerBadge kind="courier" />
      <View style={[styles.stretch, { flexGrow: 1 - ridden }]} />
      <MarkerBadge kind="home" />
    </Row>
  );
}

export function DeliveryMap(props: Props): ReactNode {
  const { order, courier, covered } = props;
  const { t } = useTranslation();
  const places = [
    ['pharmacy', order.pharmacy.position, order.pharmacy.name ?? ''],
    ['home', order.address, t('places.yourDoor')],
    ['courier', courier, t('deliveries.yourCourier')],
  ] as const;
  const markers = places.flatMap(([kind, point, label]): MapMarker[] =>
    point ? [{ ...point, id: kind, kind, label }] : [],
  );
  return useHasMap(...markers) ? (
    <CityMap markers={markers} covered={covered} style={styles.map} />
  ) : (
    <Road {...props} />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  road: { flex: 1, paddingHorizontal: space.md, backgroundColor: colors.paleAqua },
  stretch: { height: 6, borderRadius: radii.round, backgroundColor: colors.white },
  ridden: { backgroundColor: colors.blue },
});
