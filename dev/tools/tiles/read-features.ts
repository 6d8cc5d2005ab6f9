import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Point } from '@furasira/contract/rules/geo';
import type { FeatureCollection, Geometry, Position } from 'geojson';

export type FeatureKind = 'water' | 'island' | 'street' | 'avenue' | 'mainRoad' | 'river' | 'landmark';

export interface MapFeature {
  kind: FeatureKind;
  name: string | undefined;
  /** An area's rings, a road's stretches, or one line of one point. */
  lines: Point[][];
}

/** OpenStreetMap's tags. Some extracts call `highway` `class`, or reduce it to `major`. */
type Tags = Partial<Record<'name' | 'highway' | 'class' | 'natural' | 'waterway' | 'place', string>> & {
  major?: boolean;
};

const ROAD_KINDS: [RegExp, FeatureKind][] = [
  [/^(motorway|trunk|primary)/, 'mainRoad'],
  [/^(secondary|tertiary)/, 'avenue'],
  [/^(residential|unclassified|living_street|service)/, 'street'],
];

function kindOf({ type }: Geometry, tags: Tags, file: string): FeatureKind | undefined {
  // Districts are named from the server's table, so that the map and the app agree.
  if (type === 'Point') return tags.name && !tags.place ? 'landmark' : undefined;
  if (type.endsWith('Polygon')) {
    if (tags.place === 'island') return 'island';
    return tags.natural === 'water' || file.includes('water') ? 'water' : undefined;
  }
  if (tags.waterway === 'river') return 'river';
  if (tags.major !== undefined) return tags.major ? 'mainRoad' : 'avenue';
  return ROAD_KINDS.find(([classes]) => classes.test(tags.highway ?? tags.class ?? ''))?.[1];
}

function linesOf(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

async function readCollection(folder: string, file: string): Promise<MapFeature[]> {
  try {
    const text = await readFile(join(folder, file), 'utf8');
    const { features } = JSON.parse(text.trim()) as FeatureCollection<Geometry | null, Tags | null>;
    return features.flatMap(({ geometry, properties }) => {
      const kind = geometry && kindOf(geometry, properties ?? {}, file);
      if (!kind) return [];
      const lines = linesOf(geometry).map((line) => line.map(([lng = 0, lat = 0]) => ({ lat, lng })));
      return { kind, name: properties?.name, lines };
    });
  } catch (cause) {
    throw new Error(`${file} is not a GeoJSON FeatureCollection`, { cause });
  }
}

export async function readFeatures(folder: string): Promise<MapFeature[]> {
  const names = await readdir(folder).catch((cause: unknown) => {
    throw new Error(`Cannot open the folder ${folder}`, { cause });
  });
  const files = names.filter((name) => /\.geojson$/i.test(name)).sort();
  const features = (await Promise.all(files.map((file) => readCollection(folder, file)))).flat();
  if (features.length === 0) throw new Error(`No .geojson file in ${folder} holds roads or water`);
  return features;
}
