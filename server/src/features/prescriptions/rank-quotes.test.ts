import { AVAILABILITIES } from '@furasira/contract/rules/quotes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rankQuotes } from './rank-quotes';

const anyQuote = fc.record({
  lines: fc.array(fc.record({ availability: fc.constantFrom(...AVAILABILITIES) }), {
    minLength: 1,
    maxLength: 3,
  }),
  totalXof: fc.integer({ min: 1, max: 50_000 }),
  deliveryFeeXof: fc.integer({ min: 0, max: 2000 }),
  distanceKm: fc.integer({ min: 0, max: 10 }),
});

test('no quote ranks above a better one, and each mark is true', () => {
  fc.assert(
    fc.property(fc.array(anyQuote, { minLength: 2 }), (quotes) => {
      const ranked = rankQuotes(quotes);
      const incomplete = ranked.map(({ lines }) =>
        lines.some(({ availability }) => availability === 'missing'),
      );
      const costs = ranked.map(
        (quote, rank) => (incomplete[rank] ? 1e6 : 0) + quote.totalXof + quote.deliveryFeeXof,
      );
      expect(costs).toEqual(costs.toSorted((a, b) => a - b));
      expect(ranked.filter(({ cheapest }) => cheapest)).toEqual(incomplete[0] ? [] : [ranked[0]]);
      expect(ranked.filter(({ nearest }) => nearest)).toMatchObject([
        { distanceKm: Math.min(...quotes.map(({ distanceKm }) => distanceKm)) },
      ]);
    }),
  );
});
