import { hash, randomBytes } from 'node:crypto';
import type { SessionKind } from '@halal/contracts/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import type { UserRow } from './users.ts';

const TOKEN_LENGTH_BYTES = 32;
const IDLE_TIMEOUT_MS: Record<SessionKind, number> = { app: 30 * DAY_MS, console: 12 * HOUR_MS };

/** Bounds how often a session in use is written to. */
const RENEWAL_INTERVAL_MS = MINUTE_MS;

export interface SessionUser extends UserRow {
  session_kind: SessionKind;
  session_expires_at: Date;
}

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function getExpiryTime(context: Context, kind: SessionKind): Date {
  return new Date(context.clock.now().getTime() + IDLE_TIMEOUT_MS[kind]);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(context: Context, userId: string, kind: SessionKind): Promise<string> {
  const token = randomBytes(TOKEN_LENGTH_BYTES).toString('base64url');
  await context
    .database('sessions')
    .insert({ token_hash: hashToken(token), user_id: userId, kind, expires_at: getExpiryTime(context, kind) });
  return token;
}

/** Returns the user of an unexpired session, and restarts its idle timeout. */
export async function resumeSession(context: Context, token: string): Promise<SessionUser | undefined> {
  const tokenHash = hashToken(token);
  const user = await context
    .database('sessions')
    .join('users', 'users.id', 'sessions.user_id')
    .where({ token_hash: tokenHash })
    .where('expires_at', '>', context.clock.now())
    .first<SessionUser | undefined>('users.*', 'kind as session_kind', 'expires_at as session_expires_at');
  if (!user) return undefined;

  const expiresAt = getExpiryTime(context, user.session_kind);
  if (expiresAt.getTime() - user.session_expires_at.getTime() > RENEWAL_INTERVAL_MS) {
    await context.database('sessions').where({ token_hash: tokenHash }).update({ expires_at: expiresAt });
  }
  return user;
}

export async function deleteSession(context: Context, token: string): Promise<void> {
  await context
    .database('sessions')
    .where({ token_hash: hashToken(token) })
    .delete();
}

export async function deleteUserSessions(context: Context, userId: string): Promise<void> {
  await context.database('sessions').where({ user_id: userId }).delete();
}
