import { parseArgs } from 'node:util';
import { buildTiles } from './build-tiles';

const USAGE = `Usage: npm run tiles -- [--from FOLDER]

Draws the map's tiles from a folder of GeoJSON, such as an OpenStreetMap extract.
Without --from it reads MAP_DATA, or else the project's overview of Bamako.`;

try {
  const { values } = parseArgs({
    options: { from: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) console.log(USAGE);
  else {
    const drawn = await buildTiles({ from: values.from });
    console.log(
      drawn
        ? `Drew ${drawn.count} map tiles, ${(drawn.bytes / 1e6).toFixed(2)} MB`
        : 'The map tiles are up to date',
    );
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
