import { readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runExpo } from './expo';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const DIST = fileURLToPath(new URL('../../app/dist', import.meta.url));
const NOT_FOR_RELEASE =
  /^\/(dev|test|bench|server)\/|\/node_modules\/(zod|leaflet|react-native-web|expo-dev-client)\//;

// Without bytecode: Hermes's compiler does not run on every processor, and the native build compiles its own.
await runExpo('app', [
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--no-bytecode',
  '--source-maps',
  '--output-dir',
  DIST,
]);

const readJson = async <Content>(path: string): Promise<Content> =>
  JSON.parse(await readFile(join(DIST, path), 'utf8')) as Content;

for (const [platform, { bundle, assets }] of Object.entries(
  (await readJson<ExportMetadata>('metadata.json')).fileMetadata,
)) {
  const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/app/src/App.tsx')) throw new Error(`Cannot tell what the ${platform} bundle holds`);
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0)
    throw new Error(`The ${platform} bundle holds code that is not for release:\n${strays.join('\n')}`);
  await rm(join(DIST, `${bundle}.map`));

  const files = await Promise.all(
    [bundle, ...new Set(assets.map(({ path }) => path))].map((path) => stat(join(DIST, path))),
  );
  const megabytes = files.reduce((sum, { size }) => sum + size, 0) / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB with assets, no dev code`);
}
