import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { SERVER_TIME_HEADER, splitRoute } from '@furasira/contract/api';
import type { RouteSpec } from '@furasira/contract/route';
import { routes } from '@furasira/contract/routes/index';
import { LIMITS } from '@furasira/contract/rules/limits';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { Authenticate } from '../caller';
import { notFound, Refusal } from '../refusal';
import type { Services } from '../services';
import { acceptEmptyBodies } from './empty-bodies';
import type { Endpoint } from './endpoint';
import { answerError } from './errors';
import { serializerCompiler } from './serializer';

async function admit(
  request: FastifyRequest,
  { access }: RouteSpec,
  authenticate: Authenticate,
): Promise<void> {
  if (access === 'public') return;
  const token = /^Bearer (.+)/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token ? await authenticate(token) : undefined;
  request.caller = caller;
  if (!caller) throw new Refusal('signed_out');
  if (access !== 'signedIn' && !access.includes(caller.role)) throw new Refusal('forbidden');
}

export async function createApi(
  services: Services,
  endpoints: Endpoint[],
  authenticate: Authenticate,
): Promise<FastifyInstance> {
  const log: FastifyBaseLogger = services.log;
  const api = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonKilobytes * 1000,
    trustProxy: services.settings.TRUSTED_PROXIES,
  });
  api.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  api
    .setErrorHandler(answerError)
    .setNotFoundHandler((request, reply) => answerError(notFound(), request, reply));
  api.decorateRequest('caller');
  acceptEmptyBodies(api);

  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // For a page of a few kilobytes, a stream and zlib's full-size tables cost more than the compression.
    syncThreshold: 65_536,
    zlibOptions: { level: 3, windowBits: 13, memLevel: 6, chunkSize: 2048 },
  });
  await api.register(multipart, {
    limits: { fileSize: LIMITS.fileMegabytes * 1_000_000, files: 1, parts: 5 },
  });
  await api.register(swagger, {
    openapi: { info: { title: 'Furasira', version: '1' } },
    transform: jsonSchemaTransform,
  });

  api.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, services.clock.now().getTime()).header('cache-control', 'no-store');
    done();
  });
  // The route's pattern, never its address: a query string can name a medicine.
  api.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const level = method === 'GET' && statusCode < 400 ? 'debug' : 'info';
    log[level](
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
      'request',
    );
    done();
  });

  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  for (const { name, respond } of endpoints) {
    const { method, pattern } = splitRoute(name);
    const spec: RouteSpec = routes[name];
    const { params, query, body, response } = spec;
    api.route({
      method,
      url: pattern,
      schema: {
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: response },
      },
      onRequest: (request) => admit(request, spec, authenticate),
      handler: (request, reply) => respond(services, request, reply),
    });
  }
  return api;
}
