import type { Order } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Column,
  Divider,
  Icon,
  ListRow,
  Notice,
  Row,
  Steps,
  Text,
} from '../../../components';
import { HandoverCode } from '../../../components/orders/HandoverCode';
import { useNavigator } from '../../../hooks/navigation';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { formatFrancs, joinFacts, pharmacyName } from '../../../i18n/format';
import { colors } from '../../../theme';
import { callPhone } from '../../../utils/links';
import { AwaitedPill } from '../tracking/AwaitedPill';

/** Paid, preparing, ready, on the way, delivered. */
const PROGRESS = { steps: 5, reached: 4 };

interface Props {
  order: Order;
  headline: string;
  onShowDetails: () => void;
}

export function DeliveryPanel({ order, headline, onShowDetails }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const short = useShortScreen();
  const { name, phone } = order.courier ?? {};
  return (
    <>
      <Column style={styles.heading}>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="title" role="heading">
            {headline}
          </Text>
          {!short && <AwaitedPill party="courier" />}
        </Row>
        <Text variant="small">
          {joinFacts(pharmacyName(order.pharmacy), t('deliveries.number', { number: order.number }))}
        </Text>
      </Column>
      <Steps {...PROGRESS} />
      {order.handoverLocked && (
        <Notice tone="bad" text={t('orders.lockedHelp')}>
          <Button
            compact
            look="outline"
            icon="chatbox-ellipses"
            label={t('orders.complain')}
            onPress={() => navigator.navigate('NewComplaint', { orderId: order.id })}
          />
        </Notice>
      )}
      {order.handoverCode ? <HandoverCode code={order.handoverCode} /> : null}
      <ListRow
        leading={name ? <Avatar name={name} /> : undefined}
        title={name ?? t('deliveries.yourCourier')}
        detail={name ? t('deliveries.yourCourier') : undefined}
        trailing={
          phone ? (
            <Button
              compact
              look="soft"
              icon="call"
              label={t('common.call')}
              onPress={() => callPhone(phone)}
            />
          ) : null
        }
      />
      <Column gap="none">
        <Divider />
        <ListRow
          leading={<Icon name="receipt-outline" color={colors.blue} />}
          title={joinFacts(
            t('orders.medicines', { count: order.lines.length }),
            t('deliveries.paid', { total: formatFrancs(order.totalXof) }),
          )}
          onPress={onShowDetails}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2 } });
