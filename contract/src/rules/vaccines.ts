import { fold } from './text';
import { ageAt, dayOf } from './time';

// Mali's routine schedule as reported to WHO for 2023, under the names printed on a Malian card.

const VACCINES = ['BCG', 'VPO', 'VPI', 'Penta', 'Pneumo', 'Rota', 'VAR', 'VAA', 'MenA', 'HPV', 'Td'] as const;
type Vaccine = (typeof VACCINES)[number];

interface Appointment {
  weeks?: number;
  months?: number;
  doses: (Vaccine | `${Vaccine} ${number}`)[];
}

const CHILDHOOD: Appointment[] = [
  { doses: ['BCG', 'VPO 0'] },
  { weeks: 6, doses: ['Penta 1', 'VPO 1', 'Pneumo 1', 'Rota 1'] },
  { weeks: 10, doses: ['Penta 2', 'VPO 2', 'Pneumo 2', 'Rota 2'] },
  { weeks: 14, doses: ['Penta 3', 'VPO 3', 'Pneumo 3', 'Rota 3', 'VPI 1'] },
  { months: 9, doses: ['VAR 1', 'VAA', 'MenA', 'VPI 2'] },
  { months: 12, doses: ['VAR 2'] },
];

const LATER_DOSES = ['Td 1', 'Td 2', 'Td 3', 'Td 4', 'Td 5', 'HPV'];

const doseNumber = (dose: string): number => Number(dose.split(' ')[1] ?? 0);

/** First doses first, so that the head of the list shows many different vaccines. */
export const DOSE_NAMES = [...CHILDHOOD.flatMap(({ doses }) => doses), ...LATER_DOSES].sort(
  (one, other) => doseNumber(one) - doseNumber(other),
);

// Past this age a missed infant dose is a matter for a health worker, not for a calendar.
const CARD_UNTIL_AGE = 6;

export interface VaccineVisit extends Appointment {
  dueOn: string;
  missing: string[];
  status: 'done' | 'due' | 'ahead';
}

/** "penta-2", "PENTA2" and "Penta 2" are one dose. */
function doseKey(name: string): string {
  return fold(name).replace(/[^a-z\d]/g, '');
}

export function vaccineOf(doseName: string): Vaccine | undefined {
  const key = doseKey(doseName).replace(/\d+$/, '');
  return VACCINES.find((vaccine) => doseKey(vaccine) === key);
}

export function hasVaccineCard(birthDate: string, now: Date): boolean {
  return ageAt(birthDate, now) < CARD_UNTIL_AGE;
}

export function vaccineCard(birthDate: string, givenNames: string[], now: Date): VaccineVisit[] {
  const given = new Set(givenNames.map(doseKey));
  return CHILDHOOD.map((appointment) => {
    const { weeks = 0, months = 0, doses } = appointment;
    const due = new Date(birthDate);
    due.setUTCMonth(due.getUTCMonth() + months, due.getUTCDate() + 7 * weeks);
    const missing = doses.filter((dose) => !given.has(doseKey(dose)));
    const waiting = due <= now ? 'due' : 'ahead';
    return { ...appointment, dueOn: dayOf(due), missing, status: missing.length === 0 ? 'done' : waiting };
  });
}
