import { hash, randomBytes } from 'node:crypto';
import { tierAt } from '@furasira/contract/rules/tiers';
import { DAY, HOUR, shift } from '@furasira/contract/rules/time';
import DataLoader from 'dataloader';
import type { Authenticate, Caller } from '../../platform/caller';
import { compileOnce, type Given } from '../../platform/database/compile-once';
import type { Db } from '../../platform/database/connect';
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

const selectSessions = compileOnce(
  (db, given: Given<{ tokenHashes: readonly string[]; usedSince: Date; idleSince: Date }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('subscriptions', 'subscriptions.userId', 'users.id')
      .select(['sessions.id as sessionId', 'sessions.userId', 'tokenHash'])
      .select(['role', 'profileId', 'pharmacyId', 'tier', 'expiresAt'])
      .select((eb) => eb('lastUsedAt', '<', given('idleSince')).as('idle'))
      .where((eb) => eb('tokenHash', '=', eb.fn.any(given('tokenHashes'))))
      .where('lastUsedAt', '>', given('usedSince')),
);

/** A row that is locked is being marked, or deleted, by someone else: waiting for it could deadlock. */
async function markUsed(db: Db, sessionIds: string[], now: Date): Promise<void> {
  const free = db
    .selectFrom('sessions')
    .select('id')
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(sessionIds))))
    .forUpdate()
    .skipLocked();
  await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', 'in', free).execute();
}

async function findCallers(
  { db, clock }: Services,
  tokenHashes: readonly string[],
): Promise<(Caller | undefined)[]> {
  const now = clock.now();
  const sessions = await selectSessions(db, {
    tokenHashes,
    usedSince: shift(now, -IDLE_LIFETIME),
    idleSince: shift(now, -HOUR),
  });

  const returning = sessions.filter(({ idle }) => idle).map(({ sessionId }) => sessionId);
  if (returning.length > 0) await markUsed(db, returning, now);

  return tokenHashes.map((tokenHash) => {
    const session = sessions.find((candidate) => candidate.tokenHash === tokenHash);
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
