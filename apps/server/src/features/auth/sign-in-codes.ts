import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@halal/contracts/auth';
import { DAY_MS, MINUTE_MS } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import { BadRequestError, ServiceUnavailableError } from '../../infrastructure/http-errors.ts';
import { consumeRateLimit, restoreRateLimit, type RateLimit } from '../../infrastructure/rate-limits.ts';
import { computeKeyedHash } from '../../infrastructure/secrets.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const CODES_PER_EMAIL: RateLimit = { name: 'codes-per-email', maxCount: 5, windowMs: 15 * MINUTE_MS };
const CODES_PER_IP: RateLimit = { name: 'codes-per-ip', maxCount: 60, windowMs: 15 * MINUTE_MS };
const FAILURES_PER_EMAIL_AND_IP: RateLimit = { name: 'failures-per-email-and-ip', maxCount: 20, windowMs: DAY_MS };
const FAILURES_PER_EMAIL: RateLimit = { name: 'failures-per-email', maxCount: 100, windowMs: DAY_MS };

interface SignInCodeRow {
  email: string;
  code_hash: string;
  attempt_count: number;
  expires_at: Date;
}

export interface CodeAttempt {
  email: string;
  code: string;
  ipAddress: string;
}

function hashCode(context: Context, email: string, code: string): string {
  return computeKeyedHash(context.config.SECRET_KEY, 'sign-in-code', `${email} ${code}`);
}

/** E-mails a new code, which replaces any earlier one. */
export async function sendSignInCode(context: Context, email: string, ipAddress: string): Promise<void> {
  await consumeRateLimit(context, CODES_PER_IP, ipAddress);
  await consumeRateLimit(context, CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = new Date(context.clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  await context
    .database<SignInCodeRow>('sign_in_codes')
    .insert({ email, code_hash: hashCode(context, email, code), attempt_count: 0, expires_at: expiresAt })
    .onConflict('email')
    .merge();

  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} is your Halal Directory code`,
      text: `Your code is ${code}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\nNever share it. If you didn't ask for it, you can ignore this e-mail.`,
    });
  } catch (error) {
    // Retries during an SMTP outage must not lock the address out.
    await restoreRateLimit(context, CODES_PER_EMAIL, email);
    throw new ServiceUnavailableError('mail_unavailable', 'The server at SMTP_URL did not accept the message', error);
  }
}

/** Returns only if `code` is the valid code of `email`, which it then invalidates. */
export async function redeemSignInCode(context: Context, { email, code, ipAddress }: CodeAttempt): Promise<void> {
  // Each attempt counts as a failure until it succeeds, so concurrent guesses cannot exceed a limit.
  const emailAndIp = `${email} ${ipAddress}`;
  await consumeRateLimit(context, FAILURES_PER_EMAIL_AND_IP, emailAndIp);
  await consumeRateLimit(context, FAILURES_PER_EMAIL, email);

  const usableCodeCount = await context
    .database<SignInCodeRow>('sign_in_codes')
    .where({ email })
    .where('expires_at', '>', context.clock.now())
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .increment('attempt_count');
  if (usableCodeCount === 0) {
    throw new BadRequestError(
      'code_expired',
      `email has no unexpired code with fewer than ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }

  const redeemedCodeCount = await context
    .database<SignInCodeRow>('sign_in_codes')
    .where({ email, code_hash: hashCode(context, email, code) })
    .delete();
  if (redeemedCodeCount === 0) throw new BadRequestError('code_incorrect', 'code does not match the one sent to email');

  await restoreRateLimit(context, FAILURES_PER_EMAIL_AND_IP, emailAndIp);
  await restoreRateLimit(context, FAILURES_PER_EMAIL, email);
}
