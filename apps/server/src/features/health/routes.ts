import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { ServiceUnavailableError } from '../../infrastructure/http-errors.ts';

export function createHealthRouter(context: Context): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    try {
      await context.database.raw('select 1');
    } catch (error) {
      throw new ServiceUnavailableError('database_unavailable', 'The database at DATABASE_URL does not answer', error);
    }
    response.json({ status: 'ready' });
  });

  router.get('/health/live', (_request, response) => {
    response.json({ status: 'live' });
  });

  return router;
}
