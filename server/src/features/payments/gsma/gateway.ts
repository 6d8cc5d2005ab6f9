import { addressOf } from '@furasira/contract/api';
import { z } from 'zod';
import type { PaymentGateway, Verdict } from '../../../platform/providers/payment-gateway';
import { createGsmaClient } from './client';
import type { GsmaSettings } from './settings';
import { readVerdict, transactionPath } from './verdicts';

const neverConnected = z.object({
  cause: z.object({ code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN']) }),
});

/** Only the end of the provider's link is used, so that our key goes to no address but the operator's. */
function pathOfLink(body: unknown): string {
  const { link } = z.object({ link: z.string() }).parse(body);
  const path = /(requeststates|transactions)\/[^/?#]+$/.exec(link)?.[0];
  if (!path) throw new Error('The provider linked to neither a request state nor a transaction');
  return `/${path}`;
}

/** Merchant payments and reversals of the GSMA Mobile Money API 1.2. */
export function createGsmaGateway(settings: GsmaSettings): PaymentGateway {
  const client = createGsmaClient(settings);

  async function submit(path: string, body: object, headers: Record<string, string>): Promise<Verdict> {
    const reply = await client.post(path, body, headers).catch((error: unknown) => {
      if (!neverConnected.safeParse(error).success) throw error;
    });
    if (!reply) return { status: 'failed', cause: 'unreachable' };
    if (reply.errorCode === 'duplicaterequest') return { status: 'pending' };
    if (reply.errorCode && reply.status < 500) return { status: 'failed', cause: reply.errorCode };
    return readVerdict(client, reply);
  }

  function callbackHeader(id: string): Record<string, string> {
    const base = settings.GSMA_CALLBACK_BASE_URL;
    return base ? { 'X-Callback-URL': base + addressOf('PUT /payments/:id/callback', { id }).path } : {};
  }

  return {
    methods: ['mobile_money'],
    stepXof: settings.GSMA_STEP_XOF,

    charge: ({ id, amountXof, phone }) =>
      submit(
        '/transactions/type/merchantpay',
        {
          amount: String(amountXof),
          currency: 'XOF',
          debitParty: [{ key: 'msisdn', value: phone }],
          creditParty: [{ key: 'accountid', value: settings.GSMA_MERCHANT_ACCOUNT }],
          descriptionText: 'Furasira',
          requestingOrganisationTransactionReference: id,
        },
        { 'X-CorrelationID': id, ...callbackHeader(id) },
      ),

    refund: ({ id, amountXof, chargeReference }) =>
      submit(
        `${transactionPath(chargeReference)}/reversals`,
        { type: 'reversal', amount: String(amountXof), currency: 'XOF' },
        { 'X-CorrelationID': id },
      ),

    async lookUp({ id, reference }) {
      if (reference) return readVerdict(client, await client.get(reference));
      const { status, body, errorCode } = await client.get(`/responses/${id}`);
      if (status === 404 && errorCode) return undefined;
      return readVerdict(client, await client.get(pathOfLink(body)));
    },
  };
}
