import { SECOND_MS } from '@halal/domain/time';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from './context.ts';
import { HttpError } from './http-errors.ts';
import type { JobDefinition } from './job-queue.ts';
import { computeKeyedHash } from './secrets.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function createLimiter(context: Context, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  });
}

/** Subjects are e-mail and IP addresses, so only their hashes are stored. */
function hashSubject(context: Context, subject: string): string {
  return computeKeyedHash(context.config.SECRET_KEY, 'rate-limit', subject);
}

/** Counts one use by `subject`, and throws a 429 past `limit`. Call it outside database transactions. */
export async function consumeRateLimit(context: Context, limit: RateLimit, subject: string): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashSubject(context, subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retrySeconds = Math.ceil(error.msBeforeNext / SECOND_MS);
    throw new HttpError(
      429,
      'rate_limited',
      `Limit ${limit.name} of ${limit.maxCount} exceeded; retry in ${retrySeconds} s`,
    );
  }
}

/** Takes back one use, for limits that count only failures. */
export async function restoreRateLimit(context: Context, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(context, limit).reward(hashSubject(context, subject));
}

export const purgeRateLimitsJob: JobDefinition = {
  name: 'purge-rate-limits',
  cron: '10 * * * *',
  // The limiter library writes `expire` from the system clock.
  run: (context) => context.database('rate_limits').where('expire', '<', Date.now()).delete(),
};
