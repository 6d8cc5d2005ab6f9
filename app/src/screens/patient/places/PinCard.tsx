import { isTiled } from '@furasira/contract/rules/tiles';
import type { Point } from '@furasira/contract/rules/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, ListRow } from '../../../components';
import { CityMap, useHasMap } from '../../../components/map/CityMap';
import { askPlace } from '../../../context/place';
import { useDistrictName } from '../../../services/places';
import { radii, space } from '../../../theme';

/** Where a home is: a district, made exact by a tap on the map where there is one. */
export function PinCard({
  pin,
  onChange,
}: {
  pin: Point | undefined;
  onChange: (pin: Point) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const district = useDistrictName(pin);
  const onMap = useHasMap() && pin !== undefined && isTiled(pin);

  return (
    <Card style={styles.card}>
      {onMap && (
        <CityMap
          markers={[{ ...pin, id: 'home', kind: 'home', label: t('places.yourDoor') }]}
          onPress={onChange}
          style={[styles.map, { height: height * 0.28 }]}
        />
      )}
      <ListRow
        icon="location"
        title={district ?? t('places.chooseDistrict')}
        detail={onMap ? t('places.tapMap') : undefined}
        onPress={() => void askPlace().then((place) => place && onChange(place))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md }, map: { borderRadius: radii.control } });
