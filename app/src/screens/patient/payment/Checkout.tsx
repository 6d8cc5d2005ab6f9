import type { Order } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArtDisc,
  Button,
  Card,
  ConfirmSheet,
  Divider,
  DoubleTapGuard,
  Notice,
  Row,
  Screen,
  SectionLabel,
  Text,
} from '../../../components';
import { banknotes } from '../../../components/art/orders';
import { OrderLines } from '../../../components/orders/OrderLines';
import { FlowSteps } from '../../../components/prescriptions/FlowSteps';
import { useNavigator } from '../../../hooks/navigation';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { formatFrancs, joinFacts, pharmacyName } from '../../../i18n/format';
import { useCapabilities } from '../../../services/auth';
import { useChangeFulfilment } from '../../../services/orders';
import { CancelOrder } from '../orders/CancelOrder';
import { Totals } from '../orders/Totals';
import { FulfilmentCard } from './FulfilmentCard';
import { MethodChoices } from './MethodChoices';
import { useCheckout } from './useCheckout';

export function Checkout({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const short = useShortScreen();
  const methods = useCapabilities().data?.paymentMethods ?? ['mobile_money'];
  const change = useChangeFulfilment();
  const { payer, busy, question, dismissQuestion, start, confirm } = useCheckout(order, methods);

  const unavailable = methods.length === 0;
  const failed = order.payments.length > 0 && !busy;
  const warning = unavailable ? t('errors.payment_unavailable') : failed && t('orders.paymentFailed');
  const addressNeeded = order.mode === 'delivery' && !order.address;
  const amount = formatFrancs((question ?? order).totalXof);

  return (
    <Screen
      title={t('orders.payment')}
      spoken={
        warning ||
        t(addressNeeded ? 'orders.spokenAddress' : `orders.spokenPay_${order.mode}`, {
          amount: formatFrancs(order.totalXof),
        })
      }
      pinned={warning ? <Notice tone="bad" text={warning} /> : order.requestId && <FlowSteps step="pay" />}
      dock={
        <>
          {!short && <Totals order={order} />}
          <DoubleTapGuard>
            {addressNeeded ? (
              <Button
                icon="location"
                label={t('orders.giveAddress')}
                busy={change.isPending}
                onPress={() => navigator.navigate('AddressEditor', {})}
              />
            ) : (
              <Button
                icon={failed ? 'refresh' : 'wallet'}
                label={failed ? joinFacts(t('common.retry'), short && amount) : t('orders.pay', { amount })}
                spoken={t('orders.pay', { amount })}
                busy={busy || change.isPending}
                disabled={unavailable}
                onPress={start}
              />
            )}
          </DoubleTapGuard>
        </>
      }
    >
      <FulfilmentCard order={order} onChange={(body) => change.mutate({ params: { id: order.id }, body })} />
      {!unavailable && <MethodChoices methods={methods} payer={payer} />}

      <SectionLabel text={t('orders.yourOrder')} />
      <Card>
        <Text variant="small">
          {joinFacts(
            pharmacyName(order.pharmacy),
            order.patientName && t('orders.forName', { name: order.patientName }),
          )}
        </Text>
        <OrderLines lines={order.lines} />
        {short && (
          <>
            <Divider />
            <Totals order={order} />
          </>
        )}
      </Card>
      <CancelOrder order={order} />

      <ConfirmSheet
        open={question !== undefined}
        onClose={dismissQuestion}
        title={t(question?.changed ? 'orders.totalChanged' : 'orders.payQuestion')}
        text={t('orders.payConfirm', { amount })}
        confirm={{ label: t('orders.payYes'), onPress: confirm }}
      >
        <Row justify="center">
          <ArtDisc picture={banknotes} size={72} />
          <Text variant="display">{amount}</Text>
        </Row>
      </ConfirmSheet>
    </Screen>
  );
}
