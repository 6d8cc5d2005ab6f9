import fc from 'fast-check';
import { expect, test } from 'vitest';
import { comingOfAge } from './family';
import { dayOf, isMinorAt, shift } from './time';

test('coming of age is the very moment that someone stops being a minor', () => {
  const births = fc
    .date({ min: new Date('1990-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
    .map(dayOf);
  fc.assert(
    fc.property(births, (birthDate) => {
      const moment = comingOfAge(birthDate);
      expect([isMinorAt(birthDate, shift(moment, -1)), isMinorAt(birthDate, moment)]).toEqual([true, false]);
    }),
    { examples: [['2012-02-29'], ['2010-03-01'], ['2010-02-28']] },
  );
});
