import { isExists } from 'date-fns/isExists';

const SPELLINGS = [
  { pattern: /^(\d{1,2})[\s/.,-]+(\d{1,2})[\s/.,-]+(\d{4})$/, yearFirst: '$3 $2 $1' },
  { pattern: /^(\d{2})(\d{2})(\d{4})$/, yearFirst: '$3 $2 $1' },
  { pattern: /^(\d{4})[\s/.-]+(\d{1,2})[\s/.-]+(\d{1,2})$/, yearFirst: '$1 $2 $3' },
];

/** YYYY-MM-DD for a date typed day first, as in Mali. A two-digit year is ambiguous, and is not read. */
export function parseTypedDate(typed: string): string | undefined {
  const text = typed.trim();
  const spelling = SPELLINGS.find(({ pattern }) => pattern.test(text));
  if (!spelling) return undefined;
  const [year = '', month = '', day = ''] = text.replace(spelling.pattern, spelling.yearFirst).split(' ');
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return undefined;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function toTypedDate(day: string): string {
  return day.split('-').reverse().join('/');
}
