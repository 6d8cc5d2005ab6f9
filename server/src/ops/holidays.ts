import { dayOf } from '@furasira/contract/rules/time';
import { deleteHoliday, saveHolidays } from '../features/pharmacies/holidays';
import { operate } from './operate';
import { requireDay } from './typed-values';

export function addHoliday(date: string, name: string): Promise<void> {
  const day = requireDay(date);
  return operate(async (tx) => {
    await saveHolidays(tx, [{ day, name }]);
    return `${day} is a public holiday: ${name}.`;
  });
}

export function removeHoliday(date: string): Promise<void> {
  const day = requireDay(date);
  return operate(async (tx) => {
    if (!(await deleteHoliday(tx, day))) throw new Error(`${day} is not a public holiday`);
    return `${day} is no longer a public holiday.`;
  });
}

export function listHolidays(year: number | undefined): Promise<void> {
  return operate(async ({ db, now }) => {
    const shown = year ?? dayOf(now).slice(0, 4);
    const holidays = await db
      .selectFrom('holidays')
      .selectAll()
      .where((eb) => eb.between('day', `${shown}-01-01`, `${shown}-12-31`))
      .orderBy('day')
      .execute();
    return holidays.map(({ day, name }) => `${day}\t${name}`).join('\n') || `No public holiday in ${shown}.`;
  });
}
