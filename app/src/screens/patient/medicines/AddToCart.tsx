import type { Medicine } from '@furasira/contract/routes/catalogue';
import type { Offer } from '@furasira/contract/routes/pharmacies';
import { LIMITS } from '@furasira/contract/rules/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Detail, Notice } from '../../../components';
import { describeOffer } from '../../../components/medicines/describe-offer';
import { addToCart, emptyCart, useCart } from '../../../context/cart';
import { usePerk } from '../../../context/upgrade';
import { useNavigator } from '../../../hooks/navigation';
import { useShortScreen } from '../../../hooks/useShortScreen';
import { formatFrancs, joinFacts, pharmacyName } from '../../../i18n/format';

export function AddToCart({ medicine, offer }: { medicine: Medicine; offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const short = useShortScreen();
  const cart = useCart();
  const multiLine = usePerk('multiLineCart');
  const [askingToMove, setAskingToMove] = useState(false);
  const holdsOthers = cart?.lines.some((line) => line.medicine.id !== medicine.id) ?? false;
  const mayReplace = holdsOthers && !multiLine.has;
  const samePharmacy = cart?.pharmacy.id === offer.pharmacy.id;

  function add(): void {
    setAskingToMove(false);
    addToCart(medicine, offer);
    navigator.navigate('Cart');
  }

  function replace(): void {
    emptyCart();
    add();
  }

  if (samePharmacy && cart.lines.some((line) => line.medicine.id === medicine.id)) {
    return <Button icon="basket" label={t('cart.open', { count: cart.lines.length })} onPress={add} />;
  }
  if (samePharmacy && cart.lines.length >= LIMITS.lines) {
    return <Notice text={t('cart.full', { limit: LIMITS.lines })} />;
  }

  return (
    <>
      {!(short && mayReplace) && (
        <Detail centered>{joinFacts(pharmacyName(offer.pharmacy), !short && describeOffer(offer))}</Detail>
      )}
      <Button
        icon="basket"
        label={
          offer.priceXof === undefined
            ? t('cart.add')
            : t('cart.addAt', { price: formatFrancs(offer.priceXof) })
        }
        onPress={holdsOthers ? () => multiLine.unlock(samePharmacy ? add : () => setAskingToMove(true)) : add}
      />
      {mayReplace && (
        <Button look="link" icon="swap-horizontal" label={t('cart.replace')} onPress={replace} />
      )}
      <ConfirmSheet
        open={askingToMove}
        onClose={() => setAskingToMove(false)}
        title={t('cart.moveTitle')}
        text={t('cart.moveText', { pharmacy: pharmacyName(offer.pharmacy) })}
        confirm={{ label: t('cart.move'), onPress: add }}
      />
    </>
  );
}
