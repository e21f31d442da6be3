import { MAX_SUPPORTED_AMOUNT_MINOR } from '@halal/domain/money';
import { z } from 'zod';
import { StartupError } from './startup-error.ts';

/** Clients wait slightly longer than this for a payment's response. */
const MAX_BACKEND_TIMEOUT_MS = 30_000;

const positiveIntegerSchema = z.coerce.number().int().positive();
const amountSettingSchema = positiveIntegerSchema.max(MAX_SUPPORTED_AMOUNT_MINOR);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  // Migrations hold their lock on one connection and run on another.
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(2).default(10),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  UPLOAD_DIRECTORY: z.string().min(1),
  CURRENCY: z.enum(Intl.supportedValuesOf('currency'), 'expected an ISO 4217 code such as GBP'),
  MIN_AMOUNT_MINOR: amountSettingSchema.optional(),
  MAX_AMOUNT_MINOR: amountSettingSchema.optional(),
  PAYMENT_BACKEND_URL: z.url({ protocol: /^https?$/ }),
  PAYMENT_BACKEND_API_KEY: z.string().regex(/^[!-~]+$/, 'expected printable ASCII characters without spaces'),
  PAYMENT_BACKEND_TIMEOUT_MS: positiveIntegerSchema.max(MAX_BACKEND_TIMEOUT_MS).default(MAX_BACKEND_TIMEOUT_MS),
  PAYMENT_CALLBACK_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'expected "whsec_" and at least 24 bytes in base64'),
});

export type Config = z.infer<typeof environmentSchema>;
export type Environment = Record<string, string | undefined>;

/** Error messages name each invalid setting but not its value, which may be a secret. */
function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  // `PORT=` in an environment file means "not set", and would otherwise be coerced to 0.
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(settings);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return settings[name] === undefined ? `${name} is not set` : `${name} is invalid (${issue.message})`;
  });
  throw new StartupError(`Invalid settings: ${problems.join('; ')}.`);
}

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** For operator commands, which need no other setting. */
export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
