import type { Address } from '@furasira/contract/routes/places';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { justSavedAddress } from '../../context/place';
import { useNavigator } from '../../hooks/navigation';
import { useAddresses, useDistrictName } from '../../services/places';
import { Button, Choice, ListRow, Pending, Sheet } from '../index';

interface Props {
  value: (Address & { district?: string }) | null | undefined;
  onChange: (address: Address) => void;
}

/** A row for a card. It shows where an order goes, and changes it to a saved address or a new one. */
export function AddressPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const addresses = useAddresses();
  const nearestDistrict = useDistrictName(value?.district ? undefined : value);
  const [open, setOpen] = useState(false);

  function choose({ lat, lng, landmark, phone }: Address): void {
    setOpen(false);
    onChange({ lat, lng, landmark, phone });
  }

  function addAddress(): void {
    setOpen(false);
    navigator.navigate('AddressEditor', {});
  }

  const onSaved = useEffectEvent(choose);
  useEffect(() => justSavedAddress.subscribe((address) => address && onSaved(address)), []);

  return (
    <>
      <ListRow
        icon="location"
        tone={value ? 'brand' : 'waiting'}
        title={value ? (value.district ?? nearestDistrict ?? t('places.address')) : t('places.whereTo')}
        subtitle={value?.landmark ?? t('places.addAddress')}
        onPress={addresses.data?.length === 0 ? addAddress : () => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('places.whereTo')}
        spoken={t('places.spokenPicker')}
      >
        {addresses.data?.map((address) => (
          <Choice
            key={address.id}
            icon="home"
            title={address.district}
            subtitle={address.landmark}
            selected={
              address.lat === value?.lat && address.lng === value.lng && address.landmark === value.landmark
            }
            onSelect={() => choose(address)}
          />
        )) ?? <Pending query={addresses} />}
        {addresses.hasNextPage && (
          <Button
            look="link"
            label={t('places.older')}
            busy={addresses.isFetching}
            onPress={() => void addresses.fetchNextPage()}
          />
        )}
        <Button look="soft" icon="add-circle" label={t('places.addAddress')} onPress={addAddress} />
      </Sheet>
    </>
  );
}
