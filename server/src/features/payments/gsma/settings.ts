import { z } from 'zod';

const ENCRYPTED_OR_LOCAL = /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

const baseUrl = (error: string): z.ZodURL =>
  z.url({ protocol: /^https?$/, error }).overwrite((url) => url.replace(/\/+$/, ''));

export const gsmaSettings = z.object({
  GSMA_URL: baseUrl("set it to the address of the provider's Mobile Money API").regex(
    ENCRYPTED_OR_LOCAL,
    'it must start with https://, unless it is on this machine',
  ),
  GSMA_API_KEY: z.string({ error: 'set it to the key that the provider gave you' }),
  GSMA_CLIENT_ID: z.string().optional(),
  GSMA_MERCHANT_ACCOUNT: z.string({ error: 'set it to the id of the account that receives payments' }),
  GSMA_CALLBACK_BASE_URL: baseUrl("set it to this API's public address").optional(),
  GSMA_STEP_XOF: z.coerce.number().int().min(1).max(25).default(1),
  GSMA_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(10_000),
});
export type GsmaSettings = z.output<typeof gsmaSettings>;
