import { hash, randomUUID } from 'node:crypto';
import { dutyWeek, SHIFT_PARTS, type DutyShift } from '@furasira/contract/rules/duty';
import { ALWAYS_OPEN, SCHEDULE_DAYS, type DayHours } from '@furasira/contract/rules/opening-hours';
import { fold } from '@furasira/contract/rules/text';
import { DAY, dayOf, shift } from '@furasira/contract/rules/time';
import { saveStock, type StockLine } from '@furasira/server/features/pharmacies/save-stock';
import { takeShifts } from '@furasira/server/features/pharmacies/set-duty';
import { saveHours } from '@furasira/server/features/pharmacies/set-hours';
import type { Tx } from '@furasira/server/platform/transaction';
import { BALANZAN_PHARMACY_ID, KARITES_PHARMACY_ID } from './logins';
import { addPerson } from './people';
import { DEMO_PHARMACIES } from './pharmacy-list';

const TEST_LOGIN_PHARMACIES = [KARITES_PHARMACY_ID, BALANZAN_PHARMACY_ID];
const DUTY_GROUPS = 4;
const WEEKS_OF_DUTY = 104;

type Medicine = Record<'id' | 'name' | 'substance' | 'strength' | 'form', string>;

/** From 0 to 1, and the same in every run. */
function draw(...about: (string | number)[]): number {
  return hash('sha1', about.join(), 'buffer').readUInt16BE() / 2 ** 16;
}

function stockOf(rank: number, medicines: Medicine[]): StockLine[] {
  const gaps = rank < TEST_LOGIN_PHARMACIES.length ? rank * 0.02 : 0.12;
  return medicines.map(({ id, name, substance, strength, form }) => {
    const genericPrice = 400 + 1800 * draw(substance, strength, form);
    const brandMarkup = fold(name) === fold(substance) ? 1 : 1.5 + draw(name);
    const shopMarkup = 0.9 + 0.25 * draw(rank, name, strength);
    return {
      medicineId: id,
      priceXof: 25 * Math.round((genericPrice * brandMarkup * shopMarkup) / 25),
      available: draw(rank, name, strength, form) >= gaps,
    };
  });
}

function hoursOf(rank: number): DayHours[] {
  if (rank % 6 === 0) return ALWAYS_OPEN;
  if (rank % 3 === 1) return SCHEDULE_DAYS.map((weekday) => ({ weekday, opens: 7 * 60, closes: 23 * 60 }));
  return [1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    opens: 8 * 60,
    closes: (weekday < 6 ? 20 : 14) * 60,
  }));
}

/** The groups take a week each in turn. A few of each group cover working days as well. */
function shiftsOf(rank: number, now: Date, holidays: string[]): DutyShift[] {
  const shifts = Array.from({ length: WEEKS_OF_DUTY / DUTY_GROUPS }, (_, turn) => {
    const week = turn * DUTY_GROUPS + (rank % DUTY_GROUPS);
    return dutyWeek(dayOf(shift(now, (7 * week - 4) * DAY)), holidays);
  }).flat();
  return rank % 3 === 0 ? shifts.flatMap(({ day }) => SHIFT_PARTS.map((part) => ({ day, part }))) : shifts;
}

export async function seedPharmacies(tx: Tx): Promise<void> {
  const medicines = await tx.db
    .selectFrom('medicines')
    .select(['id', 'name', 'substance', 'strength', 'form'])
    .execute();
  const holidays = (await tx.db.selectFrom('holidays').select('day').execute()).map(({ day }) => day);

  for (const [rank, [name, district, lat, lng, pharmacist]] of DEMO_PHARMACIES.entries()) {
    const id = TEST_LOGIN_PHARMACIES[rank] ?? randomUUID();
    await tx.db
      .insertInto('pharmacies')
      .values({ id, name, district, lat, lng, phone: `+223${20_000_001 + rank}` })
      .execute();
    await saveHours(tx, id, hoursOf(rank));
    await takeShifts(tx, id, shiftsOf(rank, tx.now, holidays));
    await saveStock(tx, id, stockOf(rank, medicines));
    if (pharmacist)
      await addPerson(tx, {
        name: pharmacist,
        role: 'pharmacy',
        pharmacyId: id,
        phone: `+223${70_001_100 + rank}`,
      });
  }
}
