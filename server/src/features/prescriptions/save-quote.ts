import type { QuoteLine, RequestLine } from '@furasira/contract/routes/prescriptions';
import { LIMITS } from '@furasira/contract/rules/limits';
import { quoteTotal, suppliedLines } from '@furasira/contract/rules/quotes';
import { pharmacyOf } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import { identifyProduct } from '../catalogue/identify-product';
import { matchMedicines } from '../catalogue/match-medicine';
import { followQuotes } from './follow-quotes';
import { lockReceivedRequest } from './lock-request';
import { retireQuote } from './withdraw-quote';

function tidy({ insteadOf, ...line }: QuoteLine, prescribed: RequestLine | undefined): QuoteLine {
  if (line.availability === 'missing') return { ...line, priceXof: 0 };
  if (line.availability === 'available') return line;
  const replaced = prescribed?.sure ? prescribed : (insteadOf ?? prescribed);
  return { ...line, insteadOf: replaced && { name: replaced.name, dose: replaced.dose } };
}

/** Where the catalogue lacks either substance, the pharmacist's word stands. */
async function hasOtherSubstance(db: Db, { name, dose, insteadOf }: QuoteLine): Promise<boolean> {
  if (!insteadOf) return false;
  const [offered] = await matchMedicines(db, { name, dose });
  const [replaced] = await matchMedicines(db, insteadOf);
  if (!offered?.substance || !replaced?.substance) return false;
  return identifyProduct(offered).substanceKey !== identifyProduct(replaced).substanceKey;
}

async function checkLines(db: Db, lines: QuoteLine[], prescribed: RequestLine[]): Promise<void> {
  // A quote must not look complete by leaving a line out.
  if (lines.length < prescribed.length)
    throw new Refusal('quote_unanswered_line', { line: lines.length + 1 });
  for (const [index, line] of lines.entries()) {
    if (line.availability !== 'missing' && line.priceXof === 0)
      throw new Refusal('quote_unanswered_line', { line: index + 1 });
    if (await hasOtherSubstance(db, line)) throw new Refusal('quote_not_equivalent', { line: index + 1 });
  }
  if (suppliedLines(lines).length === 0) throw new Refusal('quote_empty');
  if (quoteTotal(lines) > LIMITS.priceXof)
    throw new Refusal('over_limit', { field: 'totalXof', limit: LIMITS.priceXof });
}

export const saveQuote = action(
  'PUT /quote-requests/:id/quote',
  async (tx, { caller, params, body, services }) => {
    const request = await lockReceivedRequest(tx, caller, params.id);
    const lines = body.lines.map((line, index) => tidy(line, request.lines[index]));
    await checkLines(tx.db, lines, request.lines);

    const key = { requestId: request.id, pharmacyId: pharmacyOf(caller) };
    await retireQuote(tx, key);
    const quote = await tx.db
      .insertInto('quotes')
      .values({ ...key, lines: JSON.stringify(lines), totalXof: quoteTotal(lines), createdAt: tx.now })
      .returning(['id', 'totalXof'])
      .executeTakeFirstOrThrow();
    await followQuotes(tx, services, request, key.pharmacyId);
    return quote;
  },
);
