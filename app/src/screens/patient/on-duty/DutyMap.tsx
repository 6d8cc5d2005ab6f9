import type { PharmacyOnDuty } from '@furasira/contract/routes/pharmacies';
import type { Point } from '@furasira/contract/rules/geo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Sheet } from '../../../components';
import { CityMap, useHasMap, type MapMarker } from '../../../components/map/CityMap';
import { pharmacyName } from '../../../i18n/format';
import { colors, radii } from '../../../theme';
import { dutyState } from './duty-state';
import { DutyDetails } from './DutyDetails';

/** More would zoom the map out until the nearest overlap. */
const MOST_PINS = 6;

interface Props {
  pharmacies: PharmacyOnDuty[];
  you: Point;
  now: Date;
}

export function DutyMap({ pharmacies, you, now }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [tapped, setTapped] = useState<PharmacyOnDuty>();
  const [open, setOpen] = useState(false);

  const pins = pharmacies.slice(0, MOST_PINS).flatMap((pharmacy): MapMarker[] => {
    const { id, position } = pharmacy;
    function onPress(): void {
      setTapped(pharmacy);
      setOpen(true);
    }
    const selected = open && id === tapped?.id;
    return position
      ? [{ ...position, id, kind: 'pharmacy', label: pharmacyName(pharmacy), selected, onPress }]
      : [];
  });
  if (!useHasMap(...pins) || pins.length === 0) return null;

  return (
    <>
      <CityMap
        markers={[{ ...you, id: 'you', kind: 'you', label: t('places.myPosition') }, ...pins]}
        style={[styles.map, { height: height * 0.3 }]}
      />
      {tapped && (
        <Sheet
          open={open}
          onClose={() => setOpen(false)}
          title={t(`pharmacies.duty_${dutyState(tapped, now)}`)}
          spoken={`${pharmacyName(tapped)}. ${t('pharmacies.spokenCall')}`}
        >
          <DutyDetails pharmacy={tapped} now={now} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
});
