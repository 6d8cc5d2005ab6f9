import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Headline, List, Screen, Switch } from '../../components';
import { ensurePlace } from '../../context/place';
import { useDeliveryOffers, useSetShift } from '../../services/deliveries';
import { OfferCard } from './OfferCard';

function Offers(): ReactNode {
  const { t } = useTranslation();
  const offers = useDeliveryOffers();
  return (
    <List
      query={offers}
      items={offers.data}
      empty={{ art: 'inbox', live: true, title: t('deliveries.noOffer'), text: t('deliveries.noOfferText') }}
      renderItem={(offer) => <OfferCard offer={offer} />}
    />
  );
}

/** What a courier with no job sees: their shift, and the parcels waiting. */
export function ShiftBoard({ onShift }: { onShift: boolean }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useSetShift();
  const [locating, whileLocating] = useTransition();
  const endShift = (): void => mutate({ body: { onShift: false } });

  async function startShift(): Promise<void> {
    const from = await ensurePlace();
    if (from) mutate({ body: { onShift: true, from } });
  }

  return (
    <Screen
      fill={onShift}
      title={t('tabs.deliveries')}
      spoken={t(onShift ? 'deliveries.spokenOffers' : 'deliveries.spokenOffShift')}
      pinned={
        onShift && (
          <Headline
            title={t('deliveries.onShift')}
            subtitle={t('deliveries.onShiftHint')}
            trailing={
              <Switch label={t('deliveries.onShift')} value disabled={isPending} onChange={endShift} />
            }
          />
        )
      }
    >
      {onShift ? (
        <Offers />
      ) : (
        <EmptyState
          art="tracking"
          title={t('deliveries.readyToRide')}
          text={t('deliveries.readyToRideText')}
          action={{
            label: t('deliveries.startShift'),
            icon: 'power',
            busy: locating || isPending,
            onPress: () => whileLocating(startShift),
          }}
        />
      )}
    </Screen>
  );
}
