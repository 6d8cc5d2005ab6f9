import { access, constants } from 'node:fs/promises';
import { createServer, type Server } from './create-server';
import { createExtractor } from './features/extraction/create-extractor';
import { inboxPush } from './features/notifications/inbox-push';
import { configuredGateway } from './features/payments/configured-gateway';
import { systemClock } from './platform/clock';
import { connect } from './platform/database/connect';
import { createLog } from './platform/log';
import { openFolderStore, type FileStore } from './platform/providers/file-store';
import { createSmtpMailer } from './platform/providers/mailer';
import { blame, readSettings, serverSettings, SettingsError } from './platform/settings';
import { prepareDatabase } from './prepare-database';

/** Longer than a photo may take to be read, and within the 30 s that service managers commonly allow. */
const LONGEST_STOP_MS = 25_000;

async function openFiles(folder: string): Promise<FileStore> {
  const files = await openFolderStore(folder);
  await access(folder, constants.W_OK);
  return files;
}

async function createProductionServer(): Promise<Server> {
  const settings = readSettings(serverSettings, process.env);
  const gateway = configuredGateway(process.env);
  const files = await openFiles(settings.FILES_DIR).catch(blame('FILES_DIR: cannot write in the folder'));
  const database = connect(settings.DATABASE_URL);
  await database.pool.query('select').catch(blame('DATABASE_URL: cannot open the database'));
  await prepareDatabase(database);
  return createServer({
    settings,
    database,
    gateway,
    files,
    log: createLog(settings.LOG_LEVEL),
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    push: inboxPush,
    extractor: createExtractor(),
  });
}

/** Through the log, because Node would print every field of an error, and PostgreSQL's quote whole rows. */
function crash(err: unknown): never {
  if (err instanceof SettingsError) console.error(err.message);
  else createLog('error').fatal({ err }, 'crashed');
  process.exit(1);
}

async function stop({ close, services: { log } }: Server): Promise<void> {
  log.info('stopping');
  setTimeout(() => crash(new Error('Work was still under way when time ran out')), LONGEST_STOP_MS).unref();
  await close();
  log.info({ peakMegabytes: Math.round(process.resourceUsage().maxRSS / 1000) }, 'stopped');
}

export async function runInProduction(start: (server: Server) => Promise<unknown>): Promise<never> {
  process.on('uncaughtException', crash);
  const server = await createProductionServer();
  // Not `once`: a terminal signals the process, and npm passes the same signal on again.
  const toldToStop = new Promise((told) => process.on('SIGINT', told).on('SIGTERM', told));
  await start(server);
  await toldToStop;
  await stop(server);
  process.exit(0);
}
