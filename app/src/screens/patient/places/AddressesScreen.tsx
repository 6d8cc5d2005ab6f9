import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, List, ListRow, Screen } from '../../../components';
import { house } from '../../../components/art/places';
import type { ScreenProps } from '../../../hooks/navigation';
import { formatPhone } from '../../../i18n/format';
import { useAddresses } from '../../../services/places';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>): ReactNode {
  const { t } = useTranslation();
  const addresses = useAddresses();
  return (
    <Screen
      fill
      title={t('places.addresses')}
      spoken={t('places.spokenAddresses')}
      dock={
        <Button
          icon="add-circle"
          label={t('places.addAddress')}
          onPress={() => navigation.navigate('AddressEditor', {})}
        />
      }
    >
      <List
        query={addresses}
        items={addresses.data}
        empty={{ art: house, title: t('places.noAddress'), text: t('places.noAddressText') }}
        renderItem={(address) => (
          <Card>
            <ListRow
              icon="home"
              title={address.district}
              subtitle={address.landmark}
              detail={formatPhone(address.phone)}
              onPress={() => navigation.navigate('AddressEditor', { address })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
