import type { ErrorCode, ErrorDetails } from '@furasira/contract/errors';
import { Refusal } from '../platform/refusal';

const REFUSALS: Partial<Record<ErrorCode, (details: ErrorDetails) => string>> = {
  identifier_invalid: () => 'name the person by phone number or e-mail address',
  phone_invalid: () => 'a Malian phone number has 8 digits',
  job_in_hand: () => 'this courier has a delivery under way: wait for its end, or have support cancel it',
  table_unreadable: () => 'the file is neither CSV nor xlsx: save it as one of these',
  table_empty: () => 'the file has no rows under its header',
  table_column_missing: ({ column }) => `no "${column}" column: docs/imports.md lists the accepted titles`,
  table_column_twice: ({ column }) => `two columns could be "${column}": rename or remove one`,
  table_malformed: ({ line }) => `line ${line} has a stray quotation mark, or more cells than the header`,
  table_cell_too_long: ({ line, limit }) => `line ${line} has a cell of more than ${limit} characters`,
  table_too_long: ({ limit }) => `the file has more than ${limit} rows: split it`,
  table_too_heavy: () => 'the workbook is too large once unpacked: save the one sheet as CSV',
};

/** One line for the operator, whatever went wrong. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return REFUSALS[error.code]?.(error.details ?? {}) ?? error.code;
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
