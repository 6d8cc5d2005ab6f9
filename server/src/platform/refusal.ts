import type { ErrorCode, ErrorDetails } from '@furasira/contract/errors';

/** An expected "no". It rolls back the transaction and reaches the app as its code. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: ErrorDetails,
  ) {
    super(code);
  }
}

/** For `executeTakeFirstOrThrow`. Someone else's row is "not found" too, so that ids reveal nothing. */
export function notFound(): Refusal {
  return new Refusal('not_found');
}
