import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTimeOfDay } from './opening-hours';

test('any time of day reads the same however it is typed', () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), fc.constantFrom('', ':', 'h', ' H ', '.'), (hours, minutes, mark) => {
      expect(parseTimeOfDay(`${hours}${mark}${String(minutes).padStart(2, '0')}`)).toBe(hours * 60 + minutes);
    }),
  );
  expect(['8', '20h', '24:00'].map(parseTimeOfDay)).toEqual([480, 1200, 0]);
});

test.each(['', '25', '8:75', '8h3', '24:01', 'midi'])('"%s" is not a time', (typed) =>
  expect(parseTimeOfDay(typed)).toBeUndefined(),
);
