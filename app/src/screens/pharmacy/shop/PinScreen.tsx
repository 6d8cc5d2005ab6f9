import type { OwnPharmacy } from '@furasira/contract/routes/pharmacies';
import { distanceKm, type Point } from '@furasira/contract/rules/geo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, ListRow, PendingScreen, Screen } from '../../../components';
import { CityMap, useHasMap } from '../../../components/map/CityMap';
import { foldedMap } from '../../../components/art/places';
import { useNavigator } from '../../../hooks/navigation';
import { formatKm } from '../../../i18n/format';
import { useMovePin, useOwnPharmacy } from '../../../services/pharmacies';
import { colors, radii } from '../../../theme';
import { locate } from '../../../utils/locate';
import { showToast } from '../../../utils/toast';

function PinEditor({ pharmacy }: { pharmacy: OwnPharmacy }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const movePin = useMovePin();
  const [moved, setMoved] = useState<Point>();
  const [locating, setLocating] = useState(false);
  const { lat, lng } = moved ?? pharmacy;
  const hasMap = useHasMap({ lat, lng });
  const where = moved
    ? t('pharmacies.pinMoved', { distance: formatKm(distanceKm(pharmacy, moved)) })
    : pharmacy.district;

  async function moveHere(): Promise<void> {
    setLocating(true);
    const found = await locate();
    setLocating(false);
    if (typeof found === 'string') showToast(t(`pharmacies.locate_${found}`), 'bad');
    else setMoved(found);
  }

  function save(): void {
    movePin.mutate(
      { body: { position: { lat, lng } } },
      {
        onSuccess() {
          showToast(t('common.saved'));
          navigator.goBack();
        },
      },
    );
  }

  const here = { icon: 'locate', label: t('pharmacies.iAmHere'), onPress: () => void moveHere() } as const;
  return (
    <Screen
      title={t('pharmacies.pin')}
      action={moved && { ...here, disabled: locating }}
      dock={
        moved ? (
          <Button icon="checkmark-circle" label={t('common.save')} busy={movePin.isPending} onPress={save} />
        ) : (
          <Button {...here} busy={locating} />
        )
      }
    >
      {hasMap ? (
        <>
          <ListRow icon="location" tone="violet" title={where} subtitle={t('pharmacies.tapMap')} />
          <CityMap
            markers={[{ id: pharmacy.id, kind: 'pharmacy', label: pharmacy.name, selected: true, lat, lng }]}
            onPress={setMoved}
            style={styles.map}
          />
        </>
      ) : (
        <EmptyState art={foldedMap} title={where} text={t('pharmacies.standAtDoor')} />
      )}
    </Screen>
  );
}

export function PinScreen(): ReactNode {
  const { t } = useTranslation();
  const pharmacy = useOwnPharmacy();
  return pharmacy.data ? (
    <PinEditor pharmacy={pharmacy.data} />
  ) : (
    <PendingScreen title={t('pharmacies.pin')} query={pharmacy} />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 200, borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
});
