import { LIMITS } from '@furasira/contract/rules/limits';
import { shortText } from '@furasira/contract/schemas';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { parse } from 'date-fns/parse';
import { parseDecimal } from '../platform/tables/cells';

const DAY_PATTERNS = [
  'yyyy M d',
  'd M yyyy',
  'd M yy',
  'yyyyMMdd',
  'd MMMM yyyy',
  'd MMMM yy',
  'MMMM d yyyy',
  'EEEE d MMMM yyyy',
  'EEEE MMMM d yyyy',
];
const CENTURY = new Date(2050, 0);

/** As YYYY-MM-DD. In figures the day comes before the month, as it does in Mali. */
export function requireDay(typed: string): string {
  const words = typed
    .replace(/[T ]\d\d?:\d\d.*$/, '')
    .replace(/(?<=\d)(er|st|nd|rd|th)\b/, '')
    .replace(/(?:(?<=\d)\.|[-/, ])+/g, ' ');
  const date = [fr, enUS]
    .flatMap((locale) => DAY_PATTERNS.map((pattern) => parse(words, pattern, CENTURY, { locale })))
    .find((reading) => reading.getFullYear() >= 2000 && reading.getFullYear() < 2100);
  if (!date) throw new Error(`"${typed}" is not a date: write it as 25/12/2027 or 2027-12-25`);
  return format(date, 'yyyy-MM-dd');
}

export function requireName(typed: string): string {
  const name = shortText.safeParse(typed).data;
  if (!name) throw new Error(`a name has 1 to ${LIMITS.nameLength} characters`);
  return name;
}

/** Decimal degrees, signed or with a compass letter: "-7,99", "7.99° W" or, in French, "7,99 O". */
export function parseDegrees(typed: string): number | undefined {
  const degrees = parseDecimal(typed.replace(/°? ?[NSEWO]?$/i, ''));
  return degrees !== undefined && /[SWO]$/i.test(typed) ? -Math.abs(degrees) : degrees;
}
