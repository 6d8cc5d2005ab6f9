import type { Logger } from 'pino';
import { createAnnouncer, type Announcer } from './announcer';
import type { Clock } from './clock';
import type { Database, Db } from './database/connect';
import type { Extractor } from './providers/extractor';
import type { FileStore } from './providers/file-store';
import type { Mailer } from './providers/mailer';
import type { PaymentGateway } from './providers/payment-gateway';
import type { PurchaseVerifier } from './providers/purchase-verifier';
import type { PushService } from './providers/push-service';
import type { SmsSender } from './providers/sms-sender';
import { createRealtime, type Realtime } from './realtime';
import type { Settings } from './settings';
import { createTransact, type Transact } from './transaction';

/** What an entry point hands in. Without an optional one, that capability is off. */
export interface Dependencies {
  settings: Settings;
  log: Logger;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  files: FileStore;
  push: PushService;
  extractor: Extractor;
  sms?: SmsSender;
  gateway?: PaymentGateway;
  purchases?: PurchaseVerifier;
}

export interface Services extends Dependencies {
  db: Db;
  realtime: Realtime;
  announcer: Announcer;
  transact: Transact;
}

export async function createServices(dependencies: Dependencies): Promise<Services> {
  const { database, clock, log } = dependencies;
  const realtime = await createRealtime(database.pool, log);
  const announcer = createAnnouncer(realtime);
  return {
    ...dependencies,
    db: database.db,
    realtime,
    announcer,
    transact: createTransact(database.db, clock, announcer),
  };
}
