import { fold } from '@furasira/contract/rules/text';
import { Refusal } from '../refusal';

interface Column {
  /** What a file may call it, best first. Messages use the first. */
  titles: readonly [string, ...string[]];
  required?: boolean;
}
export type Columns<Key extends string = string> = Record<Key, Column>;

/** One way to read a file: a workbook's sheet, or a text with one separator. */
export interface Grid {
  /** Its first rows, among which is the header. */
  top: string[][];
  eachRow: (visit: (cells: string[], line: number) => void) => void;
}

export const TOP_ROWS = 30;

export interface Header<Key> {
  grid: Grid;
  line: number;
  cells: string[];
  /** -1 for a column that the file lacks. */
  positions: [key: Key, position: number][];
}

/** "Prix de vente (F CFA)" and "prix_vente" are the same title. */
function titleKey(title: string): string {
  return fold(title.slice(0, 80).replaceAll('_', ' '))
    .replace(/\([^)]*\)|\b(de|du|des|la|en|f|f?cfa|xof|ttc)\b/g, '')
    .replace(/[^a-z\d]/g, '');
}

function bestTitle({ titles }: Column, keys: string[]): string | undefined {
  return titles.map(titleKey).find((key) => keys.includes(key));
}

function positionOf(column: Column, keys: string[]): number {
  const title = bestTitle(column, keys);
  const details = { column: column.titles[0] };
  if (title === undefined) {
    if (column.required) throw new Refusal('table_column_missing', details);
    return -1;
  }
  if (keys.indexOf(title) !== keys.lastIndexOf(title)) throw new Refusal('table_column_twice', details);
  return keys.indexOf(title);
}

/** The first row that names every required column. Failing that, the closest one tells which is missing. */
export function findHeader<Key extends string>(grids: Grid[], columns: Columns<Key>): Header<Key> {
  const entries = Object.entries(columns) as [Key, Column][];
  const candidates = grids.flatMap((grid) =>
    grid.top.map((cells, index) => {
      const keys = cells.map(titleKey);
      const found = entries.filter(([, column]) => column.required && bestTitle(column, keys)).length;
      return { grid, line: index + 1, cells, keys, found };
    }),
  );
  const [best] = candidates.filter(({ keys }) => keys.some(Boolean)).sort((a, b) => b.found - a.found);
  if (!best) throw new Refusal('table_empty');
  return { ...best, positions: entries.map(([key, column]) => [key, positionOf(column, best.keys)]) };
}
