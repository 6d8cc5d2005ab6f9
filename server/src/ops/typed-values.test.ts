import { format } from 'date-fns/format';
import { fr } from 'date-fns/locale/fr';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDegrees, requireDay } from './typed-values';

test('any day reads the same however a spreadsheet writes it', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date(2020, 0), max: new Date(2090, 0), noInvalidDate: true }),
      fc.constantFrom(
        'yyyy-MM-dd',
        'dd/MM/yyyy',
        'd.M.yy',
        'dd-MMM-yy',
        'EEEE d MMMM yyyy',
        'dd/MM/yyyy HH:mm',
      ),
      (date, pattern) => {
        expect(requireDay(format(date, pattern, { locale: fr }))).toBe(format(date, 'yyyy-MM-dd'));
      },
    ),
  );
  expect(['1er mai 2027', 'May 1, 2027'].map(requireDay)).toEqual(['2027-05-01', '2027-05-01']);
});

test.each(['', '12/25/2027', '30/02/2027', '46023', 'demain'])('"%s" is not a day', (typed) =>
  expect(() => requireDay(typed)).toThrow('is not a date'),
);

test('degrees take a comma, a sign or a compass letter', () => {
  expect(['-7,99', '−7.99', '7.99° W', '7,99 O', '12.6 N', ''].map(parseDegrees)).toEqual([
    -7.99,
    -7.99,
    -7.99,
    -7.99,
    12.6,
    undefined,
  ]);
});
