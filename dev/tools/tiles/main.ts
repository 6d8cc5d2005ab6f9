import { buildTiles } from './build-tiles';

await buildTiles();
