import { linesTotal } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Button, EmptyState, Hero, Notice, Screen } from '../../../components';
import { basket } from '../../../components/art/cart';
import { describeOffer } from '../../../components/medicines/describe-offer';
import { useCart, type Cart } from '../../../context/cart';
import { usePlace } from '../../../context/place';
import { useNavigator, type Navigator } from '../../../hooks/navigation';
import { formatFrancs, formatKm, pharmacyName } from '../../../i18n/format';
import { useCartCheck } from '../../../services/cart';
import { CartDock } from './CartDock';
import { CartLineCard, type PricedLine } from './CartLineCard';
import { CartOptions } from './CartOptions';

/** Undefined for a tier that sees no prices. */
function totalOf(lines: PricedLine[]): number | undefined {
  const priced = lines.flatMap(({ qty, priceXof }) => (priceXof === undefined ? [] : [{ qty, priceXof }]));
  return priced.length > 0 ? linesTotal(priced) : undefined;
}

/** Otherwise each product added would leave three more screens to go back through. */
function searchAfresh(navigator: Navigator): void {
  navigator.popToTop();
  navigator.navigate('MedicineSearch');
}

function FilledCart({ cart }: { cart: Cart }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const medicineIds = cart.lines.map(({ medicine }) => medicine.id);
  const { data: checked, refetch } = useCartCheck(cart.pharmacy.id, medicineIds, usePlace());
  const lines = cart.lines.map((line, index): PricedLine => ({
    ...line,
    ...(checked?.lines[index] ?? { state: 'available', priceXof: line.addedAtXof }),
  }));
  const totalXof = totalOf(lines);
  const contents = t('catalogue.products', { count: lines.length });

  return (
    <Screen
      title={t('cart.title')}
      spoken={
        lines.every(({ state }) => state === 'available')
          ? t('cart.spoken', { contents: totalXof ? `${contents}, ${formatFrancs(totalXof)}` : contents })
          : t('cart.blocked')
      }
      onRefresh={refetch}
      dock={<CartDock cart={cart} lines={lines} totalXof={totalXof} />}
    >
      <Hero
        leading={<ArtDisc picture={basket} size={56} />}
        overline={contents}
        title={pharmacyName((checked ?? cart).pharmacy)}
        subtitle={checked ? describeOffer(checked) : formatKm(cart.pharmacy.distanceKm)}
      />
      {checked?.open === false && <Notice icon="moon" text={t('cart.closed')} />}
      {lines.map((line) => (
        <CartLineCard key={line.medicine.id} line={line} bulk={cart.bulk} />
      ))}
      <Button
        look="link"
        icon="add-circle-outline"
        label={t('catalogue.addLine')}
        onPress={() => searchAfresh(navigator)}
      />
      <CartOptions cart={cart} />
    </Screen>
  );
}

export function CartScreen(): ReactNode {
  const navigator = useNavigator();
  const { t } = useTranslation();
  const cart = useCart();
  if (cart) return <FilledCart cart={cart} />;
  return (
    <Screen title={t('cart.title')} spoken={`${t('cart.empty')}. ${t('cart.emptyText')}`}>
      <EmptyState
        art={basket}
        title={t('cart.empty')}
        text={t('cart.emptyText')}
        action={{ icon: 'search', label: t('cart.find'), onPress: () => searchAfresh(navigator) }}
      />
    </Screen>
  );
}
