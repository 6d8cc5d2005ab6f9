import { errorStatuses, type ErrorBody } from '@furasira/contract/errors';
import { LIMITS } from '@furasira/contract/rules/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

// PostgreSQL's words for a NUL or half a character in text, and for a number or date that it cannot hold.
const UNSTORABLE_VALUES = new Set(['22021', '22P05', '22P02', '22003', '22008']);
// Its word for a write that refers to a row which was deleted meanwhile.
const MISSING_ROW = '23503';

function describe(error: FastifyError | Refusal): ErrorBody {
  if (error instanceof Refusal) return { error: error.code, details: error.details };

  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1);
    return issue.keyword === 'too_big'
      ? { error: 'over_limit', details: { field, limit: Number(issue.params.maximum) } }
      : { error: 'invalid_input', details: { field, reason: issue.message ?? issue.keyword } };
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return { error: 'body_too_large', details: { limit: LIMITS.jsonKilobytes } };
  if (error.code === 'FST_REQ_FILE_TOO_LARGE')
    return { error: 'file_too_large', details: { limit: LIMITS.fileMegabytes } };
  if (UNSTORABLE_VALUES.has(error.code)) return { error: 'invalid_input' };
  if (error.code === MISSING_ROW) return { error: 'not_found' };
  if ((error.statusCode ?? 500) < 500) return { error: 'invalid_input', details: { reason: error.message } };
  return { error: 'internal' };
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const body = describe(error);
  if (body.error === 'internal')
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return reply.status(errorStatuses[body.error]).send(body);
}
