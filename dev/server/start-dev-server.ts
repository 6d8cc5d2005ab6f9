import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@furasira/contract/api';
import { createServer } from '@furasira/server/create-server';
import { createExtractor } from '@furasira/server/features/extraction/create-extractor';
import { inboxPush } from '@furasira/server/features/notifications/inbox-push';
import { connect } from '@furasira/server/platform/database/connect';
import { createLog } from '@furasira/server/platform/log';
import { openFolderStore } from '@furasira/server/platform/providers/file-store';
import { createSmtpMailer } from '@furasira/server/platform/providers/mailer';
import type { Dependencies, Services } from '@furasira/server/platform/services';
import { readSettings, serverSettings } from '@furasira/server/platform/settings';
import { prepareDatabase } from '@furasira/server/prepare-database';
import { createDemoStaff } from '../demo/staff/demo-staff';
import { addDevRoutes, type DevParts } from './dev-routes';
import { addScannerRoute } from './scanner-route';
import { startCodeCatcher } from './stand-ins/code-catcher';
import { createFakeGateway, type FakeGateway } from './stand-ins/fake-gateway';
import { fakePurchases } from './stand-ins/fake-purchases';
import { createMovableClock } from './stand-ins/movable-clock';

export interface DevServerOptions {
  /** Settings, as the environment would give them. DATABASE_URL and FILES_DIR are required. */
  environment: Record<string, string | undefined>;
  startAt?: Date;
  replace?: Partial<Dependencies>;
  /** Runs before the server answers anyone. */
  prepare?: (services: Services) => Promise<void>;
  onCode?: Parameters<typeof startCodeCatcher>[0];
}

export interface DevServer extends DevParts {
  url: string;
  gateway: FakeGateway;
}

const LOCAL_PAGE = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The real server, listening, with stand-ins handed in. Its worker and demo staff are not started. */
export async function startDevServer({
  environment,
  startAt,
  replace,
  prepare,
  onCode,
}: DevServerOptions): Promise<DevServer> {
  const codes = await startCodeCatcher(onCode);
  const clock = createMovableClock(startAt);
  const gateway = createFakeGateway(clock);
  const settings = readSettings(serverSettings, {
    SECRET: 'a secret that protects nothing but the demo',
    MAIL_FROM: 'Furasira <codes@furasira.example>',
    LOG_LEVEL: 'warn',
    ...environment,
    SMTP_URL: codes.smtpUrl,
  });

  const database = connect(settings.DATABASE_URL);
  await prepareDatabase(database);
  const server = await createServer({
    settings,
    database,
    clock,
    gateway,
    log: createLog(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings),
    files: await openFolderStore(settings.FILES_DIR),
    push: inboxPush,
    extractor: createExtractor(),
    sms: codes.sms,
    purchases: fakePurchases,
    ...replace,
  });

  const { api, services } = server;
  const ownUrl = (): string => `http://127.0.0.1:${(api.server.address() as AddressInfo).port}`;
  const staff = createDemoStaff(services, ownUrl);
  const parts = { ...server, clock, codes, staff };

  await api.register(cors, {
    origin: LOCAL_PAGE,
    methods: '*',
    exposedHeaders: SERVER_TIME_HEADER,
    maxAge: 7200,
  });
  addDevRoutes(parts);
  addScannerRoute(api);
  gateway.attach(api);
  await prepare?.(services);
  await api.listen({ host: settings.HOST, port: settings.PORT });

  async function close(): Promise<void> {
    await staff.pause();
    await Promise.all([server.close(), codes.close()]);
  }

  return { ...parts, gateway, url: ownUrl(), close };
}
