import { requestCodeBodySchema, updateProfileBodySchema, verifyCodeBodySchema } from '@halal/contracts/auth';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser, getBearerToken, getIpAddress } from './authentication.ts';
import { signIn } from './service.ts';
import { deleteSession, deleteUserSessions } from './sessions.ts';
import { sendSignInCode } from './sign-in-codes.ts';
import { loadUserWithRoles, setDisplayName } from './users.ts';

export function createAuthRouter(context: Context): Router {
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const { email } = parseInput(requestCodeBodySchema, request.body);
    await sendSignInCode(context, email, getIpAddress(request));
    response.status(202).json({});
  });

  router.post('/auth/verify', async (request, response) => {
    const body = parseInput(verifyCodeBodySchema, request.body);
    response.json(await signIn(context, body, getIpAddress(request)));
  });

  router.delete('/auth/session', async (request, response) => {
    await deleteSession(context, getBearerToken(request));
    response.status(204).end();
  });

  router.delete('/auth/sessions', async (request, response) => {
    const user = await authenticateUser(context, request);
    await deleteUserSessions(context, user.id);
    response.status(204).end();
  });

  router.get('/me', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await loadUserWithRoles(context.database, user));
  });

  router.patch('/me', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { displayName } = parseInput(updateProfileBodySchema, request.body);
    const updatedUser = await setDisplayName(context.database, user.id, displayName);
    response.json(await loadUserWithRoles(context.database, updatedUser));
  });

  return router;
}
