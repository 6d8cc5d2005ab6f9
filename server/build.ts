import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['src/main.ts', 'src/worker.ts', 'src/features/extraction/reader-process.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@furasira/')),
  logLevel: 'info',
});
