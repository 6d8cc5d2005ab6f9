import { randomUUID } from 'node:crypto';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';

type Manner = 'askPayer' | 'approveAtOnce' | 'lackFunds' | 'hangUp' | 'neverAnswer';

interface Transfer {
  correlationId: string;
  callbackUrl?: string;
  stateId: string;
  transaction: Record<string, unknown> & { transactionReference: string; transactionStatus: string };
}

const UNKNOWN = { errorCategory: 'identification', errorCode: 'identifierError' };

/** A provider of the GSMA Mobile Money API on loopback. `manner` decides how it takes the next transfers. */
export async function startGsmaProvider() {
  const api = Fastify({ forceCloseConnections: true });
  const transfers: Transfer[] = [];
  const control = { manner: 'askPayer' as Manner };

  const stateOf = ({ stateId, transaction }: Transfer) => ({
    serverCorrelationId: stateId,
    status: transaction.transactionStatus,
    notificationMethod: 'callback',
    objectReference: transaction.transactionReference,
  });
  const idOf = ({ params }: FastifyRequest) => (params as { id: string }).id;
  const transactionNamed = (id: string) =>
    transfers.find(({ transaction }) => transaction.transactionReference === id)?.transaction;

  function take({ headers, body, socket }: FastifyRequest, reply: FastifyReply, details: object) {
    const correlationId = String(headers['x-correlationid']);
    if (transfers.some((transfer) => transfer.correlationId === correlationId))
      return reply.status(400).send({ errorCategory: 'businessRule', errorCode: 'duplicateRequest' });
    if (control.manner === 'lackFunds')
      return reply.status(400).send({ errorCategory: 'businessRule', errorCode: 'insufficientFunds' });

    const transfer: Transfer = {
      correlationId,
      callbackUrl: headers['x-callback-url'] as string | undefined,
      stateId: randomUUID(),
      transaction: {
        ...details,
        ...(body as object),
        transactionReference: `REF-${transfers.length}`,
        transactionStatus: control.manner === 'askPayer' ? 'pending' : 'completed',
      },
    };
    transfers.push(transfer);
    if (control.manner === 'askPayer') return reply.status(202).send(stateOf(transfer));
    if (control.manner === 'approveAtOnce') return reply.status(201).send(transfer.transaction);
    if (control.manner === 'hangUp') socket.destroy();
    return reply.hijack();
  }

  function serve(path: string, find: (id: string) => object | undefined) {
    api.get(`/mm${path}`, async (request, reply) => find(idOf(request)) ?? reply.status(404).send(UNKNOWN));
  }

  api.addHook('onRequest', async ({ headers }, reply) => {
    if (headers['x-api-key'] !== 'test key')
      await reply.status(401).send({ errorCategory: 'authorisation', errorCode: 'clientAuthorisationError' });
  });
  api.post('/mm/transactions/type/merchantpay', (request, reply) =>
    take(request, reply, { type: 'merchantpay' }),
  );
  api.post('/mm/transactions/:id/reversals', (request, reply) => {
    const { transactionReference, debitParty, creditParty } = transactionNamed(idOf(request))!;
    return take(request, reply, {
      originalTransactionReference: transactionReference,
      creditParty: debitParty,
      debitParty: creditParty,
    });
  });
  serve('/transactions/:id', transactionNamed);
  serve('/requeststates/:id', (id) => transfers.filter(({ stateId }) => stateId === id).map(stateOf)[0]);
  serve('/responses/:id', (id) => {
    const transfer = transfers.find(({ correlationId }) => correlationId === id);
    return transfer && { link: `/transactions/${transfer.transaction.transactionReference}` };
  });

  const origin = await api.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(control, {
    transfers,
    settings: { GSMA_URL: `${origin}/mm/`, GSMA_API_KEY: 'test key', GSMA_MERCHANT_ACCOUNT: '2999' },
    close: () => api.close(),
  });
}
