import { palette } from './palette';
import type { FeatureKind, MapFeature } from './read-features';
import { boxAround, roundedPath, type Shape } from './shapes';
import { spotOf } from './tile-grid';

/** Sizes are in screen points at this zoom. */
const DRAWN_AT_ZOOM = 14;

interface Layer {
  kind: FeatureKind;
  fill?: string;
  stroke: string;
  width: number;
  fromZoom?: number;
}

const LAYERS_BOTTOM_UP: Layer[] = [
  { kind: 'water', stroke: palette.riverbank, width: 13 },
  { kind: 'water', fill: palette.water, stroke: palette.water, width: 0.5 },
  { kind: 'island', fill: palette.riverbank, stroke: palette.shallows, width: 2 },
  { kind: 'street', stroke: palette.street, width: 1.4, fromZoom: 14 },
  { kind: 'avenue', stroke: palette.avenueEdge, width: 4.6, fromZoom: 12 },
  { kind: 'avenue', stroke: palette.street, width: 3.4, fromZoom: 12 },
  { kind: 'mainRoad', stroke: palette.mainRoadEdge, width: 6.6 },
  { kind: 'mainRoad', stroke: palette.mainRoad, width: 5.4 },
];

/** Water and roads. */
export function drawGround(features: MapFeature[], zoom: number): Shape[] {
  return LAYERS_BOTTOM_UP.filter(({ fromZoom = 0 }) => zoom >= fromZoom).flatMap(
    ({ kind, fill = 'none', stroke, width }) => {
      // Lines thin out more slowly than the map shrinks, so that they still show from afar.
      const strokeWidth = width * 1.45 ** (zoom - DRAWN_AT_ZOOM);
      const radius = (kind === 'water' || kind === 'island' ? 40 : 8) * 2 ** (zoom - DRAWN_AT_ZOOM);
      return features
        .filter((feature) => feature.kind === kind)
        .map(({ lines }) => {
          const spots = lines.map((line) => line.map((point) => spotOf(point, zoom)));
          const path = spots.map((line) => roundedPath(line, radius)).join('');
          return {
            svg: `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
            box: boxAround(spots.flat(), strokeWidth),
          };
        });
    },
  );
}
