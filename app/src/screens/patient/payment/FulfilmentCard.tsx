import type { Fulfilment, Order } from '@furasira/contract/routes/orders';
import { isDue, ORDER_MODES, type OrderMode } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, ListRow, Notice, Row, Text, Touchable, WithSpeaker } from '../../../components';
import { OrderTags } from '../../../components/orders/OrderTags';
import { MODE_ICONS } from '../../../components/orders/step-looks';
import { AddressPicker } from '../../../components/places/AddressPicker';
import { usePictureMode } from '../../../context/preferences';
import { useNow } from '../../../hooks/useNow';
import { formatKm, pharmacyName } from '../../../i18n/format';
import { useCouriersOnShift } from '../../../services/deliveries';
import { colors, radii, space } from '../../../theme';

function ModeOption({
  mode,
  selected,
  onPress,
}: {
  mode: OrderMode;
  selected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const large = usePictureMode();
  const label = t(`orders.mode_${mode}`);
  const ink = selected ? colors.white : colors.deepBlue;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={[styles.option, !large && styles.inline, selected && styles.selected]}
    >
      <Icon name={MODE_ICONS[mode]} size={large ? 36 : 20} color={ink} />
      <Text variant={large ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function FulfilmentCard({
  order,
  onChange,
}: {
  order: Order;
  onChange: (change: Fulfilment) => void;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const delivered = order.mode === 'delivery';
  const noCourier = useCouriersOnShift() === 0 && delivered && isDue(order.scheduledFor, now);

  return (
    <Card>
      <WithSpeaker label={t('orders.howToGet')} spoken={t('orders.spokenModes')}>
        <Row gap="sm" align="stretch" role="radiogroup" aria-label={t('orders.howToGet')}>
          {ORDER_MODES.map((mode) => (
            <ModeOption
              key={mode}
              mode={mode}
              selected={mode === order.mode}
              onPress={() => onChange({ mode })}
            />
          ))}
        </Row>
      </WithSpeaker>
      {delivered ? (
        <AddressPicker
          value={order.address}
          onChange={(address) => onChange({ mode: 'delivery', address })}
        />
      ) : (
        <ListRow
          icon="medkit"
          tone="good"
          title={pharmacyName(order.pharmacy)}
          subtitle={t('orders.pickupAway', { distance: formatKm(order.pharmacy.distanceKm) })}
        />
      )}
      <OrderTags order={order} />
      {noCourier && (
        <WithSpeaker label={t('orders.courier')} spoken={t('orders.noCourier')}>
          <Notice text={t('orders.noCourier')} />
        </WithSpeaker>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.softAqua,
    backgroundColor: colors.tint,
  },
  inline: { flexDirection: 'row', gap: 6 },
  selected: { borderColor: colors.blue, backgroundColor: colors.blue },
  label: { flexShrink: 1 },
});
