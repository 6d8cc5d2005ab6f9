import { hash } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { TILE_PIXELS, TILE_POINTS } from '@furasira/contract/rules/tiles';
import { drawGround } from './draw-ground';
import { drawLabels } from './draw-labels';
import { palette } from './palette';
import { readFeatures, type MapFeature } from './read-features';
import { renderPng } from './render-png';
import { overlaps } from './shapes';
import { tilesAt, ZOOMS } from './tile-grid';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const OVERVIEW = here('bamako');
const FOR_PHONE_AND_BROWSER = [here('../../../app/assets/tiles'), here('../../public/tiles')];
const STAMP_FILE = '.stamp';
const AT_ONCE = 8;

function drawTiles(features: MapFeature[]): { path: string; svg: string }[] {
  return ZOOMS.flatMap((zoom) => {
    const shapes = [...drawGround(features, zoom), ...drawLabels(features, zoom)];
    return tilesAt(zoom).map(({ path, box }) => {
      const content = shapes.filter((shape) => overlaps(shape.box, box)).map(({ svg }) => svg);
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PIXELS}" height="${TILE_PIXELS}" viewBox="0 0 ${TILE_POINTS} ${TILE_POINTS}">
        <rect width="100%" height="100%" fill="${palette.land}"/>
        <g transform="translate(${-box.left} ${-box.top})" fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round"
          paint-order="stroke" text-anchor="middle" font-family="Inter" font-weight="600">${content.join('')}</g>
      </svg>`;
      return { path, svg };
    });
  });
}

interface TileOptions {
  /** A folder of GeoJSON. */
  from?: string | undefined;
  into?: string[];
}

/** Draws the tiles, unless those in place are already the same. Returns what it drew. */
export async function buildTiles({
  from = process.env.MAP_DATA || OVERVIEW,
  into = FOR_PHONE_AND_BROWSER,
}: TileOptions = {}): Promise<{ count: number; bytes: number } | undefined> {
  const tiles = drawTiles(await readFeatures(from));
  const stamp = hash('sha256', JSON.stringify(tiles));
  const stamps = await Promise.all(
    into.map((folder) => readFile(join(folder, STAMP_FILE), 'utf8').catch(() => undefined)),
  );
  if (stamps.every((found) => found === stamp)) return undefined;

  async function write(path: string, content: Buffer | string): Promise<number> {
    for (const file of into.map((folder) => join(folder, path))) {
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, content);
    }
    return content.length;
  }

  await Promise.all(into.map((folder) => rm(folder, { recursive: true, force: true })));
  let bytes = 0;
  for (let start = 0; start < tiles.length; start += AT_ONCE) {
    const batch = tiles.slice(start, start + AT_ONCE);
    for (const size of await Promise.all(
      batch.map(async ({ path, svg }) => write(path, await renderPng(svg))),
    ))
      bytes += size;
  }
  // Written last, so that a build which was cut short is done again.
  await write(STAMP_FILE, stamp);
  return { count: tiles.length, bytes };
}
