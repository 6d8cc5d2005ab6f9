import type { ErrorCode, ErrorDetails } from '@furasira/contract/errors';
import { i18n } from '../i18n';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'offline',
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

export function errorCodeOf(error: unknown): ApiError['code'] | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** The server may or may not have acted, so the same request is worth sending again. */
export function isUnanswered(error: unknown): boolean {
  return errorCodeOf(error) === 'offline' || errorCodeOf(error) === 'internal';
}

export function errorMessage(error: unknown): string {
  const general = i18n.t('errors.internal');
  return error instanceof ApiError
    ? i18n.t(`errors.${error.code}`, { replace: error.details, defaultValue: general })
    : general;
}
