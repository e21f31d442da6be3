import type { Request } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { HttpError } from '../../infrastructure/http-errors.ts';
import { resumeSession, type SessionUser } from './sessions.ts';

export function getBearerToken(request: Request): string {
  const token = request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new HttpError(401, 'unauthenticated', 'Authorization header with a bearer token is missing');
  return token;
}

export async function authenticateUser(context: Context, request: Request): Promise<SessionUser> {
  const user = await resumeSession(context, getBearerToken(request));
  if (!user) throw new HttpError(401, 'unauthenticated', 'Bearer token is unknown, revoked or expired');
  return user;
}

/** An administrator's phone session lasts 30 days, so it carries no admin rights. */
export function hasAdminAccess(user: SessionUser): boolean {
  return user.is_admin && user.session_kind === 'console';
}

export async function authenticateAdmin(context: Context, request: Request): Promise<SessionUser> {
  const user = await authenticateUser(context, request);
  if (!hasAdminAccess(user)) {
    throw new HttpError(403, 'admin_required', 'This route requires the admin role and sessionKind="console"');
  }
  return user;
}

export function getIpAddress(request: Request): string {
  // `ip` is undefined only after the client has disconnected.
  return request.ip ?? 'disconnected';
}
