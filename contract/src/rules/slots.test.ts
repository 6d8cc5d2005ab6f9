import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SLOT_MINUTES, timesOf } from './slots';
import { DAY, MINUTE } from './time';

test('a pattern gives only coming times, on its weekdays and within its hours, that never overlap', () => {
  const minute = fc.integer({ min: 0, max: 1440 });
  const patterns = fc.record({
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    periods: fc.tuple(fc.record({ from: minute, to: minute })),
    slotMinutes: fc.constantFrom(...SLOT_MINUTES),
    weeks: fc.integer({ min: 1, max: 2 }),
  });
  const moments = fc.date({ min: new Date('2027'), max: new Date('2033'), noInvalidDate: true });

  fc.assert(
    fc.property(patterns, moments, (pattern, now) => {
      const [{ from, to }] = pattern.periods;
      const strays = timesOf(pattern, now).filter(({ startsAt }, index, times) => {
        const start = (startsAt.getTime() % DAY) / MINUTE;
        const fits = start >= from && start + pattern.slotMinutes <= to;
        return (
          !fits ||
          !pattern.weekdays.includes(startsAt.getUTCDay()) ||
          startsAt < (times[index - 1]?.endsAt ?? now)
        );
      });
      expect(strays).toEqual([]);
    }),
  );
});
