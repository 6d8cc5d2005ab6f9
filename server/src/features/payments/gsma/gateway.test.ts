import { randomUUID } from 'node:crypto';
import { startGsmaProvider } from '@furasira/test/gsma-provider';
import { addOrder, payFor } from '@furasira/test/orders';
import { useServer } from '@furasira/test/use-server';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { configuredGateway } from '../configured-gateway';

const provider = await startGsmaProvider();
const server = useServer();
const latest = () => provider.transfers.at(-1)!;
const newCharge = () => ({
  id: randomUUID(),
  amountXof: 5050,
  method: 'mobile_money' as const,
  phone: '+22376123456',
});

beforeEach(() => {
  provider.manner = 'askPayer';
  server.services.gateway = configuredGateway({ ...provider.settings, GSMA_CALLBACK_BASE_URL: server.url });
});
afterAll(() => provider.close());

test('no settings mean no gateway, and half of them stop the start', () => {
  expect(configuredGateway({ GSMA_URL: '' })).toBeUndefined();
  expect(() => configuredGateway({ GSMA_URL: provider.settings.GSMA_URL })).toThrow(
    /GSMA_API_KEY.*\nGSMA_MERCHANT_ACCOUNT/,
  );
  expect(() => configuredGateway({ ...provider.settings, GSMA_URL: 'http://provider.example' })).toThrow(
    'https://',
  );
});

test('a payment waits for the payer, and the callback has it looked up', async () => {
  const { patient, order, read } = await addOrder(server);
  expect((await payFor(patient, order)).data).toMatchObject({ payments: [{ status: 'pending' }] });
  expect(latest().transaction).toMatchObject({
    amount: '5050',
    currency: 'XOF',
    debitParty: [{ key: 'msisdn', value: patient.phone }],
    creditParty: [{ key: 'accountid', value: '2999' }],
  });

  const callBack = () =>
    fetch(latest().callbackUrl!, {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...latest().transaction, transactionStatus: 'completed' }),
    });
  await callBack();
  expect((await read()).status).toBe('awaiting_payment');

  latest().transaction.transactionStatus = 'completed';
  await callBack();
  expect((await read()).status).toBe('paid');
});

test('a lost reply is recovered by its correlation id', async () => {
  const { patient, order, read } = await addOrder(server);
  provider.manner = 'hangUp';
  expect((await payFor(patient, order)).data).toMatchObject({ payments: [{ status: 'pending' }] });
  await server.advance(1);
  expect(await read()).toMatchObject({ status: 'paid', payments: [{ status: 'succeeded' }] });
});

test('a reversal stays owed until it completes, and a failed one is sent again under a new id', async () => {
  provider.manner = 'approveAtOnce';
  const { patient, params, read } = await addOrder(server, { status: 'paid' });
  const { transactionReference } = latest().transaction;
  const reversals = () =>
    provider.transfers.filter(
      ({ transaction }) => transaction.originalTransactionReference === transactionReference,
    );

  provider.manner = 'askPayer';
  await patient.call('POST /orders/:id/switch-to-pickup', { params });
  await server.advance(1);
  await server.advance(1);
  expect(reversals()).toMatchObject([{ transaction: { type: 'reversal', amount: '800' } }]);

  latest().transaction.transactionStatus = 'failed';
  await server.advance(1);
  await server.advance(1);
  expect((await read()).refunds).toMatchObject([{ status: 'owed' }]);

  latest().transaction.transactionStatus = 'completed';
  await server.advance(1);
  expect(reversals()).toHaveLength(2);
  expect((await read()).refunds).toMatchObject([{ status: 'settled', amountXof: 800 }]);
});

test('cards are not offered', async () => {
  const { patient, params, order } = await addOrder(server);
  const body = { method: 'card', totalXof: order.totalXof } as const;
  expect((await patient.attempt('POST /orders/:id/pay', { params, body })).error).toBe('payment_unavailable');
});

test('only a refusal by the provider, or a connection never made, is a failure', async () => {
  const gateway = configuredGateway(provider.settings)!;
  provider.manner = 'lackFunds';
  expect(await gateway.charge(newCharge())).toEqual({ status: 'failed', cause: 'insufficientfunds' });

  const network = vi.spyOn(globalThis, 'fetch');
  network.mockResolvedValueOnce(Response.json({ errorcode: 'RequestDeclined' }, { status: 401 }));
  expect(await gateway.charge(newCharge())).toEqual({ status: 'failed', cause: 'requestdeclined' });
  network.mockRejectedValueOnce(new TypeError('fetch failed', { cause: { code: 'ECONNREFUSED' } }));
  expect(await gateway.charge(newCharge())).toEqual({ status: 'failed', cause: 'unreachable' });

  network.mockResolvedValueOnce(new Response('Bad gateway', { status: 502 }));
  await expect(gateway.charge(newCharge())).rejects.toThrow('502');
  network.mockResolvedValueOnce(new Response('No such page', { status: 404 }));
  await expect(gateway.lookUp({ id: randomUUID(), reference: null })).rejects.toThrow();
  network.mockRestore();

  provider.manner = 'neverAnswer';
  const impatient = configuredGateway({ ...provider.settings, GSMA_TIMEOUT_MS: '50' })!;
  await expect(impatient.charge(newCharge())).rejects.toThrow('timeout');
});

test('a repeated id is pending, an unknown one is absent, and another currency pays nothing', async () => {
  const gateway = configuredGateway(provider.settings)!;
  const charge = newCharge();
  expect(await gateway.lookUp({ ...charge, reference: null })).toBeUndefined();
  await gateway.charge(charge);
  expect(await gateway.charge(charge)).toEqual({ status: 'pending' });

  const { transaction } = provider.transfers.find(({ correlationId }) => correlationId === charge.id)!;
  Object.assign(transaction, { transactionStatus: 'completed', currency: 'GNF' });
  await expect(gateway.lookUp({ ...charge, reference: null })).rejects.toThrow('XOF');
});
