import { z } from 'zod';
import { StartupError } from './startup-error.ts';

const positiveIntegerSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SECRET_KEY: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  UPLOAD_DIRECTORY: z.string().min(1),
  CURRENCY: z.enum(Intl.supportedValuesOf('currency'), 'expected an ISO 4217 code such as GBP'),
});

export type Config = z.infer<typeof environmentSchema>;
export type Environment = Record<string, string | undefined>;

/** Error messages name each invalid setting but not its value, which may be a secret. */
function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] === undefined ? `${name} is not set` : `${name} is invalid (${issue.message})`;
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
