import type { Perk } from '@furasira/contract/rules/tiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Button, Detail, DoubleTapGuard, FieldError } from '../../../components';
import { useActivePatient } from '../../../context/active-patient';
import { emptyCart, type Cart } from '../../../context/cart';
import { usePlace } from '../../../context/place';
import { usePerk } from '../../../context/upgrade';
import { useNavigator } from '../../../hooks/navigation';
import { useOrderCart } from '../../../services/cart';
import { useOnline } from '../../../services/online';
import type { PricedLine } from './CartLineCard';

interface Props {
  cart: Cart;
  lines: PricedLine[];
  totalXof: number | undefined;
}

/** The dearest perk that a cart relies on. The subscription may have ended since it was filled. */
function perkNeeded({ bulk, scheduledFor, lines }: Cart): Perk | undefined {
  if (bulk) return 'bulkOrders';
  if (scheduledFor) return 'scheduledDelivery';
  return lines.length > 1 ? 'multiLineCart' : undefined;
}

export function CartDock({ cart, lines, totalXof }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const online = useOnline();
  const place = usePlace();
  const { profileId } = useActivePatient();
  const ordering = useOrderCart();
  const perk = perkNeeded(cart);
  const { unlock } = usePerk(perk ?? 'multiLineCart');
  const blocked = lines.some(({ state }) => state !== 'available');

  function order(): void {
    const { pharmacy, mode, bulk, scheduledFor } = cart;
    const body = {
      pharmacyId: pharmacy.id,
      profileId,
      mode,
      bulk,
      scheduledFor,
      point: place,
      lines: lines.map(({ medicine, qty, priceXof }) => ({ medicineId: medicine.id, qty, priceXof })),
    };
    ordering.mutate(
      { body },
      {
        onSuccess({ id }) {
          navigator.popToTop();
          navigator.navigate('Payment', { orderId: id });
          emptyCart();
        },
      },
    );
  }

  return (
    <>
      {totalXof === undefined ? (
        <Detail centered>{t('cart.priceNext')}</Detail>
      ) : (
        <AmountRow
          total
          label={t(cart.mode === 'delivery' ? 'cart.beforeDelivery' : 'common.total')}
          amount={totalXof}
        />
      )}
      <FieldError error={online ? blocked && t('cart.blocked') : t('cart.offline')} />
      <DoubleTapGuard>
        <Button
          icon="bag-check"
          label={t('cart.order')}
          busy={ordering.isPending}
          disabled={!online || blocked}
          onPress={perk ? () => unlock(order) : order}
        />
      </DoubleTapGuard>
    </>
  );
}
