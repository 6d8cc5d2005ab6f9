import type { ReadLine } from '@furasira/contract/routes/prescriptions';
import { lineKey, lineTitle } from '@furasira/contract/rules/quotes';
import { fold } from '@furasira/contract/rules/text';

export interface ShownLine extends ReadLine {
  key: string;
  /** The patient has decided about it, even if only to leave it to the pharmacist. */
  settled: boolean;
}

/**
 * What the patient wrote, by the key of the line that it replaces or a key of its own; null removes a line.
 * Edits are kept apart from what was read, so a reading that arrives late cannot overwrite one.
 */
export type LineEdits = Record<string, ReadLine | null>;

export function applyEdits(read: readonly ReadLine[], edits: LineEdits): ShownLine[] {
  const readKeys = new Set(read.map(lineKey));
  const typed = new Set(
    Object.entries(edits).map(([key, line]) => line && !readKeys.has(key) && fold(lineTitle(line))),
  );
  const unedited = read.map(
    (line) => [lineKey(line), typed.has(fold(lineTitle(line))) ? null : line] as const,
  );
  return [...new Map([...unedited, ...Object.entries(edits)])].flatMap(([key, line]) =>
    line ? [{ ...line, key, settled: line.sure || key in edits }] : [],
  );
}
