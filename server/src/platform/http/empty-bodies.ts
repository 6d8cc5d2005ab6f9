import type { FastifyInstance } from 'fastify';

/** Clients with nothing to say send no body, an empty one or `{}`, and all three mean the same. */
export function acceptEmptyBodies(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    void parseJson(request, text || '{}', done);
  });
  api.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}
