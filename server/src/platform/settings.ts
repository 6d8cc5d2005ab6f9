import { z } from 'zod';

const count = z.coerce.number({ error: 'set it to a whole number' }).int().min(0);
const phoneDigits = z.string({ error: 'set it to a phone number, without spaces' }).regex(/^\+?\d+$/);

const proxy = z.union([z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxies = z
  .string()
  .refine((list) => list.split(',').every((one) => proxy.safeParse(one.trim()).success), {
    error: 'set it to addresses or CIDR ranges, separated by commas',
  });

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string({ error: 'set it to the postgres:// address of a PostgreSQL database' })
    .regex(/^postgres(ql)?:\/\//),
});

export const serverSettings = databaseSettings
  .extend({
    SECRET: z.string({ error: 'set it to at least 32 random characters' }).min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'set it to an smtp:// or smtps:// address' }),
    MAIL_FROM: z.string({ error: 'set it to the sender of sign-in e-mails' }).min(3),
    FILES_DIR: z.string({ error: 'set it to the folder that keeps photos and PDFs' }).min(1),
    HOST: z.string().default('127.0.0.1'),
    PORT: count.max(65_535, 'set it to at most 65535').default(4000),
    TRUSTED_PROXIES: proxies.default('loopback'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SMS_DAILY_TOTAL: count.default(2000),
    DELIVERY_BASE_XOF: count.default(500),
    DELIVERY_PER_KM_XOF: count.default(150),
    AMBULANCE_NUMBER: phoneDigits.default('15'),
    FIRE_BRIGADE_NUMBER: phoneDigits.default('18'),
    TURN_URLS: z.string().optional(),
    TURN_SECRET: z.string().optional(),
  })
  .refine(({ TURN_URLS, TURN_SECRET }) => !TURN_URLS === !TURN_SECRET, {
    path: ['TURN_URLS'],
    error: 'set it together with TURN_SECRET, or set neither',
  });
export type Settings = z.output<typeof serverSettings>;

export class SettingsError extends Error {}

export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SettingsError(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}

/** For the `catch` of a step that fails when a well-formed setting leads nowhere. */
export function blame(problem: string): (cause: NodeJS.ErrnoException) => never {
  return ({ message, code }) => {
    throw new SettingsError(`${problem}: ${message || code}`);
  };
}
