import type { Order } from '@furasira/contract/routes/orders';
import { distanceKm } from '@furasira/contract/rules/geo';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Speaker } from '../../../components';
import { OfflineRibbon } from '../../../components/OfflineRibbon';
import { useNavigator } from '../../../hooks/navigation';
import { useAnnouncement } from '../../../hooks/useSpeak';
import { formatKm, spellOut } from '../../../i18n/format';
import { useOnline } from '../../../services/online';
import { colors, radii, shadows, sizes, space } from '../../../theme';
import { DeliveryMap } from './DeliveryMap';
import { DeliveryPanel } from './DeliveryPanel';
import { Freshness } from './Freshness';
import { useCourierPosition } from './useCourierPosition';

const ARRIVING_KM = 0.2;

/** An order on its way: the courier on the map, and the code to give at the door. */
export function LiveDelivery({
  order,
  onShowDetails,
}: {
  order: Order;
  onShowDetails: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const focused = useIsFocused();
  const courier = useCourierPosition(order.id);

  const leftKm = courier && order.address ? distanceKm(courier, order.address) : undefined;
  const arriving = leftKm !== undefined && leftKm < ARRIVING_KM;
  const onTheWay = leftKm
    ? t('deliveries.onTheWayAt', { distance: formatKm(leftKm) })
    : t('deliveries.onTheWay');
  const spokenCode = t('deliveries.spokenCode', { code: spellOut(order.handoverCode ?? '') });
  // Without the distance, which would have picture mode speak again every ten seconds.
  const spoken = `${t(arriving ? 'deliveries.spokenArriving' : 'deliveries.spokenOnTheWay')} ${spokenCode}`;
  useAnnouncement(spoken);

  const controlsTop = insets.top + space.md;
  return (
    <View style={styles.screen}>
      {focused && <StatusBar style="dark" />}
      <View style={styles.map}>
        <DeliveryMap
          order={order}
          courier={courier}
          covered={{ top: controlsTop + sizes.touch / 2, bottom: radii.header }}
        />
      </View>
      <Row gap="sm" style={[styles.controls, { top: controlsTop }]}>
        <View style={styles.back}>
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigator.goBack()} />
        </View>
        <Freshness seenAt={courier?.at} />
        <Speaker text={spoken} />
      </Row>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.sm }]}
      >
        {!online && <OfflineRibbon />}
        <DeliveryPanel
          order={order}
          headline={arriving ? t('deliveries.arriving') : onTheWay}
          onShowDetails={onShowDetails}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  map: { flex: 1, minHeight: '46%' },
  controls: { position: 'absolute', left: space.gutter, right: space.gutter, pointerEvents: 'box-none' },
  back: { marginRight: 'auto' },
  panel: {
    flexGrow: 0,
    marginTop: -radii.header,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xl },
});
