import type { Spot } from '@furasira/contract/rules/tiles';
import { DISTRICTS } from '@furasira/server/features/places/districts';
import { palette } from './palette';
import type { FeatureKind, MapFeature } from './read-features';
import { boxAround, lengthOf, overlaps, partWay, written, type Box, type Shape } from './shapes';
import { spotOf } from './tile-grid';

interface Lettering {
  size: number;
  fill: string;
  halo: string;
  fromZoom: number;
}

const DISTRICT: Lettering = { size: 11, fill: palette.label, halo: palette.land, fromZoom: 0 };
const LANDMARK: Lettering = { size: 9, fill: palette.landmark, halo: palette.land, fromZoom: 14 };
const RIVER: Lettering = { size: 10, fill: palette.riverName, halo: palette.water, fromZoom: 13 };
const ROAD: Lettering = { size: 8.5, fill: palette.roadName, halo: palette.street, fromZoom: 14 };

/** Inter's average letter, as a share of its size. */
const LETTER_WIDTH = 0.58;
const CLEARANCE = 3;
const SAME_NAME_APART = 200;

/** `footprint` follows a slanted name more closely than its one box does. */
type Label = Shape & { name: string; middle: Spot; footprint: Box[] };

const escaped = (text: string): string =>
  text.replace(/\p{Cc}/gu, ' ').replace(/[<>&]/g, (sign) => `&#${sign.charCodeAt(0)};`);
const widthOf = (name: string, { size }: Lettering): number => name.length * size * LETTER_WIDTH;

function label(name: string, middle: Spot, lettering: Lettering, slant: number = 0): Label {
  const { size, fill, halo } = lettering;
  const letters = Array.from(name, (_, index) => {
    const along = (index + 0.5 - name.length / 2) * size * LETTER_WIDTH;
    return { x: middle.x + along * Math.cos(slant), y: middle.y + along * Math.sin(slant) };
  });
  const placing = `translate(${written(middle)}) rotate(${((slant * 180) / Math.PI).toFixed(1)})`;
  return {
    name,
    middle,
    svg: `<text transform="${placing}" y="${size * 0.35}" font-size="${size}" fill="${fill}" stroke="${halo}" stroke-width="2.5">${escaped(name)}</text>`,
    box: boxAround(letters, 3 * size),
    footprint: letters.map((letter) => boxAround([letter], size / 2 + CLEARANCE)),
  };
}

function landmarkLabel(name: string, spot: Spot): Label {
  const text = label(name, { x: spot.x, y: spot.y - 10 }, LANDMARK);
  const dot = `<circle transform="translate(${written(spot)})" r="2.5" fill="${LANDMARK.fill}" stroke="${palette.street}" stroke-width="2.5"/>`;
  return { ...text, svg: dot + text.svg };
}

/** Along the longest straight stretch, if the name fits there. */
function lineLabels(name: string, spots: Spot[], lettering: Lettering): Label[] {
  return spots
    .map((to, index) => ({ from: spots[index - 1] ?? to, to }))
    .filter(({ from, to }) => lengthOf(from, to) > widthOf(name, lettering))
    .sort((a, b) => lengthOf(b.from, b.to) - lengthOf(a.from, a.to))
    .slice(0, 1)
    .map(({ from, to }) =>
      label(name, partWay(from, to, 0.5), lettering, Math.atan((to.y - from.y) / (to.x - from.x))),
    );
}

function collide(a: Label, b: Label): boolean {
  if (a.name === b.name && lengthOf(a.middle, b.middle) < SAME_NAME_APART) return true;
  return (
    overlaps(a.box, b.box) && a.footprint.some((one) => b.footprint.some((other) => overlaps(one, other)))
  );
}

/** Names, the most useful first. One that would touch an earlier one is left out. */
export function drawLabels(features: MapFeature[], zoom: number): Shape[] {
  const named = (kind: FeatureKind, { fromZoom }: Lettering): [name: string, spots: Spot[]][] =>
    features
      .filter((feature) => feature.kind === kind && zoom >= fromZoom)
      .flatMap(({ name, lines }) =>
        name ? lines.map((line): [string, Spot[]] => [name, line.map((point) => spotOf(point, zoom))]) : [],
      );

  const candidates = [
    ...DISTRICTS.map((district) => label(district.name, spotOf(district, zoom), DISTRICT)),
    ...named('river', RIVER).flatMap(([name, spots]) => lineLabels(name, spots, RIVER)),
    ...named('landmark', LANDMARK).flatMap(([name, spots]) => spots.map((spot) => landmarkLabel(name, spot))),
    ...named('mainRoad', ROAD).flatMap(([name, spots]) => lineLabels(name, spots, ROAD)),
  ];
  const placed: Label[] = [];
  for (const candidate of candidates)
    if (!placed.some((other) => collide(candidate, other))) placed.push(candidate);
  return placed;
}
