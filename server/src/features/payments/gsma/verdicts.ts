import { z } from 'zod';
import type { Verdict } from '../../../platform/providers/payment-gateway';
import type { GsmaClient, Reply } from './client';

const requestState = z.object({
  serverCorrelationId: z.string(),
  status: z.enum(['pending', 'completed', 'failed']),
  objectReference: z.string().nullish(),
});
const transaction = z.object({
  transactionReference: z.string(),
  transactionStatus: z.string().toLowerCase(),
});
const money = z.object({ amount: z.coerce.number().int().positive(), currency: z.literal('XOF') });

// The standard leaves a transaction's status to each provider. A word that is not listed counts as pending.
const SUCCESSES = ['completed', 'success', 'successful', 'succeeded'];
const FAILURES = ['failed', 'declined', 'rejected', 'cancelled', 'expired'];

export const transactionPath = (reference: string): string =>
  `/transactions/${encodeURIComponent(reference)}`;

function readTransaction({ status, body }: Reply): Verdict {
  if (status >= 300) throw new Error(`The provider answered ${status}`);
  const { transactionReference: reference, transactionStatus } = transaction.parse(body);
  if (SUCCESSES.includes(transactionStatus))
    return { status: 'succeeded', reference, amountXof: money.parse(body).amount };
  if (FAILURES.includes(transactionStatus)) return { status: 'failed' };
  return { status: 'pending', reference: transactionPath(reference) };
}

/** Reads a request state or a transaction. A pending verdict's reference is the path at which to ask again. */
export async function readVerdict(client: GsmaClient, reply: Reply): Promise<Verdict> {
  const state = requestState.safeParse(reply.body).data;
  if (state?.status === 'failed') return { status: 'failed' };
  if (state?.status === 'completed' && state.objectReference)
    return readTransaction(await client.get(transactionPath(state.objectReference)));
  if (state)
    return {
      status: 'pending',
      reference: `/requeststates/${encodeURIComponent(state.serverCorrelationId)}`,
    };

  // A reversal's answer may leave its amount out, which the transaction itself always has.
  const brief = !money.safeParse(reply.body).success && transaction.safeParse(reply.body).data;
  return readTransaction(brief ? await client.get(transactionPath(brief.transactionReference)) : reply);
}
