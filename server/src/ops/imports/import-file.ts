import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@furasira/contract/rules/limits';
import type { ImportEffect } from '@furasira/contract/rules/pharmacies';
import type { Columns } from '../../platform/tables/header';
import { readTable, type TableRow } from '../../platform/tables/read-table';
import type { Tx } from '../../platform/transaction';
import { describeFailure } from '../failure';
import { operate } from '../operate';
import { withProgress } from '../progress';

const MOST_BYTES = LIMITS.fileMegabytes * 1_000_000;

export interface ImportOptions {
  dryRun?: boolean;
}

export type Imported = Record<ImportEffect, number> & { leftOut?: { line: number; reason: string }[] };

/** Stops the import, so that nothing of the file is written. */
export function badLine(line: number, reason: string): Error {
  return new Error(`line ${line}: ${reason}. Nothing was imported.`);
}

/** Whatever `read` objects to is reported with the row's line. */
export function readRow<Row extends { line: number }, Value>(row: Row, read: (row: Row) => Value): Value {
  try {
    return read(row);
  } catch (error) {
    throw badLine(row.line, describeFailure(error));
  }
}

async function readLimited(path: string): Promise<Buffer> {
  const bytes = await buffer(createReadStream(path, { end: MOST_BYTES })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(`cannot read ${path}: ${error.code === 'ENOENT' ? 'no such file' : error.message}`);
    },
  );
  if (bytes.length > MOST_BYTES) throw new Error(`${path} is over ${LIMITS.fileMegabytes} MB: split it`);
  return bytes;
}

function describeImport({ added, changed, unchanged, leftOut = [] }: Imported): string {
  return [
    ...leftOut.map(({ line, reason }) => `Line ${line} left out: ${reason}`),
    `${added} added, ${changed} changed, ${unchanged} unchanged, ${leftOut.length} left out.`,
  ].join('\n');
}

export async function importFile<Key extends string>(
  path: string,
  columns: Columns<Key>,
  options: ImportOptions,
  save: (tx: Tx, rows: TableRow<Key>[], onProgress: (done: number) => void) => Promise<Imported>,
): Promise<void> {
  const rows = await withProgress(`Reading ${path}`, async () => readTable(await readLimited(path), columns));
  await operate(async (tx) => {
    const imported = await withProgress(`Importing ${rows.length} rows`, (rename) =>
      save(tx, rows, (done) => rename(`Imported ${done} of ${rows.length} rows`)),
    );
    return describeImport(imported);
  }, options);
}
