import { saveHolidays } from '../../features/pharmacies/holidays';
import type { Columns } from '../../platform/tables/header';
import type { TableRow } from '../../platform/tables/read-table';
import { requireDay, requireName } from '../typed-values';
import { importFile, readRow, type ImportOptions } from './import-file';

const COLUMNS = {
  date: { required: true, titles: ['Date', 'Jour', 'Day'] },
  name: { required: true, titles: ['Nom', 'Fête', 'Jour férié', 'Libellé', 'Name fr', 'Name', 'Holiday'] },
} as const satisfies Columns;

/** A moving feast can fall on a fixed one: the day then bears both names. */
function readHolidays(rows: TableRow<keyof typeof COLUMNS>[]): { day: string; name: string }[] {
  const names = new Map<string, Set<string>>();
  for (const row of rows) {
    const { day, name } = readRow(row, ({ date, name }) => ({
      day: requireDay(date),
      name: requireName(name),
    }));
    names.set(day, (names.get(day) ?? new Set<string>()).add(name));
  }
  return [...names].map(([day, ofDay]) => ({ day, name: [...ofDay].join(', ') }));
}

export function importHolidaysFile(path: string, options: ImportOptions): Promise<void> {
  return importFile(path, COLUMNS, options, async (tx, rows) => {
    const known = await tx.db.selectFrom('holidays').selectAll().execute();
    const knownNames = new Map(known.map(({ day, name }) => [day, name]));
    const news = readHolidays(rows).filter(({ day, name }) => knownNames.get(day) !== name);
    await saveHolidays(tx, news);

    const changed = news.filter(({ day }) => knownNames.has(day)).length;
    return { added: news.length - changed, changed, unchanged: rows.length - news.length };
  });
}
