import { createServer, type Server } from './create-server';
import { createExtractor } from './features/extraction/create-extractor';
import { inboxPush } from './features/notifications/inbox-push';
import { configuredGateway } from './features/payments/configured-gateway';
import { systemClock } from './platform/clock';
import { connect } from './platform/database/connect';
import { createLog } from './platform/log';
import { openFolderStore } from './platform/providers/file-store';
import { createSmtpMailer } from './platform/providers/mailer';
import { readSettings, serverSettings, SettingsError } from './platform/settings';
import { prepareDatabase } from './prepare-database';

async function createProductionServer(): Promise<Server> {
  const settings = readSettings(serverSettings, process.env);
  const gateway = configuredGateway(process.env);
  const database = connect(settings.DATABASE_URL);
  await prepareDatabase(database);
  return createServer({
    settings,
    database,
    gateway,
    log: createLog(settings.LOG_LEVEL),
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    files: await openFolderStore(settings.FILES_DIR),
    push: inboxPush,
    extractor: createExtractor(),
  });
}

export async function runInProduction(start: (server: Server) => Promise<unknown>): Promise<void> {
  try {
    const server = await createProductionServer();
    await start(server);
    await new Promise((stop) => process.once('SIGINT', stop).once('SIGTERM', stop));
    server.services.log.info('stopping');
    await server.close();
  } catch (error) {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  }
}
