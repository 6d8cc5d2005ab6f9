import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { project } from '@furasira/contract/rules/tiles';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { buildTiles } from './build-tiles';
import { drawLabels } from './draw-labels';
import { palette } from './palette';
import { readFeatures } from './read-features';

async function makeFolder(files: Record<string, string> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'tiles-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
  return folder;
}

/** The name of the map colour nearest to the pixel at a position. */
async function groundAt(folder: string, lat: number, lng: number) {
  const { x, y } = project({ lat, lng }, 13);
  const pixel = await sharp(join(folder, `13/${Math.floor(x / 256)}/${Math.floor(y / 256)}.png`))
    .extract({ left: Math.floor((x % 256) * 2), top: Math.floor((y % 256) * 2), width: 1, height: 1 })
    .raw()
    .toBuffer();
  const gap = (colour: string) =>
    Math.hypot(...[...Buffer.from(colour.slice(1), 'hex')].map((value, channel) => value - pixel[channel]!));
  return Object.entries(palette).sort(([, a], [, b]) => gap(a) - gap(b))[0]![0];
}

test('the overview puts river, bridge and land where they are, within its budget, and is drawn once', async () => {
  const folder = await makeFolder();
  const options = { from: join(import.meta.dirname, 'bamako'), into: [folder] };
  expect((await buildTiles(options))!.bytes).toBeLessThan(1_500_000);
  expect(await groundAt(folder, 12.631, -7.987)).toBe('water');
  expect(await groundAt(folder, 12.6428, -7.9264)).toBe('mainRoad');
  expect(await groundAt(folder, 12.597, -7.975)).toBe('land');
  expect(await buildTiles(options)).toBeUndefined();
});

test('an extract is read by its OpenStreetMap tags, and its names stay text', async () => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [-8.09, 12.7],
      [-8.06, 12.7],
    ],
  };
  const tagged = [
    { highway: 'trunk', name: 'A & <B>' },
    { highway: 'residential' },
    { highway: 'footway' },
    null,
  ];
  const features = tagged.map((properties) => ({ type: 'Feature', geometry, properties }));
  const read = await readFeatures(await makeFolder({ 'roads.geojson': JSON.stringify({ features }) }));
  expect(read.map(({ kind }) => kind)).toEqual(['mainRoad', 'street']);
  expect(drawLabels(read, 15).at(-1)!.svg).toContain('>A &#38; &#60;B&#62;<');
});

test('a folder that cannot be drawn says why', async () => {
  const folder = await makeFolder({ 'roads.geojson': '<osm>' });
  await expect(readFeatures(folder)).rejects.toThrow('roads.geojson is not a GeoJSON');
  await expect(readFeatures(join(folder, 'absent'))).rejects.toThrow('Cannot open the folder');
  await expect(readFeatures(await makeFolder())).rejects.toThrow('holds roads or water');
});
