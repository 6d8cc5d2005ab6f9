import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { codeMessages } from './code-messages';
import { issueCode } from './codes';
import { parseIdentifier } from './identifier';

// Generous, because a carrier puts many phones behind one address.
const CODES_PER_ADDRESS_PER_HOUR = 100;

async function countAgainstAddress({ database }: Services, address: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: CODES_PER_ADDRESS_PER_HOUR,
    duration: 3600,
  });
  await limiter.consume(address).catch((reason: unknown) => {
    throw reason instanceof RateLimiterRes ? new Refusal('too_many_codes') : reason;
  });
}

export async function forgetOldAddresses({ db }: Services): Promise<void> {
  await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}

export const sendCode = endpoint('POST /auth/code', async (services, { body, request }) => {
  const identifier = parseIdentifier(body.identifier);
  const sender = identifier.kind === 'email' ? services.mailer : services.sms;
  if (!sender) throw new Refusal('sms_unavailable');
  if (identifier.kind === 'phone' && !identifier.value.startsWith('+223')) throw new Refusal('sms_mali_only');

  await countAgainstAddress(services, request.ip);
  const code = await services.transact((tx) => issueCode(tx, services.settings, identifier));
  await sender
    .send({ to: identifier.value, ...codeMessages[body.language ?? 'fr'](code) })
    .catch((err: unknown) => {
      services.log.error({ err }, 'code not sent');
      throw new Refusal('code_not_sent');
    });
  return { identifier: identifier.value };
});
