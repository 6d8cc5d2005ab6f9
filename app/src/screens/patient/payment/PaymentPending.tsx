import type { Order } from '@furasira/contract/routes/orders';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, EmptyState, Notice, Screen } from '../../../components';
import { bankCard, walletPhone } from '../../../components/art/orders';
import { formatFrancs, formatPhone } from '../../../i18n/format';
import { useOnline } from '../../../services/online';
import { usePaymentCheck } from '../../../services/orders';
import { showToast } from '../../../utils/toast';
import { CancelOrder } from '../orders/CancelOrder';
import { pendingAttempt, type Attempt } from '../orders/order-state';

interface Props {
  order: Order;
  attempt: Attempt;
  /** The attempt has its answer, which a dropped socket may not have brought. */
  onAnswered: () => void;
}

export function PaymentPending({
  order,
  attempt: { id, method, phone, pageUrl },
  onAnswered,
}: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const check = usePaymentCheck(order.id);
  const [asking, setAsking] = useState(false);

  const answered = check.data?.payments.some((payment) => payment.id === id && payment.status !== 'pending');
  const reportAnswer = useEffectEvent(onAnswered);
  useEffect(() => {
    if (answered) reportAnswer();
  }, [answered]);

  async function askNow(): Promise<void> {
    if (!online) return showToast(t('errors.offline'), 'bad');
    setAsking(true);
    const { data } = await check.refetch();
    setAsking(false);
    if (!data || pendingAttempt(data)) showToast(t('orders.stillPending'), 'moving');
  }

  // React Native's Linking leaves this screen open everywhere. In a browser, Expo's would replace it.
  function openBesideApp(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('common.cannotOpen'), 'bad'));
  }

  const amount = formatFrancs(order.totalXof);
  return (
    <Screen
      title={t('orders.payment')}
      spoken={t(`orders.spokenPending_${method}`, { amount })}
      dock={
        <>
          {pageUrl ? (
            <Button
              icon="open-outline"
              label={t('orders.openProvider')}
              onPress={() => openBesideApp(pageUrl)}
            />
          ) : null}
          <Button
            look={pageUrl ? 'soft' : 'primary'}
            icon="checkmark-circle"
            label={t('orders.iConfirmed')}
            busy={asking}
            onPress={() => void askNow()}
          />
        </>
      }
    >
      <EmptyState
        live
        art={method === 'card' ? bankCard : walletPhone}
        title={t(`orders.pending_${method}`)}
        text={t(`orders.pendingText_${method}`, {
          amount,
          phone: formatPhone(phone ?? '').replaceAll(' ', '\u00a0'),
        })}
      />
      <Notice tone="brand" icon="hourglass-outline" text={t('orders.pendingHint')} />
      <CancelOrder order={order} />
    </Screen>
  );
}
