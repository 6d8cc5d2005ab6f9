import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { seedDemoOnce } from '../demo/seed';
import { runExpo } from '../tools/expo';
import { createDatabaseIfMissing, DatabaseUnreachable, devDatabaseUrl } from './databases';
import { startDevServer } from './start-dev-server';

const { values: flags } = parseArgs({ options: { 'with-app': { type: 'boolean' } } });

await createDatabaseIfMissing(devDatabaseUrl).catch((error: unknown) => {
  console.error(error instanceof DatabaseUnreachable ? error.message : error);
  process.exit(1);
});

const server = await startDevServer({
  environment: {
    FILES_DIR: fileURLToPath(new URL('../.data/files', import.meta.url)),
    ...process.env,
    DATABASE_URL: devDatabaseUrl,
  },
  onCode: ({ identifier, code }) => console.log(`Code for ${identifier}: ${code}`),
  prepare: seedDemoOnce,
});
await server.worker.start();
server.staff.resume();
console.log(`API: ${server.url}`);

const stopping = new AbortController();
stopping.signal.addEventListener('abort', () => void server.close().finally(() => process.exit()));
process.on('SIGINT', () => stopping.abort()).on('SIGTERM', () => stopping.abort());

if (flags['with-app']) {
  const port = process.env.APP_PORT ?? '8081';
  console.log(`Open Furasira at http://localhost:${port}`);
  await runExpo('dev', ['start', '--web', '--localhost', '--port', port], {
    environment: { EXPO_PUBLIC_API_URL: server.url },
    signal: stopping.signal,
  }).finally(() => stopping.abort());
}
