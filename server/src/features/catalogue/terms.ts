import type { Form } from '@furasira/contract/rules/medicines';
import { sql, type RawBuilder } from 'kysely';
import { nameKey } from './read-label';

// A product's `terms` are the folded words and figures of its label, unstemmed. Its form and its whole names
// are terms too, behind a mark that keeps typed prefixes from reaching them.

export const formTerm = (form: Form): string => `#${form}`;

export const nameTerm = (words: readonly string[]): string => `=${nameKey(words)}`;

/** A term as tsvector and tsquery write it. Terms hold no quote or backslash. */
export const quoted = (term: string | number): string => `'${term}'`;

export function hasTerms(tsquery: string | RawBuilder<string>): RawBuilder<boolean> {
  return sql`medicines.terms @@ ${tsquery}::tsquery`;
}
