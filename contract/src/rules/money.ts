import { LIMITS } from './limits';
import { fold } from './text';

const CURRENCY = /^(f? ?cfa|xof)|(francs?|frs?|f)?[. ]?(cfa|xof)?$/g;
// The franc has no cents, so a mark before three digits groups thousands, and only zeros may follow a decimal one.
const AMOUNT = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*|\d+)(?:[.,]0+)?$/;

/** A price as people write it ("1 500 F", "1.500", "1500,00 FCFA"): whole francs, above 0 and within the limit. */
export function parseFrancs(typed: string): number | undefined {
  const digits = AMOUNT.exec(fold(typed).replace(CURRENCY, '').trim())?.[1];
  const amount = Number(digits?.replace(/\D/g, ''));
  return amount > 0 && amount <= LIMITS.priceXof ? amount : undefined;
}
