import { toAsciiDigits } from '@halal/domain/digits';
import { z } from 'zod';
import type { ApiClient } from './client.ts';
import { idSchema, timestampSchema } from './common.ts';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .pipe(z.email('Enter an e-mail address, like name@example.com.'));

export const signInCodeSchema = z
  .string()
  .trim()
  .overwrite(toAsciiDigits)
  .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.');

const displayNameSchema = z.string().trim().min(1, 'Enter your name.').max(60, 'Use at most 60 characters.');

export const requestCodeBodySchema = z.object({ email: emailSchema });
export type RequestCodeBody = z.infer<typeof requestCodeBodySchema>;

export const sessionKindSchema = z.enum(['app', 'console']);
export type SessionKind = z.infer<typeof sessionKindSchema>;

export const verifyCodeBodySchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  displayName: displayNameSchema.optional(),
  sessionKind: sessionKindSchema.optional(),
});
export type VerifyCodeBody = z.infer<typeof verifyCodeBodySchema>;

export const updateProfileBodySchema = z.object({ displayName: displayNameSchema });
export type UpdateProfileBody = z.infer<typeof updateProfileBodySchema>;

export const userSchema = z.object({
  id: idSchema,
  /** Null until the user has chosen one. */
  displayName: z.string().nullable(),
  email: z.string(),
  roles: z.array(z.enum(['member', 'owner', 'admin'])),
  pointsBalance: z.int(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export async function requestSignInCode(client: ApiClient, body: RequestCodeBody): Promise<void> {
  await client.send({ method: 'POST', path: '/auth/code', body });
}

export function verifySignInCode(client: ApiClient, body: VerifyCodeBody): Promise<Session> {
  return client.request(sessionSchema, { method: 'POST', path: '/auth/verify', body });
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.send({ method: 'DELETE', path: '/auth/session' });
}

export async function revokeAllSessions(client: ApiClient): Promise<void> {
  await client.send({ method: 'DELETE', path: '/auth/sessions' });
}

export function getCurrentUser(client: ApiClient): Promise<User> {
  return client.request(userSchema, { method: 'GET', path: '/me' });
}

export function updateProfile(client: ApiClient, body: UpdateProfileBody): Promise<User> {
  return client.request(userSchema, { method: 'PATCH', path: '/me', body });
}
