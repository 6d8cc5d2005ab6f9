import { tmpdir } from 'node:os';
import { seedDemoOnce } from '@furasira/dev/demo/seed';
import { createThrowawayDatabase, dropDatabase } from '@furasira/dev/server/databases';
import { startDevServer, type DevServerOptions } from '@furasira/dev/server/start-dev-server';
import { TEST_START } from './server';

async function buildTemplate(from?: string, prepare?: DevServerOptions['prepare']) {
  const url = await createThrowawayDatabase(from);
  const server = await startDevServer({
    startAt: TEST_START,
    prepare,
    environment: { DATABASE_URL: url, FILES_DIR: tmpdir(), PORT: '0' },
  });
  await server.close();
  return url;
}

/** Migrates and seeds once per run; each test server starts from a copy. */
export default async function buildTemplates() {
  const bare = await buildTemplate();
  const demo = await buildTemplate(bare, seedDemoOnce);
  Object.assign(process.env, { BARE_TEMPLATE_URL: bare, DEMO_TEMPLATE_URL: demo });
  return async () => void (await Promise.all([dropDatabase(bare), dropDatabase(demo)]));
}
