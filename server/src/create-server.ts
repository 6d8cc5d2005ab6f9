import type { FastifyInstance } from 'fastify';
import { createAuthenticator } from './features/auth/sessions';
import { features } from './features/index';
import { disconnect } from './platform/database/disconnect';
import { createApi } from './platform/http/create-api';
import { promptClose } from './platform/http/prompt-close';
import { createWorker, type Worker } from './platform/jobs';
import { admitSockets } from './platform/realtime';
import { createServices, type Dependencies, type Services } from './platform/services';

export interface Server {
  services: Services;
  api: FastifyInstance;
  worker: Worker;
  /** Finishes the requests and jobs under way, then releases everything that was handed in. */
  close: () => Promise<void>;
}

/** Nothing runs until the entry point calls `api.listen`, `worker.start`, or both. */
export async function createServer(dependencies: Dependencies): Promise<Server> {
  const services = await createServices(dependencies);
  const { realtime, announcer, push, extractor, database } = services;
  const authenticate = createAuthenticator(services);
  const api = await createApi(
    services,
    features.flatMap((feature) => feature.endpoints ?? []),
    authenticate,
  );
  const closeApi = promptClose(api);
  const worker = createWorker(services, features);

  realtime.attach(api.server);
  admitSockets(realtime, authenticate);
  realtime.on('connection', (socket) => {
    push.register(socket);
    for (const feature of features) feature.onSocket?.(services, socket);
  });

  async function close(): Promise<void> {
    realtime.engine.close();
    await Promise.all([closeApi(), worker.stop()]);
    announcer.flush();
    await Promise.all([realtime.close(), extractor.close()]);
    await disconnect(database);
  }

  return { services, api, worker, close };
}
