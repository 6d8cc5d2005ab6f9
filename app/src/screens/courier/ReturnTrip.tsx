import type { ParcelToReturn } from '@furasira/contract/routes/deliveries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Headline, Screen } from '../../components';
import { useJobStep } from '../../services/deliveries';
import { NextStop } from './NextStop';
import { StopsMap } from './StopsMap';

/** The ride back with a parcel that was not handed over. */
export function ReturnTrip({ parcel: { id, number, pharmacy } }: { parcel: ParcelToReturn }): ReactNode {
  const { t } = useTranslation();
  const dropOff = useJobStep('drop-off');
  const instruction = t('deliveries.goBackText', { pharmacy: pharmacy.name });

  return (
    <Screen
      title={t('deliveries.parcel', { number })}
      spoken={`${t('deliveries.goBack')}. ${instruction}`}
      pinned={<Headline title={t('deliveries.goBack')} subtitle={instruction} />}
    >
      <NextStop stop={pharmacy}>
        <Button
          icon="bag-check"
          label={t('deliveries.backAtPharmacy')}
          busy={dropOff.isPending}
          onPress={() => dropOff.mutate({ params: { id } })}
        />
      </NextStop>
      <StopsMap
        markers={[{ ...pharmacy, id: 'pharmacy', kind: 'pharmacy', label: pharmacy.name, selected: true }]}
      />
    </Screen>
  );
}
