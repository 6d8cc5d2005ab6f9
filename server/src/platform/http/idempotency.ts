import { hash } from 'node:crypto';
import { IDEMPOTENCY_HEADER } from '@furasira/contract/api';
import { DAY, shift } from '@furasira/contract/rules/time';
import type { FastifyReply } from 'fastify';
import type { Services } from '../services';
import type { Tx } from '../transaction';
import { seal, unseal } from './sealed-text';

/** An answer may hold health data that is since erased, so it is kept sealed by the request that may ask for it again. */
export async function onlyOnce(tx: Tx, reply: FastifyReply, act: () => Promise<unknown>): Promise<unknown> {
  const { caller, headers, method, url, body } = reply.request;
  const given = headers[IDEMPOTENCY_HEADER];
  if (!caller || !given) return act();

  const digest = hash('sha512', JSON.stringify([given, method, url, body]), 'buffer');
  const secret = digest.subarray(32);
  const row = { userId: caller.userId, key: digest.toString('base64url', 0, 32) };
  // A parallel twin waits on this insert until the first has committed or rolled back.
  const { response: earlier } = await tx.db
    .insertInto('idempotencyKeys')
    .values({ ...row, createdAt: tx.now })
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet(row))
    .returning('response')
    .executeTakeFirstOrThrow();

  const response = earlier === null ? (reply.serialize(await act()) as string) : unseal(secret, earlier);
  if (earlier === null) {
    await tx.db
      .updateTable('idempotencyKeys')
      .set({ response: seal(secret, response) })
      .where((eb) => eb.and(row))
      .execute();
  }
  reply.type('application/json');
  return response;
}

export async function forgetOldIdempotencyKeys({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('idempotencyKeys').where('createdAt', '<', shift(clock.now(), -DAY)).execute();
}
