import type { Session, VerifyCodeBody } from '@halal/contracts/auth';
import type { Context } from '../../infrastructure/context.ts';
import { HttpError } from '../../infrastructure/http-errors.ts';
import { createSession } from './sessions.ts';
import { redeemSignInCode } from './sign-in-codes.ts';
import { loadUserWithRoles, upsertUser } from './users.ts';

export async function signIn(context: Context, body: VerifyCodeBody, ipAddress: string): Promise<Session> {
  const { email, code, displayName, sessionKind = 'app' } = body;
  await redeemSignInCode(context, { email, code, ipAddress });

  if (sessionKind === 'console' && !(await context.database('users').where({ email, is_admin: true }).first('id'))) {
    throw new HttpError(403, 'admin_required', 'sessionKind="console" requires the admin role');
  }
  const user = await upsertUser(context.database, email, displayName, context.clock.now());
  return {
    token: await createSession(context, user.id, sessionKind),
    user: await loadUserWithRoles(context.database, user),
  };
}
