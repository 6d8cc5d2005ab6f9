import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTypedDate, toTypedDate } from './typed-date';

test('a date reads the same with any separator, or none', () => {
  const days = fc.date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(days, fc.constantFrom('/', '-', '.', ' ', ' / ', ''), (date, separator) => {
      const day = date.toISOString().slice(0, 10);
      expect(parseTypedDate(toTypedDate(day).replaceAll('/', separator))).toBe(day);
      expect(parseTypedDate(day)).toBe(day);
    }),
  );
  expect(parseTypedDate('5/3/1990')).toBe('1990-03-05');
});

test.each(['', '31/02/1990', '29/02/2001', '12/13/1990', '12/06/69', '1261969'])(
  '%j is not a date',
  (typed) => {
    expect(parseTypedDate(typed)).toBeUndefined();
  },
);
