import { deleteAccountBodySchema } from '@halal/contracts/account';
import { HOUR_MS } from '@halal/domain/time';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limits.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser, getIpAddress } from '../auth/authentication.ts';
import { deleteAccount } from './deletion.ts';
import { exportPersonalData } from './export.ts';

const EXPORTS_PER_USER: RateLimit = { name: 'exports-per-user', maxCount: 10, windowMs: HOUR_MS };

export function createAccountRouter(context: Context): Router {
  const router = Router();

  router.get('/me/export', async (request, response) => {
    const user = await authenticateUser(context, request);
    await consumeRateLimit(context, EXPORTS_PER_USER, user.id);
    const personalData = await exportPersonalData(context, user);
    // Indented, because a person reads this file.
    response
      .set('cache-control', 'no-store')
      .type('json')
      .send(JSON.stringify(personalData, null, 2));
  });

  router.post('/me/deletion', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { code } = parseInput(deleteAccountBodySchema, request.body);
    await deleteAccount(context, { user, code, ipAddress: getIpAddress(request) });
    response.status(204).end();
  });

  return router;
}
