import { isTiled } from '@furasira/contract/rules/tiles';
import type { Point } from '@furasira/contract/rules/geo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../device';
import type { Maps } from '../../device/maps';
import { mapColors, space } from '../../theme';
import { frameAround, isInFrame, type MapFrame, type Viewport } from '../../utils/map-frame';
import { foldedMap } from '../art/places';
import { Art, Column, Text } from '../index';
import { badgeSize, MarkerBadge, type MarkerKind } from './MarkerBadge';

export interface MapMarker extends Point {
  id: string;
  kind: MarkerKind;
  /** What a screen reader says. */
  label: string;
  selected?: boolean;
  onPress?: () => void;
}

interface Props {
  markers: readonly MapMarker[];
  /** A tap on the map itself, to drop a pin. */
  onPress?: (point: Point) => void;
  covered?: Viewport['covered'];
  /** Gives the map its size: a height, or `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

const GLIDE_MS = 2000;
const UNCOVERED = { top: 0, bottom: 0 };

/** Whether this build has a map and, when points are given, whether it covers one of them. */
export function useHasMap(...points: Point[]): boolean {
  return useDevice().maps !== undefined && (points.length === 0 || points.some(isTiled));
}

/** Fits the markers, then holds still until they are other markers or one of them moves out of sight. */
function useFrame(markers: readonly MapMarker[], viewport: Viewport): MapFrame {
  const subject = JSON.stringify([markers.map(({ id }) => id), viewport]);
  const best = frameAround(markers, viewport);
  const [held, setHeld] = useState({ subject, frame: best });
  const lostOne = markers.some((marker) => isInFrame(marker, best) && !isInFrame(marker, held.frame));
  if (held.subject !== subject || lostOne) setHeld({ subject, frame: best });
  return held.frame;
}

function FittedMap({
  maps,
  markers,
  viewport,
  onPress,
}: Props & { maps: Maps; viewport: Viewport }): ReactNode {
  return (
    <maps.Surface frame={useFrame(markers, viewport)} onPress={onPress}>
      {markers.map(({ id, kind, selected, lat, lng, label, onPress: onMarkerPress }) => (
        <maps.Pin
          key={id}
          lat={lat}
          lng={lng}
          label={label}
          size={badgeSize(kind)}
          layer={kind === 'courier' || selected ? 1 : 0}
          glideMs={kind === 'courier' ? GLIDE_MS : 0}
          onPress={onMarkerPress}
        >
          <MarkerBadge kind={kind} selected={selected} />
        </maps.Pin>
      ))}
    </maps.Surface>
  );
}

/** Bamako from the bundled tiles, fitted to its markers. A build without a map shows nothing. */
export function CityMap({ markers, onPress, covered = UNCOVERED, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { maps } = useDevice();
  const [size, setSize] = useState<{ width: number; height: number }>();
  if (!maps) return null;

  const shown = markers.filter(isTiled);
  return (
    <View
      style={[styles.map, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another covers may report no size.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {shown.length === 0 ? (
        <Column grow gap="xs" align="center" justify="center" style={styles.uncharted}>
          <Art picture={foldedMap} size={64} />
          <Text variant="small" centered>
            {t('places.mapCoversBamako')}
          </Text>
        </Column>
      ) : (
        <>
          {size && (
            <FittedMap maps={maps} markers={shown} viewport={{ ...size, covered }} onPress={onPress} />
          )}
          <Text variant="small" allowFontScaling={false} style={[styles.credit, { bottom: covered.bottom }]}>
            {t('places.mapCredit')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.land },
  uncharted: { padding: space.lg },
  // On the right, since the phone's own map view keeps its logo on the left.
  credit: { position: 'absolute', right: space.lg, fontSize: 10, pointerEvents: 'none' },
});
