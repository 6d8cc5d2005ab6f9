import type { Offer } from '@furasira/contract/routes/pharmacies';
import { medicineTitle } from '@furasira/contract/rules/medicines';
import { NEARBY_KM } from '@furasira/contract/rules/pharmacies';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, List, PendingScreen, Row, Screen, Text, type PillProps } from '../../../components';
import { spokenOffer } from '../../../components/medicines/describe-offer';
import { LockedNotice } from '../../../components/subscriptions/LockedNotice';
import { useCart } from '../../../context/cart';
import { choosePlace, ensurePlace, usePlace } from '../../../context/place';
import type { ScreenProps } from '../../../hooks/navigation';
import { usePreferences } from '../../../context/preferences';
import { useCartCheck } from '../../../services/cart';
import { useMedicine, useOffers } from '../../../services/catalogue';
import { AddToCart } from './AddToCart';
import { MedicineSummary } from './MedicineSummary';
import { OfferCard } from './OfferCard';

/** What the pharmacy of the cart's other products asks for this one. It may be far down the list of offers. */
function useOfferOfCartPharmacy(medicineId: string): Offer | undefined {
  const cart = useCart();
  const holdsOthers = cart?.lines.some(({ medicine }) => medicine.id !== medicineId);
  const { data } = useCartCheck(holdsOthers ? cart?.pharmacy.id : undefined, [medicineId], usePlace());
  const [line] = data?.lines ?? [];
  return holdsOthers && data && line?.state === 'available'
    ? { ...data, priceXof: line.priceXof }
    : undefined;
}

export function MedicineScreen({ navigation, route }: ScreenProps<'Medicine'>): ReactNode {
  const { t } = useTranslation();
  const { medicineId } = route.params;
  const place = usePlace();
  const [placeAsked, setPlaceAsked] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const query = useMedicine(medicineId, usePreferences().language);
  const nearby = useOffers(medicineId, place);
  const ofCart = useOfferOfCartPharmacy(medicineId);
  useEffect(() => void ensurePlace().then(() => setPlaceAsked(true)), []);

  const medicine = query.data;
  if (!medicine) return <PendingScreen title={t('catalogue.medicine')} query={query} />;

  const others = nearby.data?.filter(({ pharmacy }) => pharmacy.id !== ofCart?.pharmacy.id);
  const offers =
    others && [...(ofCart ? [ofCart] : []), ...others].map((offer) => ({ ...offer, id: offer.pharmacy.id }));
  const chosen = medicine.prescriptionOnly
    ? undefined
    : (offers?.find(({ id }) => id === (chosenId ?? ofCart?.pharmacy.id)) ??
      offers?.find(({ open }) => open) ??
      offers?.[0]);
  const noOffer = place
    ? { title: t('catalogue.noOffer'), text: t('catalogue.noOfferText', { km: NEARBY_KM }) }
    : { title: t('catalogue.noPlace'), text: t('catalogue.noPlaceText') };

  function pillOf(pharmacyId: string): PillProps | undefined {
    if (pharmacyId === ofCart?.pharmacy.id)
      return { tone: 'waiting', icon: 'basket', label: t('cart.yours') };
    if (pharmacyId !== nearby.data?.[0]?.pharmacy.id) return undefined;
    return { tone: 'moving', icon: 'pricetag', label: t('catalogue.cheapest') };
  }

  const nextStep = chosen
    ? t('catalogue.offerSpoken', { offer: spokenOffer(chosen) })
    : offers && noOffer.text;
  const spoken = medicine.prescriptionOnly ? t('catalogue.prescriptionSpoken') : nextStep;

  return (
    <Screen
      fill
      title={t('catalogue.medicine')}
      spoken={`${medicineTitle(medicine)}. ${spoken ?? ''}`}
      dock={
        medicine.prescriptionOnly ? (
          <Button
            icon="camera"
            label={t('catalogue.sendPrescription')}
            onPress={() => navigation.navigate('Capture')}
          />
        ) : (
          chosen && <AddToCart medicine={medicine} offer={chosen} />
        )
      }
    >
      <List
        query={nearby}
        items={placeAsked && !place ? [] : offers}
        header={
          <>
            <MedicineSummary medicine={medicine} />
            {place && (
              <Row wrap gap="sm" justify="space-between">
                <Text variant="overline" role="heading">
                  {t('catalogue.pharmacies')}
                </Text>
                <Chip icon="location" label={place.name} onPress={() => void choosePlace()} />
              </Row>
            )}
            {Boolean(offers?.length) && <LockedNotice perk="prices" />}
          </>
        }
        footer={offers?.length ? <LockedNotice perk="pharmacyNames" /> : undefined}
        empty={{
          ...noOffer,
          art: 'onDuty',
          action: {
            look: 'soft',
            icon: 'location',
            label: t('catalogue.choosePlace'),
            onPress: () => void choosePlace(),
          },
        }}
        renderItem={(offer) => (
          <OfferCard
            offer={offer}
            pill={pillOf(offer.id)}
            selected={offer === chosen}
            onSelect={chosen && (() => setChosenId(offer.id))}
          />
        )}
      />
    </Screen>
  );
}
