import { stripVTControlCharacters } from 'node:util';
import { LIMITS } from '@furasira/contract/rules/limits';
import { fold } from '@furasira/contract/rules/text';
import { Refusal } from '../refusal';
import { csvGrids } from './csv';
import { findHeader, type Columns } from './header';
import { workbookGrids } from './workbook';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** `line` is the row's number in a spreadsheet. A column that the file lacks reads as empty. */
export type TableRow<Key extends string> = Record<Key, string> & { line: number };

// All but the joiner that holds an emoji together.
const INVISIBLE = /(?!\u200d\p{Extended_Pictographic})\p{Cf}/gu;
const TOTAL = /^((sous|sub|grand)[ -]?)?tota(l|ux)( general)?\P{L}*$/u;

function tidy(cell = ''): string {
  return stripVTControlCharacters(cell)
    .normalize()
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** A blank row, a ruled line, a total, or the header again as on each page of a printed list. */
function isFiller(cells: string[], header: string[]): boolean {
  const first = cells.find((cell) => /[\p{L}\p{N}]/u.test(cell));
  return first === undefined || TOTAL.test(fold(first)) || cells.every((cell, at) => cell === header[at]);
}

/** Reads CSV or xlsx, whatever its encoding, separator, column order, titles above the header and empty rows. */
export async function readTable<Key extends string>(
  bytes: Buffer,
  columns: Columns<Key>,
): Promise<TableRow<Key>[]> {
  const isWorkbook = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const header = findHeader(isWorkbook ? await workbookGrids(bytes) : csvGrids(bytes), columns);
  const rows: TableRow<Key>[] = [];

  header.grid.eachRow((cells, line) => {
    if (line <= header.line || isFiller(cells, header.cells)) return;
    // An unquoted separator, as in 1,500, would shift the cells after it.
    if (cells.slice(header.cells.length).some(tidy)) throw new Refusal('table_malformed', { line });
    if (rows.length === LIMITS.tableRows) throw new Refusal('table_too_long', { limit: LIMITS.tableRows });

    const values = header.positions.map(([key, position]) => [key, tidy(cells[position])] as const);
    if (values.some(([, value]) => value.length > LIMITS.textLength))
      throw new Refusal('table_cell_too_long', { line, limit: LIMITS.textLength });
    rows.push({ ...(Object.fromEntries(values) as Record<Key, string>), line });
  });

  if (rows.length === 0) throw new Refusal('table_empty');
  return rows;
}
