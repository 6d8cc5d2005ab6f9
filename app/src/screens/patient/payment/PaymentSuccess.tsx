import type { Order } from '@furasira/contract/routes/orders';
import { CommonActions, useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Screen } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { formatFrancs, pharmacyName } from '../../../i18n/format';
import { Totals } from '../orders/Totals';

/** Going back from a paid order leads to the tabs, not through the quotes or the cart that made it. */
function useForgetCheckoutSteps(): void {
  const navigator = useNavigator();
  useFocusEffect(
    useCallback(() => {
      navigator.dispatch((state) => {
        const routes = state.routes.filter((_, index) => index === 0 || index === state.index);
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      });
    }, [navigator]),
  );
}

export function PaymentSuccess({ order, onContinue }: { order: Order; onContinue: () => void }): ReactNode {
  const { t } = useTranslation();
  useForgetCheckoutSteps();
  const next = t(`orders.paidText_${order.mode}`, { pharmacy: pharmacyName(order.pharmacy) });
  return (
    <Screen
      title={t('orders.payment')}
      spoken={`${t('orders.spokenPaid', { amount: formatFrancs(order.totalXof) })} ${next}`}
      dock={<Button icon="arrow-forward-circle" label={t('orders.follow')} onPress={onContinue} />}
    >
      <EmptyState art="success" title={t('orders.paidTitle')} text={next} />
      <Card>
        <Totals order={order} />
      </Card>
    </Screen>
  );
}
