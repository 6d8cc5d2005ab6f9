import { countLines, totalWithDelivery, type Availability } from '@furasira/contract/rules/quotes';

interface Comparable {
  lines: { availability: Availability }[];
  totalXof: number;
  deliveryFeeXof: number;
  distanceKm: number;
}

const gapsOf = ({ lines }: Comparable): number => countLines(lines, 'missing');

/**
 * Complete quotes first, then by total with delivery. Only a complete quote can be the cheapest, since leaving a
 * medicine out is no saving, and a quote alone has no mark.
 */
export function rankQuotes<Quote extends Comparable>(
  quotes: Quote[],
): (Quote & { cheapest: boolean; nearest: boolean })[] {
  const ranked = quotes.toSorted(
    (a, b) =>
      Math.sign(gapsOf(a)) - Math.sign(gapsOf(b)) ||
      totalWithDelivery(a) - totalWithDelivery(b) ||
      a.distanceKm - b.distanceKm,
  );
  const [nearest] = ranked.toSorted((a, b) => a.distanceKm - b.distanceKm);
  const compared = ranked.length > 1;
  return ranked.map((quote, rank) => ({
    ...quote,
    cheapest: compared && rank === 0 && gapsOf(quote) === 0,
    nearest: compared && quote === nearest,
  }));
}
