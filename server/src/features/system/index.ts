import { sql } from 'kysely';
import type { Feature } from '../../platform/feature';
import { endpoint } from '../../platform/http/endpoint';
import { forgetOldIdempotencyKeys } from '../../platform/http/idempotency';

const health = endpoint('GET /health', async ({ db }) => {
  await sql`select 1`.execute(db);
  return {};
});

const capabilities = endpoint('GET /capabilities', ({ sms, purchases, gateway, settings }) => ({
  sms: sms !== undefined,
  purchases: purchases !== undefined,
  paymentMethods: gateway?.methods ?? [],
  emergency: { ambulance: settings.AMBULANCE_NUMBER, fireBrigade: settings.FIRE_BRIGADE_NUMBER },
}));

export const system: Feature = { endpoints: [health, capabilities], sweeps: [forgetOldIdempotencyKeys] };
