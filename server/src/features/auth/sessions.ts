import { hash, randomBytes } from 'node:crypto';
import { tierAt } from '@furasira/contract/rules/tiers';
import { DAY, HOUR, shift } from '@furasira/contract/rules/time';
import DataLoader from 'dataloader';
import type { Authenticate, Caller } from '../../platform/caller';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';

const IDLE_LIFETIME = 30 * DAY;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function openSession(tx: Tx, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), lastUsedAt: tx.now })
    .execute();
  return token;
}

async function findCallers(
  { db, clock }: Services,
  tokenHashes: readonly string[],
): Promise<(Caller | undefined)[]> {
  const now = clock.now();
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('subscriptions', 'subscriptions.userId', 'users.id')
    .select([
      'sessions.id as sessionId',
      'sessions.userId',
      'tokenHash',
      'lastUsedAt',
      'role',
      'profileId',
      'pharmacyId',
      'tier',
      'expiresAt',
    ])
    .where((eb) => eb('tokenHash', '=', eb.fn.any(eb.val(tokenHashes))))
    .execute();

  const live = sessions.filter(({ lastUsedAt }) => lastUsedAt > shift(now, -IDLE_LIFETIME));
  for (const { sessionId, lastUsedAt } of live) {
    if (lastUsedAt < shift(now, -HOUR))
      await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', sessionId).execute();
  }

  return tokenHashes.map((tokenHash) => {
    const session = live.find((candidate) => candidate.tokenHash === tokenHash);
    if (!session) return undefined;
    const { userId, sessionId, role, profileId, pharmacyId } = session;
    return { userId, sessionId, role, profileId, pharmacyId, tier: tierAt(session, now) };
  });
}

/** Requests that arrive together share one query. Nothing is cached, so a revoked token fails at once. */
export function createAuthenticator(services: Services): Authenticate {
  const callers = new DataLoader((tokenHashes: readonly string[]) => findCallers(services, tokenHashes), {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
  return (token) => callers.load(hashToken(token));
}

export async function forgetIdleSessions({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<', shift(clock.now(), -IDLE_LIFETIME)).execute();
}
