import type { LineToQuote, QuoteLine } from '@furasira/contract/routes/prescriptions';

export const lacksPrice = ({ availability, priceXof }: QuoteLine): boolean =>
  availability !== 'missing' && priceXof === 0;

export function asMissing({ prescribed: { name, dose }, answer: { qty } }: LineToQuote): QuoteLine {
  return { name, dose, qty, priceXof: 0, availability: 'missing' };
}

export function asAvailable(line: LineToQuote): QuoteLine {
  return { ...asMissing(line), ...line.product, availability: 'available' };
}

export function asEquivalent(
  { prescribed: { name, dose }, answer: { qty } }: LineToQuote,
  offered: Pick<QuoteLine, 'name' | 'dose' | 'priceXof'>,
): QuoteLine {
  return { qty, ...offered, availability: 'equivalent', insteadOf: { name, dose } };
}
